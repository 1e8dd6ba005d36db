import { launch, pass, start } from './test/launch';
import { DAY, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { Newsroom } from './test/newsroom';

const SPORT = 'category/sport';

let server;
let rows;
beforeEach(() => {
  server = new Newsroom();
  rows = server.publishMany(50).slice(0, 20);
});

describe('checking for news', () => {
  test('costs one read a minute, even as the front page changes', async () => {
    await launch(server);
    server.publish();
    await pass(3 * MINUTE);
    expect(server.takeBill()).toEqual({ reads: 3, requests: Array(3).fill('changeList') });
  });

  test('stops in the background, and does not hurry on a quick return', async () => {
    const app = await launch(server);
    app.stopWatching();
    const stop = app.news.watchNews();
    await pass(30 * SECOND);
    stop();
    await pass(10 * MINUTE);
    expect(server.requests).toEqual([]);
    app.news.watchNews();
    await pass();
    expect(server.requests).toEqual(['changeList']);
  });

  test('goes on when the clock is set back', async () => {
    await launch(server);
    vi.setSystemTime(Date.now() - DAY);
    await pass(MINUTE);
    expect(server.requests).toContain('changeList');
  });
});

describe('arrivals', () => {
  test('wait behind a count, late ones too, and are fetched by id', async () => {
    const app = await launch(server, { key: 'category/bih', hidden: ['neretva'] });
    const fresh = server.publish();
    const late = server.publish({ publishedAt: rows[4].publishedAt - 1 });
    server.publish({ sourceId: 'neretva' });
    server.publish({ category: 'sport' });
    server.publish({ publishedAt: Date.now() - DAY });
    await pass(MINUTE);
    expect(app.view()).toMatchObject({ newCount: 2, articles: rows });

    server.takeBill();
    await app.showNew();
    expect(server.takeBill()).toEqual({ requests: ['byId'], reads: 2 });
    expect(app.view()).toMatchObject({
      newCount: 0,
      articles: [fresh, ...rows.slice(0, 5), late, ...rows.slice(5)],
    });
  });

  test('are not lost between the first page and the first check', async () => {
    const { fetchChangeList } = server;
    server.fetchChangeList = async () => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      server.publish();
      return fetchChangeList();
    };
    expect((await launch(server)).view()).toMatchObject({ newCount: 1, articles: rows });
  });

  test('keep waiting when fetching them fails', async () => {
    const app = await launch(server);
    server.publish();
    await pass(MINUTE);
    server.network = () => ({ fails: true });
    await app.showNew();
    expect(app.view()).toMatchObject({ newCount: 1, isOffline: true, articles: rows });
  });

  test('of more than a page come as a first page', async () => {
    const app = await launch(server, { key: 'category/bih' });
    for (let count = 0; count < 45; count++) server.publish();
    await pass(MINUTE);
    expect(app.view().newCount).toBe(45);
    server.takeBill();
    await app.showNew();
    expect(server.takeBill().reads).toBe(20);
    expect(app.view().articles).toEqual(server.listOf('latest').slice(0, 20));
  });

  test('need no tap in an empty list', async () => {
    const app = await launch(server, { key: SPORT });
    const first = server.publish({ category: 'sport' });
    await pass(MINUTE);
    expect(app.view()).toMatchObject({ status: 'ready', newCount: 0, articles: [first] });
  });

  test('scroll the list to the first of them, however late it is dated', async () => {
    const app = await launch(server);
    const late = server.publish({ publishedAt: rows[17].publishedAt - 1 });
    server.report(rows[9], 'neretva');
    await pass(MINUTE);
    await app.showNew();
    expect(app.view().firstNew).toBe(late.id);
  });
});

