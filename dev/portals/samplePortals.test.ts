import { DAY, HOUR } from '@vrelo/core';
import { groupBy, uniq } from 'es-toolkit';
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
  const groupsBy = (keyOf) => Object.values(groupBy(entries.filter(keyOf), keyOf));
  const shareOf = (all, holds) => all.filter(holds).length / all.length;
  const agreeOn = (keyOf) => (group) =>
    group.every((it) => keyOf(it) && keyOf(it) === keyOf(group[0]));
  const storyOf = ({ sample }) => sample.story;
  const shared = groupsBy(({ sample }) => sample.event).filter(({ length }) => length > 1);
  const topics = groupsBy(topicOf);
  const daysOf = (topic) => uniq(topic.map(({ publishedAt }) => Math.floor(publishedAt / DAY)));

  expect(shareOf(entries, (it) => it.category === it.sample.category)).toBeGreaterThan(0.95);
  expect(shareOf(shared, agreeOn(topicOf))).toBeGreaterThan(0.8);
  expect(shareOf(topics, agreeOn(storyOf))).toBeGreaterThan(0.9);
  expect(topics.filter(agreeOn(storyOf)).map((topic) => daysOf(topic).length)).toContain(3);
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
