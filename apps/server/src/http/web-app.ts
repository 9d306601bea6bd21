import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { errors } from '@puzzle-swap/domain/core';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../platform/paths.ts';
import { addHeaders, pageHeaders } from './security-headers.ts';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, response) => response.redirect('/app/'));
  await app.register(
    async (webApp) => {
      addHeaders(webApp, pageHeaders());
      await webApp.register(fastifyStatic, {
        root: WEB_APP_DIR,
        preCompressed: true,
        suppressWarning: true,
        cacheControl: false,
      });
      webApp.addHook('onSend', async (request, response) => {
        const forever = response.statusCode === 200 && HASHED_FILE.test(request.url);
        response.header(
          'cache-control',
          forever ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      });
      // Screens have addresses but no files: the app finds them once it has loaded.
      webApp.setNotFoundHandler((request, response) => {
        const [path = ''] = request.url.split('?');
        if (request.method !== 'GET' || extname(path)) throw errors.not_found();
        return response.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