describe('a tap for new stories further down', () => {
  let app;
  let fresh;
  const unmoved = () => ({ newCount: 1, articles: rows, firstNew: undefined });
  beforeEach(async () => {
    app = await launch(server);
    app.news.noteScroll('latest', false);
    fresh = server.publish({ isBreaking: true });
    await pass(MINUTE);
  });

  test('moves nothing offline', async () => {
    server.network = () => ({ fails: true });
    await app.showNew();
    expect(app.view()).toMatchObject(unmoved());
    expect(app.front().breaking).toBeNull();
  });

  test.each([3, 6])(
    'moves nothing for one who reads on for %i s, and the next costs no read',
    async (seconds) => {
      server.network = () => ({ delay: seconds * SECOND });
      await app.showNew();
      app.news.noteScroll('latest', false);
      await pass(10 * SECOND);
      expect(app.view()).toMatchObject({ ...unmoved(), isOffline: false });

      server.takeBill();
      await app.showNew();
      expect(app.view()).toMatchObject({ articles: [fresh, ...rows], firstNew: fresh.id });
      expect(server.requests).toEqual([]);
    },
  );

  test('is not undone by the end of a glide', async () => {
    void app.news.showNewStories('latest');
    app.news.noteScroll('latest', false);
    await pass();
    expect(app.view().firstNew).toBe(fresh.id);
  });
});

describe('an article', () => {
  test('that is removed leaves the list and the carousel', async () => {
    const app = await launch(server);
    server.remove(rows[0].id);
    await pass(MINUTE);
    expect(app.view().articles.slice(0, 19)).toEqual(rows.slice(1));
    expect(app.front().topStories).toEqual(rows.slice(1, 11));
  });

  test('that is moved leaves one category and arrives in the other', async () => {
    const match = server.publish({ category: 'sport' });
    const app = await launch(server, { key: 'category/bih' });
    await app.open(SPORT);
    const moved = server.edit(rows[0].id, { category: 'sport' });
    await pass(MINUTE);
    expect(app.view('category/bih').articles).toEqual(rows.slice(1));
    expect(app.view()).toMatchObject({ newCount: 1, articles: [match] });
    await app.showNew();
    expect(app.view().articles).toEqual([match, moved]);
  });

  test('that is reworded is no news, but is read again with the next news', async () => {
    const app = await launch(server);
    expect(app.news.findArticle(rows[0].id)).toEqual({ article: rows[0], isCurrent: true });
    const reworded = server.edit(rows[0].id, { title: 'Ispravka' });
    await pass(MINUTE);
    expect(app.view()).toMatchObject({ newCount: 0, articles: rows });
    expect(app.news.findArticle(rows[0].id).isCurrent).toBe(false);

    const fresh = server.publish();
    await pass(MINUTE);
    await app.showNew();
    expect(app.view().articles).toEqual([fresh, reworded, ...rows.slice(1)]);
  });
});

describe('after a gap in the changes', () => {
  const missChanges = () => {
    server.keptChanges = 2;
    const missed = server.publish();
    server.publishMany(2, { category: 'sport' });
    return pass(MINUTE).then(() => missed);
  };

  test('a list at its top reloads', async () => {
    const app = await launch(server, { key: 'category/bih' });
    const missed = await missChanges();
    expect(app.view().articles).toEqual([missed, ...rows.slice(0, 19)]);
  });

  test('a list that is being read waits for a tap', async () => {
    const app = await launch(server, { key: 'category/bih' });
    app.news.noteScroll('category/bih', false);
    const missed = await missChanges();
    expect(app.view()).toMatchObject({ newCount: 1, articles: rows });
    await app.showNew();
    expect(app.view().articles[0]).toEqual(missed);
  });

  test('a list reloads even if no check had answered before the gap', async () => {
    server.network = (request) => ({ fails: request === 'changeList' });
    const app = await launch(server, { key: 'category/bih' });
    server.network = () => ({});
    const missed = await missChanges();
    expect(app.view().articles[0]).toEqual(missed);
  });

  test('a list out of sight reloads only when it is visited', async () => {
    const app = await launch(server, { key: 'category/bih' });
    await app.open(SPORT);
    const missed = await missChanges();
    expect(app.view('category/bih').articles).toEqual(rows);
    await app.open('category/bih');
    expect(app.view().articles[0]).toEqual(missed);
  });
});

