import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const uploadBody = z.object({ file: z.file() });

/** Must be registered before the routes that it describes. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Puzzle Swap Community', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (route) =>
      jsonSchemaTransform(
        route.schema?.consumes
          ? { ...route, schema: { ...route.schema, body: uploadBody } }
          : route,
      ),
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
