import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { errors, invalidInput, MINUTE, validate } from '@puzzle-swap/domain/core';
import Fastify, { errorCodes, type FastifyInstance, type FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../kernel/context.ts';
import type { Route } from '../kernel/feature.ts';
import { toApiError } from './errors.ts';
import { serveOpenApi } from './openapi.ts';
import { RATE_LIMIT_PLUGIN } from './rate-limit.ts';
import { logRequests } from './request-log.ts';
import { addHeaders, DATA_HEADERS } from './security-headers.ts';
import { SOCKET_LIMITS } from './socket-limits.ts';
import { serveWebApp } from './web-app.ts';

const MAX_JSON_BYTES = 64 * 1024;
// Enough for the largest photo on a slow connection.
const REQUEST_TIMEOUT = 5 * MINUTE;

function readJsonWithZod(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  // Many clients label every call as JSON, even one without a body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { value, fields } = validate(schema, input ?? {});
    return fields ? { error: invalidInput(fields) } : { value };
  });
  // Views already list their fields, and the tests hold every reply to its schema.
  app.setSerializerCompiler(() => JSON.stringify);
}

/** Mail programs unsubscribe by posting a form. No route reads one, so those with a body refuse it. */
function ignoreForms(app: FastifyInstance): void {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'buffer' },
    (request, _, done) =>
      done(
        request.routeOptions.schema?.body ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null,
      ),
  );
}

export async function createHttpServer(
  context: Context,
  routes: Route[],
): Promise<FastifyInstance> {
  function refuse(error: unknown, _: unknown, response: FastifyReply): void {
    const refusal = toApiError(error, context.log);
    response.code(refusal.status).type('application/json').send(refusal.toJSON());
  }

  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    trustProxy: context.config.TRUST_PROXY,
    frameworkErrors: refuse,
    return503OnClosing: false,
  });
  app.decorateRequest('member', null);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, response) => refuse(errors.not_found(), request, response));
  readJsonWithZod(app);
  ignoreForms(app);
  logRequests(app, context);

  addHeaders(app, DATA_HEADERS);
  await app.register(rateLimit, RATE_LIMIT_PLUGIN);
  await app.register(cookie, { hook: false });
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: SOCKET_LIMITS.frameBytes } });
  await serveOpenApi(app);
  await serveWebApp(app);
  for (const route of routes) route.register(app, context);
  return app;
}
