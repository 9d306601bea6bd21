import type { FastifyInstance } from 'fastify';
import type { Context } from '../kernel/context.ts';

/** A line names the route, never the address asked for, which can hold a search or a signature. */
export function logRequests(app: FastifyInstance, { log, config }: Context): void {
  if (!log.isLevelEnabled('info')) return;
  let mayMissProxy = !config.TRUST_PROXY;
  app.addHook('onResponse', ({ method, routeOptions, headers }, response, done) => {
    const [route, status] = [routeOptions.url, response.statusCode];
    const level = route === '/health' && status === 200 ? 'debug' : 'info';
    log[level]({ method, route, status, ms: Math.round(response.elapsedTime) }, 'request');
    if (mayMissProxy && headers['x-forwarded-for']) {
      mayMissProxy = false;
      log.warn('behind a proxy, set TRUST_PROXY, or all guests share one rate limit');
    }
    done();
  });
}
