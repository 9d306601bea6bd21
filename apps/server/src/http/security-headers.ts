import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const CONTENT_SECURITY = {
  'img-src': ["'self'", 'data:', 'blob:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'font-src': ["'self'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  // A club's local network has no HTTPS to upgrade to.
  'upgrade-insecure-requests': null,
};

/** For the web app. Asked of helmet once: they are the same for every reply. */
export function pageHeaders() {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  helmet({ contentSecurityPolicy: { directives: CONTENT_SECURITY } })(request, response, () => {});
  return { ...response.getHeaders() };
}

/** For every reply. Data is never run or framed, and stays out of the browser's cache unless a route says so. */
export const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

export function addHeaders(app: FastifyInstance, headers: OutgoingHttpHeaders): void {
  app.addHook('onRequest', (_, response, done) => {
    response.headers(headers);
    done();
  });
}
