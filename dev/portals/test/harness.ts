import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import { readFeed } from '../../../backend/src/feeds/readFeed';

/** Runs `start` on a free port until the test ends, with a clock that the test can move. */
export async function openPortals(start, now, options = {}) {
  const port = await getPort({ host: '127.0.0.1' });
  const origin = `http://127.0.0.1:${port}`;
  const clock = () => now;
  const { catalogue, close } = await start({
    bindHost: '127.0.0.1',
    port,
    origin,
    clock,
    ...options,
  });
  onTestFinished(close);

  async function read(source) {
    const { url } = source.feeds[0];
    const response = await fetch(url);
    const bytes = Buffer.from(await response.arrayBuffer());
    const contentType = response.headers.get('content-type');
    return readFeed({ bytes, url, contentType }, { source, feedSection: null, now });
  }
  const readings = () => Promise.all(catalogue.map(read));

  return {
    origin,
    catalogue,
    readings,
    drafts: async () => (await readings()).flatMap(({ drafts }) => drafts),
    wait: (duration) => (now += duration),
  };
}
