import { launch, pass, start } from './test/launch';
import { DAY, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { device } from '@/store/test/device';
import { Newsroom } from './test/newsroom';

let server;
let all;
beforeEach(() => {
  server = new Newsroom();
  all = server.publishMany(260);
});

const setOnline = (isOnline) => (server.network = () => ({ fails: !isOnline }));

describe('a launch', () => {
  test('without a saved copy is one round of 22 reads', async () => {
    const app = await start(server);
    await pass(100);
    expect(app.view()).toMatchObject({ status: 'ready', articles: all.slice(0, 20) });
    await pass();
    expect(server.reads).toBe(22);
  });

  test('shows the saved copy before any answer, then refreshes it', async () => {
    await launch(server);
    const fresh = server.publish();
    const app = await start(server);
    expect(app.view()).toMatchObject({ status: 'ready', articles: all.slice(0, 20) });
    expect(app.front().topStories).toEqual(all.slice(0, 10));
    await pass();
    expect([app.view().articles[0], app.front().topStories[0]]).toEqual([fresh, fresh]);
  });

  test.each(['firstPage', 'frontPage'])('is unavailable when the %s fails', async (failing) => {
    server.network = (request) => ({ fails: request === failing });
    const app = await launch(server);
    expect(app.view()).toMatchObject({ status: 'unavailable', isOffline: true });
    setOnline(true);
    await app.refresh();
    expect(app.view()).toMatchObject({ status: 'ready', isOffline: false });
  });

  test('on a slow network says so at 4 s, and uses the answers without asking twice', async () => {
    server.network = (request) => ({ delay: (request === 'changeList' ? 5 : 9) * SECOND });
    const app = await start(server);
    await pass(3999);
    expect(app.view()).toMatchObject({ status: 'loading', isOffline: false });
    await pass(1);
    expect(app.view()).toMatchObject({ status: 'unavailable', isOffline: true });
    await pass(5 * SECOND);
    expect(app.view()).toMatchObject({ status: 'ready', isOffline: false, more: 'idle' });
    expect(server.requests).toHaveLength(3);
  });
});

describe('the offline strip', () => {
  let app;
  beforeEach(async () => {
    await (await launch(server)).loadMore();
    setOnline(false);
    app = await launch(server);
    expect(app.view()).toMatchObject({ isOffline: true, articles: all.slice(0, 40) });
    setOnline(true);
  });

  test('goes with the next check', async () => {
    await pass(MINUTE);
    expect(app.view().isOffline).toBe(false);
  });

  test('goes when the network returns, and leaves a reader further down in place', async () => {
    server.publish();
    app.news.noteScroll('latest', false);
    app.news.retryNews();
    await pass();
    expect(app.view()).toMatchObject({ isOffline: false, newCount: 1, articles: all.slice(0, 40) });
  });

  test('comes as soon as the device loses its network', async () => {
    await app.refresh();
    app.setConnected(false);
    expect(app.view().isOffline).toBe(true);
  });

  test('from a failed check goes when a page arrives', async () => {
    await app.refresh();
    server.network = (request) => ({ fails: request === 'changeList' });
    await pass(MINUTE);
    expect(app.view().isOffline).toBe(true);
    await app.loadMore();
    expect(app.view().isOffline).toBe(false);
  });
});

describe('the saved copy', () => {
  const savedRows = async (options) => (await start(server, options)).view().articles;

  test('holds the last 200 of the feed, also after a launch that read one page', async () => {
    const app = await launch(server);
    for (let page = 0; page < 11; page++) await app.loadMore();
    const fresh = server.publish();
    await launch(server);
    expect(await savedRows()).toEqual([fresh, ...all.slice(0, 199)]);
  });

  test('marks what came between two visits and was never read, until the pages reach it', async () => {
    await launch(server);
    await pass(HOUR);
    const fresh = server.publishMany(50);
    await launch(server);
    const app = await start(server);
    expect(app.view()).toMatchObject({
      articles: [...fresh.slice(0, 20), ...all.slice(0, 20)],
      gaps: [{ id: all[0].id }],
    });

    await pass();
    await app.loadMore();
    await app.loadMore();
    expect((await start(server)).view()).toMatchObject({
      articles: [...fresh, ...all.slice(0, 20)],
      gaps: [],
    });
  });

  test('of Home also serves the categories, above their own older pages', async () => {
    const key = 'category/sport';
    const old = server.publishMany(2, { category: 'sport', publishedAt: Date.now() - DAY });
    (await launch(server, { key })).stopWatching();
    const [sport, world] = ['sport', 'world'].map((category) => server.publish({ category }));
    await launch(server);

    setOnline(false);
    const app = await launch(server, { key });
    expect(app.view()).toMatchObject({ articles: [sport, ...old], gaps: [{ id: old[0].id }] });
    await app.open('category/world');
    expect(app.view()).toMatchObject({ status: 'ready', isOffline: true, articles: [world] });
  });

  test('gives a topic the articles that any list holds', async () => {
    const topic = [all[3], all[30]].map(({ id }) => server.edit(id, { topicId: 'budzet' }));
    await (await launch(server)).loadMore();
    setOnline(false);
    const app = await launch(server, { key: 'topic/budzet' });
    expect(app.view()).toMatchObject({ status: 'ready', isOffline: true, articles: topic });
  });

  test("holds a quiet category's first page, as the reader sees it", async () => {
    const old = { category: 'crime', publishedAt: Date.now() - 9 * DAY };
    const crime = server.publishMany(45, old);
    server.publishMany(45, { ...old, sourceId: 'neretva' });
    const options = { key: 'category/crime', hidden: ['neretva'] };
    await (await launch(server, options)).loadMore();
    expect(await savedRows(options)).toEqual(crime.slice(0, 20));
  });

  test('loses a removed article, also beyond the rows on screen', async () => {
    await (await launch(server)).loadMore();
    await launch(server, { key: 'category/sport' });
    server.remove(all[0].id);
    server.remove(all[39].id);
    await pass(MINUTE);
    const app = await start(server);
    expect(app.view().articles).toEqual(all.slice(1, 39));
    expect(app.front().topStories[0]).toEqual(all[1]);
  });

  test('is deleted by clearing the cache, while the screen keeps its rows', async () => {
    const app = await launch(server);
    expect(await app.news.clearNews()).toBe(true);
    server.publish();
    await pass(MINUTE);
    expect(app.view().articles).toHaveLength(20);
    expect([...device.records.values()].join()).not.toContain(all[0].title);
  });

  test('that is damaged costs no other list its own', async () => {
    await (await launch(server)).open('category/bih');
    device.records.set('vrelo/lists/latest', '{"version":1,"data":[{"id"');
    expect(await savedRows()).toEqual([]);
    expect(await savedRows({ key: 'category/bih' })).toEqual(all.slice(0, 20));
  });

  test('is not needed: a device that can neither read nor write still shows the news', async () => {
    device.isBroken = true;
    expect((await launch(server)).view().articles).toEqual(all.slice(0, 20));
  });
});
