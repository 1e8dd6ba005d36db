import { environmentManager } from '@tanstack/react-query';
import { HOUR, MINUTE } from '@vrelo/core';
import { expect, test } from 'vitest';
import { launch, pass } from './test/launch';
import { Newsroom } from './test/newsroom';

const key = 'topic/budzet';

test("a topic pages through its own articles, past a hidden source's", async () => {
  const server = new Newsroom();
  server.publishMany(30, { topicId: 'budzet', sourceId: 'neretva' });
  server.publishMany(5, { topicId: 'izbori' });
  const shown = server.publishMany(45, { topicId: 'budzet' });
  const app = await launch(server, { key, hidden: ['neretva'] });
  expect(app.view().articles).toEqual(shown.slice(0, 20));

  await app.loadMore();

  expect(app.view()).toMatchObject({ articles: shown, more: 'end' });
});

test('an article that joins is offered, and one that leaves goes at once', async () => {
  const server = new Newsroom();
  const [first, second] = server.publishMany(2, { topicId: 'budzet' });
  const loner = server.publish();
  const app = await launch(server, { key });

  server.publish({ topicId: 'izbori' });
  server.edit(first.id, { topicId: null });
  const joined = server.edit(loner.id, { topicId: 'budzet' });
  await pass(MINUTE);
  expect(app.view()).toMatchObject({ articles: [second], newCount: 1 });

  await app.showNew();
  expect(app.view().articles).toEqual([joined, second]);
});

test('a reopened topic keeps its rows offline, and is otherwise read afresh', async () => {
  const server = new Newsroom();
  const old = server.publishMany(2, { topicId: 'budzet' });
  const app = await launch(server, { key });
  const reopen = () => {
    app.news.noteScroll(key, false);
    app.news.closeList(key);
    return app.open(key);
  };
  const fresh = server.publish({ topicId: 'budzet' });

  server.network = () => ({ fails: true });
  await reopen();
  expect(app.view()).toMatchObject({ articles: old, isOffline: true });

  server.network = () => ({});
  await reopen();
  expect(app.view()).toMatchObject({ articles: [fresh, ...old], newCount: 0, isOffline: false });
});

test('a topic leaves memory half an hour after its last visit, and a chip never', async () => {
  // TanStack Query collects nothing where it finds no window, as on a server.
  environmentManager.setIsServer(() => false);
  const server = new Newsroom();
  const articles = ['t1', 't2'].map((topicId) => server.publish({ topicId }));
  articles.push(server.publish({ category: 'sport' }));
  server.publishMany(40, { publishedAt: Date.now() + HOUR });
  const app = await launch(server, { key: 'category/sport' });

  for (const id of ['t1', 't2']) {
    await app.open(`topic/${id}`);
    await app.open('category/world');
    await pass(20 * MINUTE);
  }

  const forgotten = articles.filter(({ id }) => !app.news.findArticle(id));
  expect(forgotten.map(({ topicId }) => topicId)).toEqual(['t1']);
});
