import { launch, pass, start } from './test/launch';
import { DAY, SECOND } from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { Newsroom } from './test/newsroom';

const SPORT = 'category/sport';
const WORLD = 'category/world';

let server;
beforeEach(() => {
  server = new Newsroom();
});

describe('pages', () => {
  test('cost 20 reads at any depth, and none is asked for after the end', async () => {
    const all = server.publishMany(65);
    const app = await launch(server);
    expect(app.view()).toMatchObject({ status: 'ready', more: 'idle', articles: all.slice(0, 20) });

    for (const reads of [20, 20, 5, 0]) {
      await app.loadMore();
      expect(server.takeBill().reads).toBe(reads);
    }
    expect(app.view()).toMatchObject({ more: 'end', articles: all });
  });

  test('are asked for one at a time', async () => {
    server.publishMany(100);
    const { news } = await launch(server);
    const loadMore = () => news.loadMore('latest');
    const reload = () => news.askFor('latest', 'refresh');
    void Promise.all([loadMore(), loadMore()]);
    await pass(10);
    void Promise.all([loadMore(), reload(), reload()]);
    await pass(50);
    expect(server.requests).toEqual(['nextPage']);
    await pass();
    expect(server.requests).toEqual(['nextPage', 'firstPage']);
  });

  test('can be asked for the very moment that the last one lands', async () => {
    server.publishMany(100);
    const app = await launch(server);
    app.onUpdate(() => app.view().more === 'idle' && void app.news.loadMore('latest'));
    await app.loadMore();
    expect(app.view().articles).toHaveLength(100);
  });

  test('keep the rows when one fails, and go on after a retry', async () => {
    const all = server.publishMany(50);
    const app = await launch(server);
    server.network = () => ({ fails: true });
    await app.loadMore();
    expect(app.view()).toMatchObject({ more: 'failed', isOffline: false });
    expect(app.view().articles).toEqual(all.slice(0, 20));

    server.network = () => ({});
    await app.loadMore();
    expect(app.view()).toMatchObject({ more: 'idle', articles: all.slice(0, 40) });
  });

  test('are used once when both an overdue one and its retry answer', async () => {
    const all = server.publishMany(70);
    const app = await launch(server);
    server.network = () => ({ delay: 6 * SECOND });
    await app.loadMore();
    await pass(3 * SECOND);
    expect(app.view().more).toBe('failed');

    await app.loadMore();
    expect(app.view().articles).toEqual(all.slice(0, 40));
    await pass(20 * SECOND);
    expect(app.view()).toMatchObject({ more: 'idle', articles: all.slice(0, 40) });
  });
});

describe('a category', () => {
  test('keeps its rows, and costs no read to return to', async () => {
    const sport = server.publishMany(50, { category: 'sport' });
    const app = await launch(server, { key: SPORT });
    await app.loadMore();
    await app.open(WORLD);
    server.takeBill();
    await app.open(SPORT);
    expect(server.requests).toEqual([]);
    expect(app.view().articles).toEqual(sport.slice(0, 40));
  });

  test('never receives the late answer of another', async () => {
    const sport = server.publishMany(3, { category: 'sport' });
    const world = server.publishMany(3, { category: 'world' });
    const app = await launch(server);
    server.network = () => ({ delay: 3 * SECOND });
    await app.open(SPORT);
    server.network = () => ({});
    await app.open(WORLD);
    expect(app.view(WORLD).articles).toEqual(world);
    expect(app.view(SPORT).articles).toEqual(sport);
  });

  test('is empty only once the server has said so', async () => {
    server.network = (request) => ({ fails: request === 'firstPage' });
    const app = await start(server, { key: SPORT });
    expect(app.view().status).toBe('loading');
    await pass();
    expect(app.view().status).toBe('unavailable');
    server.network = () => ({});
    await app.refresh();
    expect(app.view().status).toBe('empty');
  });

  test('is prefetched once, after the list on screen', async () => {
    server.publishMany(30, { category: 'world' });
    const app = await launch(server);
    app.go(SPORT);
    void app.news.prefetchLists([WORLD]);
    await pass(50);
    expect(server.takeBill().requests).toEqual(['firstPage']);
    await pass();
    expect(server.takeBill().requests).toEqual(['firstPage']);

    void app.news.prefetchLists([WORLD]);
    await app.open(WORLD);
    expect(server.requests).toEqual([]);
    expect(app.view().articles).toHaveLength(20);
  });
});

describe('sources', () => {
  test('that are hidden or unknown are left out, and the page is refilled', async () => {
    const shown = server.publishMany(30);
    server.publishMany(30, { sourceId: 'neretva' });
    server.publishMany(30, { sourceId: 'unknown' });
    const app = await launch(server, { hidden: ['neretva'] });
    expect(app.view()).toMatchObject({ more: 'idle', articles: shown.slice(0, 20) });
  });

  test('stop the refills after five, until the reader asks for more', async () => {
    server.publishMany(130, { sourceId: 'neretva' });
    const old = server.publish({ publishedAt: Date.now() - DAY });
    const app = await start(server, { hidden: ['neretva'] });
    const statuses = new Set();
    app.onUpdate(() => statuses.add(app.view().status));
    await pass(200 * SECOND);
    expect(server.requests.filter((request) => request === 'nextPage')).toHaveLength(5);
    expect([...statuses]).toEqual(['loading', 'allHidden']);
    expect(app.view().more).toBe('manual');

    await app.loadMore();
    expect(app.view()).toMatchObject({ status: 'ready', more: 'end', articles: [old] });
  });

  test('vanish and return at once when hidden and unhidden', async () => {
    const [kept, other] = [server.publish(), server.publish({ sourceId: 'neretva' })];
    const app = await launch(server);
    app.setHidden(['neretva']);
    expect([app.view().articles, app.front().topStories]).toEqual([[kept], [kept]]);
    await app.hide([]);
    expect(app.view().articles).toEqual([other, kept]);
    expect(server.requests).toEqual([]);
  });

  test('that are hidden later have their rows made up for', async () => {
    server.publishMany(40);
    server.publishMany(40, { sourceId: 'neretva' });
    const app = await launch(server);
    await app.hide(['neretva']);
    expect(app.view().articles).toHaveLength(20);
  });

  test('cost no refill when all are hidden', async () => {
    server.publishMany(100);
    const app = await start(server, { hidden: server.sourceIds });
    await pass();
    expect(server.requests).not.toContain('nextPage');
    expect(app.view().status).toBe('allHidden');
  });

  test('that an editor disables leave an open list, which is then empty, not hidden', async () => {
    server.publish({ sourceId: 'neretva' });
    const app = await launch(server);
    server.setSources(['miljacka']);
    await pass(60 * SECOND);
    expect(app.view()).toMatchObject({ status: 'empty', articles: [] });
  });
});
