import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished, vi } from 'vitest';

/** A loopback server that lasts as long as the test. */
export async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Lets `download` reach this origin for the rest of the test. */
export function exempt(origin) {
  vi.stubEnv('VRELO_PORTALS_ORIGIN', origin);
  onTestFinished(() => vi.unstubAllEnvs());
  return origin;
}

export const serveExempt = async (handler) => exempt(await serve(handler));

export const redirectTo = (location) => (_, response) =>
  response.writeHead(302, { location }).end();

export function drip(_, response) {
  const timer = setInterval(() => response.write(' '), 20);
  response.on('close', () => clearInterval(timer));
}

/** An exempt site of `pages` by path, each a body or a handler. `asked` lists the paths requested. */
export async function serveSite(pages) {
  const asked = [];
  const origin = await serveExempt((request, response) => {
    asked.push(request.url);
    const page = pages[request.url];
    if (typeof page === 'function') page(request, response);
    else response.writeHead(page === undefined ? 404 : 200).end(page);
  });
  return { origin, asked };
}

export const answering = (status, headers) => (_, response) =>
  response.writeHead(status, headers).end();
