import { createServer, type IncomingMessage, request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

const BUNDLER_PATHS = /^\/(_expo|assets|hot|logs|message|symbolicate)\b|\.(bundle|map|ico|wasm)\b/;

/**
 * Puts the API and the bundler at one address, since the web app's cookie and sockets need that.
 * In development Expo serves the app from the root, so `/app/x` is redirected to `/x`.
 */
export function startDevProxy(port: number, ports: { api: number; bundler: number }): void {
  function portFor({ url = '', headers }: IncomingMessage): number {
    const isScreen = headers.accept?.includes('text/html') && !url.includes('.');
    return isScreen || BUNDLER_PATHS.test(url) ? ports.bundler : ports.api;
  }

  const proxy = createServer((incoming, response) => {
    const { url: path = '', method, headers } = incoming;
    if (path.startsWith('/app/')) {
      return response.writeHead(307, { location: path.replace(/^\/app\/+/, '/') }).end();
    }
    const target = { host: 'localhost', port: portFor(incoming), path, method, headers };
    const forwarded = request(target, (reply) => {
      reply.on('error', () => response.destroy());
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    // The server is restarting, or the bundler is not up yet.
    forwarded.on('error', () => (response.headersSent ? response : response.writeHead(502)).end());
    incoming.pipe(forwarded);
  });

  proxy.on('upgrade', (incoming, socket) => {
    const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}`);
    const upstream = connect(portFor(incoming), 'localhost');
    upstream.write([`GET ${incoming.url} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });

  proxy.listen(port, '127.0.0.1');
}
