import { launch, pass, start } from './test/launch';
import { CATEGORIES, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { device } from '@/store/test/device';
import { Newsroom } from './test/newsroom';

let server;
beforeEach(() => {
  server = new Newsroom();
  server.publishMany(30);
});

describe.each([
  ['search/Tuzla', { title: 'Tuzla danas' }],
  ['source/neretva', { sourceId: 'neretva' }],
])('the own chip %s', (chip, fields) => {
  let app;
  let rows;
  beforeEach(async () => {
    rows = server.publishMany(30, { ...fields, publishedAt: Date.now() - HOUR });
    app = await launch(server);
    app.pin(chip);
    await app.open(chip);
  });

  test('pages, and offers its new events, late ones too', async () => {
    await app.loadMore();
    const fresh = server.publish(fields);
    const late = server.publish({ ...fields, publishedAt: rows[0].publishedAt - 1 });
    const repeat = server.report(fresh, 'neretva', fields);
    server.publish();
    await pass(MINUTE);
    expect(app.view()).toMatchObject({ more: 'end', newCount: 2, articles: rows });
    await app.showNew();
    expect(app.view().articles).toEqual([repeat, rows[0], late, ...rows.slice(1)]);
  });

  test('has a dot for a new event, also one that came while the app was closed', async () => {
    await app.open('category/bih');
    server.report(rows[0], 'neretva', fields);
    server.publish();
    await pass(MINUTE);
    expect(app.dots()).toEqual([]);

    server.publish(fields);
    app = await launch(server, { key: 'category/bih' });
    expect(app.dots()).toEqual([chip]);
    await app.open(chip);
    await app.open('category/bih');
    server.publish();
    await pass(MINUTE);
    expect(app.dots()).toEqual([]);
  });

  test.each(['unpinChip', 'forgetPersonalData'])('has an offline page until %s', async (end) => {
    server.network = () => ({ fails: true });
    app = await launch(server, { key: chip });
    expect(app.view()).toMatchObject({ isOffline: true, articles: rows.slice(0, 20) });
    void app.news[end](chip);
    await pass();
    expect([...device.records].join()).not.toContain(chip);
  });
});

test('all pinned searches cost one call after news, none otherwise, and a failed one is repeated', async () => {
  const app = await launch(server, { key: 'category/bih' });
  for (const town of ['Tuzla', 'Mostar']) app.pin(`search/${town}`);
  server.publish({ title: 'Mostar' });
  server.network = (request) => ({ fails: request === 'newMatches' });
  await pass(MINUTE);
  server.network = () => ({});
  await pass(3 * MINUTE);
  expect(server.requests.filter((request) => request !== 'changeList')).toHaveLength(2);
  expect(app.dots()).toEqual(['search/Mostar']);
});

test('more new matches than the server tells of come as a first page, with no hole', async () => {
  const key = 'search/Tuzla';
  server.publish({ title: 'Tuzla' });
  const app = await launch(server, { key });
  app.pin(key);
  for (let count = 0; count < 25; count++) server.publish({ title: 'Tuzla' });
  await pass(MINUTE);
  await app.showNew();
  await app.loadMore();
  expect(app.view().articles).toEqual(server.listOf(key));
});

test('a pinned search waits for a function that is slow to start', async () => {
  server.publish({ title: 'Tuzla' });
  server.network = (request) => ({ delay: request === 'firstPage' ? 7 * SECOND : 100 });
  const app = await start(server, { key: 'search/Tuzla' });
  await pass(6 * SECOND);
  expect(app.view()).toMatchObject({ status: 'loading', isOffline: false });
  await pass();
  expect(app.view().status).toBe('ready');
});

test("a hidden portal's chip says so, and costs no refill", async () => {
  const app = await start(server, { key: 'source/miljacka', hidden: ['miljacka'] });
  await pass();
  expect(app.view().status).toBe('allHidden');
  expect(server.requests).not.toContain('nextPage');
});

test('own chips keep their places among the categories, and stop at ten', async () => {
  let { news, pin } = await launch(server);
  const order = () =>
    news.chipOrderOf(
      news.usePreferences.getState().categoryOrder,
      news.useOwnChips.getState().pins,
    );
  for (const query of ['Široki Brijeg', 'Tuzla', 'Doboj']) pin(`search/${query}`);
  news.moveChip('search/Tuzla', 4);
  news.unpinChip('search/Doboj');
  await pass();

  ({ news, pin } = await launch(server));
  expect(order().slice(0, 4)).toEqual(['search/Široki Brijeg', 'politics', 'bih', 'search/Tuzla']);
  expect(['siroki brijeg', 'ТУЗЛА'].map((it) => pin(`search/${it}`))).toEqual(['known', 'known']);
  const outcomes = Array.from({ length: 9 }, (_, index) => pin(`search/Grad ${index}`));
  expect(outcomes).toEqual([...Array(8).fill('added'), 'full']);
  expect(order()).toHaveLength(18);
});

describe('a category that is off Home', () => {
  test('leaves Latest, its button and the top stories, but not its chip or the banner', async () => {
    const match = server.publish({ category: 'sport' });
    const app = await launch(server);
    app.news.setOnHome('sport', false);
    const breaking = server.publish({ category: 'sport', isBreaking: true });
    await pass(MINUTE);
    expect(app.view().newCount).toBe(0);
    expect(app.view().articles).toEqual(server.listOf('category/bih'));
    expect(app.front().topStories).not.toContainEqual(match);
    expect(app.front().breaking).toEqual(breaking);
    await app.open('category/sport');
    expect(app.view().articles).toEqual([breaking, match]);
  });

  test('like all the others leaves a Home that says why it is empty', async () => {
    const app = await launch(server);
    app.news.setPreferences({ offHome: [...CATEGORIES] });
    await pass();
    expect([app.view().status, server.requests]).toEqual(['allOffHome', []]);
  });
});
