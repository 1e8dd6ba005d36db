import { chunk } from 'es-toolkit';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import { completeItems, PAGES_PER_PORTAL } from '../../../backend/src/feeds/pages/articlePages';
import { readFeed } from '../../../backend/src/feeds/readFeed';
import { exempt } from '../../../backend/src/http/test/servers';

/** Runs `start` on a free port until the test ends, with a clock that the test can move. */
export async function openPortals(start, now, options = {}) {
  const port = await getPort({ host: '127.0.0.1' });
  const origin = exempt(`http://127.0.0.1:${port}`);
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
    const feed = readFeed({ bytes, url, contentType }, { source, feedSection: null, now });
    // As many runs of ingestion would.
    for (const some of chunk(feed.drafts, PAGES_PER_PORTAL)) await completeItems(some, url, now);
    return feed;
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