describe('a dot', () => {
  test('marks news since the last look, and survives a restart', async () => {
    let app = await launch(server, { key: 'category/world' });
    expect(app.dots()).toEqual([]);
    server.publish({ category: 'sport' });
    server.publish({ category: 'world' });
    await pass(MINUTE);
    expect(app.dots()).toEqual(['sport']);

    app = await start(server);
    expect(app.dots()).toEqual(['sport']);
    await app.open(SPORT);
    expect((await launch(server)).dots()).toEqual([]);
  });

  test('marks what came while the app was closed', async () => {
    await launch(server);
    server.publish({ category: 'crime' });
    expect((await launch(server)).dots()).toEqual(['crime']);
  });

  test('ignores hidden sources, rewording and removed articles', async () => {
    const app = await launch(server, { hidden: ['neretva'] });
    server.publish({ category: 'sport', sourceId: 'neretva' });
    server.edit(rows[0].id, { title: 'Ispravka' });
    server.remove(server.publish({ category: 'crime' }).id);
    await pass(MINUTE);
    expect(app.dots()).toEqual([]);
    await app.hide([]);
    expect(app.dots()).toEqual(['sport']);
  });

  test('is not crowded out by a busy hidden source, and takes bounded room', async () => {
    const app = await launch(server, { hidden: ['neretva'] });
    server.publish({ category: 'sport' });
    server.publishMany(90, { category: 'sport', sourceId: 'neretva' });
    await pass(MINUTE);
    expect(app.dots()).toEqual(['sport']);
    expect(app.news.useUnseenNews.getState().arrivals).toHaveLength(4);
  });
});

describe('the front page', () => {
  test('shows a breaking flag within a minute, while the carousel holds still', async () => {
    const app = await launch(server);
    const { topStories } = app.front();
    const breaking = server.edit(rows[15].id, { isBreaking: true });
    await pass(MINUTE);
    expect(app.front().breaking).toEqual(breaking);
    expect(app.front().topStories).toBe(topStories);

    server.takeBill();
    await app.refresh();
    expect(app.front().topStories[1]).toEqual(breaking);
    expect(server.requests).not.toContain('frontPage');
  });

  test("takes the first card from a story that becomes the banner's", async () => {
    const app = await launch(server);
    const breaking = server.edit(rows[0].id, { isBreaking: true });
    await pass(MINUTE);
    expect(app.front().breaking).toEqual(breaking);
    expect(app.front().topStories.slice(0, 2)).toEqual([rows[1], breaking]);
  });

  test('holds the banner back until the reader returns to the top', async () => {
    const app = await launch(server);
    app.news.noteScroll('latest', false);
    const breaking = server.publish({ isBreaking: true });
    await pass(MINUTE);
    expect(app.front().breaking).toBeNull();
    app.news.noteScroll('latest', true);
    expect(app.front().breaking).toEqual(breaking);
  });

  test('that lands after the reader has scrolled into the saved copy waits too', async () => {
    await launch(server);
    const breaking = server.publish({ isBreaking: true });
    const app = await start(server);
    app.news.noteScroll('latest', false);
    await pass();
    expect(app.front()).toMatchObject({ breaking: null, topStories: rows.slice(0, 10) });
    app.news.noteScroll('latest', true);
    expect(app.front()).toMatchObject({
      breaking,
      topStories: [rows[0], breaking, ...rows.slice(1, 9)],
    });
  });

  test('drops the banner at six hours', async () => {
    server.articles.clear();
    server.publish({ isBreaking: true, publishedAt: Date.now() - 6 * HOUR + MINUTE });
    const app = await launch(server);
    expect(app.front().breaking).not.toBeNull();
    await pass(MINUTE);
    expect(app.front().breaking).toBeNull();
  });

  test('is renewed with the new stories, and after a long absence', async () => {
    const app = await launch(server);
    const first = server.publish({ isTop: true });
    await pass(MINUTE);
    await app.showNew();
    expect(app.front().topStories[0]).toEqual(first);

    app.stopWatching();
    await pass(HOUR);
    const second = server.publish({ isTop: true });
    app.news.watchNews();
    await pass();
    expect(app.front().topStories[0]).toEqual(second);
  });
});
