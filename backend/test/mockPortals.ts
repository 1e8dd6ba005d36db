import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { NOW } from '../../core/test/builders';
import { rssXml } from '../../dev/portals/feedXml';
import { currentStack, portalsOrigin } from '../../dev/stack/environment';
import { loadCatalogue } from '../src/sources/storedSources';
import { wordsFor } from './drafts';

const urlOf = (path) => `${portalsOrigin(currentStack())}/${path}`;

let serial = 0;

export function anItem({ story = `item ${serial}`, ...fields } = {}) {
  return {
    url: `https://portal.example/vijesti/${wordsFor(++serial, 3).replaceAll(' ', '-')}`,
    title: wordsFor(story, 8),
    description: wordsFor(`about ${story}`, 25),
    publishedAt: NOW,
    ...fields,
  };
}

/** A web server on the one origin that ingestion may reach here, emptied before each test. */
export function mockPortals() {
  const pages = new Map();
  const requests = [];
  const server = createServer(async (request, response) => {
    const path = request.url.slice(1);
    const body = await pages.get(path)?.(response);
    const etag = `"${hash('md5', body ?? '')}"`;
    const status = body === undefined ? 503 : request.headers['if-none-match'] === etag ? 304 : 200;
    requests.push({ path, status });
    response.writeHead(status, { etag }).end(body);
  });

  beforeAll(() => once(server.listen(currentStack().ports.portals, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));
  beforeEach(() => {
    pages.clear();
    requests.length = 0;
  });

  return {
    urlOf,
    askedPaths: () => requests.map(({ path }) => path),
    statusesOf: (path) => requests.filter((it) => it.path === path).map(({ status }) => status),
    /** `answer` gives the body, or nothing for a server error. It may set the response's headers. */
    serve: (path, answer) => pages.set(path, answer),
    list: (path, items, channel) => pages.set(path, () => feedOf(items, channel)),
    addSource(id, paths = [id]) {
      const feeds = paths.map((path) => ({ url: urlOf(path), section: null }));
      return loadCatalogue(
        [{ id, name: id, homeUrl: urlOf(`${id}/`), feeds, sectionMap: {} }],
        NOW,
      );
    },
  };
}

export function feedOf(items, { isUndated = false, logoUrl } = {}) {
  const xml = rssXml({ title: 'Portal', homeUrl: 'https://portal.example/', logoUrl }, items);
  return isUndated ? xml.replaceAll(/<pubDate>.*?<\/pubDate>/g, '') : xml;
}
