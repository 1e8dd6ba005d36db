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

export async function serveExempt(handler) {
  const origin = await serve(handler);
  vi.stubEnv('VRELO_PORTALS_ORIGIN', origin);
  onTestFinished(() => vi.unstubAllEnvs());
  return origin;
}
