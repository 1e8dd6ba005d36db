import { DAY, HOUR } from '@vrelo/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { findPortalIcon } from '../../backend/src/feeds/logo';
import { articleTermsOf } from '../../backend/src/topics/articleTerms';
import { linkArticles } from '../../backend/src/topics/linkArticles';
import { startSamplePortals } from './samplePortals';
import { articleAtPath, articlesAt } from './schedule';
import { openPortals } from './test/harness';

const START = Date.UTC(2027, 0, 7, 12);
const sampleOf = (draft) => articleAtPath(new URL(draft.url).pathname);

test('ingestion reads every portal back to exactly what it published', async () => {
  const { origin, catalogue, readings, wait } = await openPortals(startSamplePortals, START);
  const published = articlesAt(wait(HOUR), START);
  const feeds = await readings();
  const drafts = feeds.flatMap((feed) => feed.drafts);

  expect(new Set(drafts.map(({ id }) => id)).size).toBe(published.length);
  for (const { path, portal, title, summary, publishedAt, imagePath, videoPath } of published) {
    expect(drafts.find(({ url }) => url === origin + path)).toMatchObject({
      sourceId: portal,
      title,
      summary,
      publishedAt,
      imageUrl: imagePath && origin + imagePath,
      videoUrl: videoPath && origin + videoPath,
    });
  }
  for (const [index, { homeUrl }] of catalogue.entries()) {
    const logoUrl = feeds[index].logoUrl ?? (await findPortalIcon(homeUrl));
    expect((await fetch(logoUrl)).headers.get('content-type')).toBe('image/png');
  }
});

test.each([0, 3, 6])('on day %i the samples find their categories and topics', async (day) => {
  const portals = await openPortals(startSamplePortals, START + day * DAY);
  portals.wait(HOUR);
  const entries = (await portals.drafts()).map((draft) => ({
    ...draft,
    terms: articleTermsOf(draft.title, draft.summary),
    sample: sampleOf(draft),
  }));
  const { eventIds, topicIds } = linkArticles([], entries);
  const topicOf = ({ id }) => topicIds.get(eventIds.get(id));
  const pairs = entries.flatMap((a, index) => entries.slice(0, index).map((b) => [a, b]));
  const isOneEvent = ([a, b]) => a.sample.event === b.sample.event;
  const linked = pairs.filter(([a, b]) => topicOf(a) && topicOf(a) === topicOf(b));
  const wellFiled = entries.filter(({ category, sample }) => category === sample.category);

  expect(wellFiled.length / entries.length).toBeGreaterThan(0.95);
  expect(linked.length / pairs.filter(isOneEvent).length).toBeGreaterThan(0.8);
  expect(linked.filter(([a, b]) => a.sample.story !== b.sample.story)).toEqual([]);
});

test('the Cyrillic portal prints no Latin letter', () => {
  const articles = articlesAt(START, 0).filter(({ portal }) => portal === 'drina');
  expect(articles.map(({ title, summary }) => title + summary).join('')).toMatch(
    /^\P{Script=Latin}+$/u,
  );
});

test('a feed answers 304 until it has something new', async () => {
  const { origin, wait } = await openPortals(startSamplePortals, START);
  const feed = `${origin}/miljacka/feed`;
  const headers = { 'if-none-match': (await fetch(feed)).headers.get('etag') };
  const revalidate = async () => (await fetch(feed, { headers, cache: 'no-cache' })).status;

  expect(await revalidate()).toBe(304);
  wait(HOUR);
  expect(await revalidate()).toBe(200);
});

test("an article's page, picture and video still open a month later", async () => {
  const { drafts, wait } = await openPortals(startSamplePortals, START);
  const { url, title, imageUrl, videoUrl } = (await drafts()).find((draft) => draft.videoUrl);
  wait(30 * DAY);

  expect(await (await fetch(url)).text()).toContain(`<h1>${title}</h1>`);
  const picture = sharp(await (await fetch(imageUrl)).arrayBuffer());
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
  const range = await fetch(videoUrl, { headers: { range: 'bytes=4-7' } });
  expect([range.status, await range.text()]).toEqual([206, 'ftyp']);
});

test.each([
  '/una/nema-je-100',
  '/una/nema-je-190',
  '/una/nema',
  '/media/constructor/1.jpg',
  '/media/city/x.jpg',
])('%s is not found', async (path) => {
  const { origin } = await openPortals(startSamplePortals, START);
  expect((await fetch(origin + path)).status).toBe(404);
});
