import { launch, pass, start } from './test/launch';
import { DAY, MINUTE } from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { Newsroom } from './test/newsroom';

const key = 'category/bih';

let server;
let rows;
beforeEach(() => {
  server = new Newsroom();
  rows = server.publishMany(5);
});

const idsOf = (articles) => articles.map(({ id }) => id);

describe('an event', () => {
  test('is one card: its newest report from a shown source', async () => {
    const second = server.report(rows[3], 'neretva', { publishedAt: rows[0].publishedAt - 1 });
    const third = server.report(rows[3], 'vrbas');
    const app = await launch(server);
    expect(app.view().articles).toEqual([third, rows[0], rows[1], rows[2], rows[4]]);
    await app.hide(['vrbas']);
    expect(idsOf(app.view().articles)).toEqual(idsOf([rows[0], second, rows[1], rows[2], rows[4]]));
    expect(server.requests).toEqual([]);
  });

  test('that fills a page has further pages read, but ordinary repeats cost none', async () => {
    const older = server.publishMany(60, { publishedAt: Date.now() - DAY });
    for (const row of rows) server.report(row, 'neretva');
    await start(server);
    await pass();
    expect(server.takeBill().reads).toBe(22);

    for (let count = 0; count < 30; count++) server.report(older[0], 'vrbas');
    expect((await launch(server)).view().articles.length).toBeGreaterThan(8);
  });

  test('counts once on the button, and costs one read', async () => {
    const app = await launch(server, { key });
    const newest = server.report(server.report(server.publish(), 'neretva'), 'vrbas');
    await pass(MINUTE);
    expect(app.view().newCount).toBe(1);
    server.takeBill();
    await app.showNew();
    expect(app.view()).toMatchObject({ newCount: 0, articles: [newest, ...rows] });
    expect(server.reads).toBe(1);
  });

  test('gains a source in place and at no read, and rises with the next tap', async () => {
    const app = await launch(server, { key });
    const repeat = server.report(rows[2], 'neretva');
    await pass(MINUTE);
    const inPlace = rows.with(2, { ...rows[2], eventSourceIds: ['miljacka', 'neretva'] });
    expect(app.view()).toMatchObject({ newCount: 0, articles: inPlace });
    expect(server.requests).toEqual(['changeList']);

    const fresh = server.publish();
    await pass(MINUTE);
    await app.showNew();
    expect(app.view().articles).toEqual([fresh, repeat, ...rows.toSpliced(2, 1)]);
  });

  test('loses the source of a removed report, and outlasts its card', async () => {
    const [second, third] = ['neretva', 'vrbas'].map((id) => server.report(rows[0], id));
    const app = await launch(server);
    server.remove(second.id);
    await pass(MINUTE);
    expect(app.view().articles[0]).toEqual({ ...third, eventSourceIds: ['miljacka', 'vrbas'] });
    server.remove(third.id);
    await pass(MINUTE);
    expect(app.view().articles).toEqual(rows);
  });

  test("keeps a source that the launch's change list came too early for", async () => {
    const { fetchPage } = server;
    server.fetchPage = async (...page) => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      server.report(rows[0], 'neretva');
      return fetchPage(...page);
    };
    expect((await launch(server)).view().articles[0].eventSourceIds).toHaveLength(2);
  });

  test('that joins another keeps its card until the reader is back at the top', async () => {
    const app = await launch(server);
    app.news.noteScroll('latest', false);
    server.merge(rows[1].eventId, rows[3]);
    await pass(MINUTE);
    expect(app.view()).toMatchObject({ newCount: 0, articles: rows });
    app.news.noteScroll('latest', true);
    expect(idsOf(app.view().articles)).toEqual(idsOf(rows.toSpliced(3, 1)));
  });

  test('lights a dot with its first shown report, and with no later one', async () => {
    const unseen = server.publish({ sourceId: 'vrbas', category: 'sport' });
    const app = await launch(server, { hidden: ['vrbas'] });
    for (const sourceId of ['miljacka', 'neretva']) server.report(rows[0], sourceId);
    server.report(unseen, 'neretva');
    await pass(MINUTE);
    expect(app.dots()).toEqual(['sport']);
  });
});

describe("a category's most reported stories", () => {
  const blockOf = (app) => app.news.useMostReported.getState().bih?.map((it) => it.eventId) ?? [];
  const spread = (row, sourceIds) => sourceIds.map((id) => server.report(row, id));
  beforeEach(() => {
    spread(rows[4], ['neretva', 'vrbas']);
    spread(rows[1], ['neretva']);
  });

  test('come with the launch, stay offline, and count no hidden source', async () => {
    await launch(server);
    server.network = () => ({ fails: true });
    const app = await launch(server, { key });
    expect(blockOf(app)).toEqual([rows[4].id, rows[1].id]);
    app.setHidden(['vrbas']);
    expect(blockOf(app)).toEqual([]);
  });

  test('change with a refresh, but not above a reader further down', async () => {
    const app = await launch(server, { key });
    spread(rows[2], ['vrbas']);
    await app.refresh();
    const before = blockOf(app);
    expect(before).toHaveLength(3);

    app.news.noteScroll(key, false);
    spread(server.publish({ isBreaking: true }), ['neretva', 'vrbas']);
    await pass(MINUTE);
    expect(blockOf(app)).toEqual(before);
    app.news.noteScroll(key, true);
    expect(blockOf(app)).not.toEqual(before);
  });
});
