import { MINUTE } from '@vrelo/core';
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
    app.client.setAtTop(key, false);
    app.client.close(key);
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

test('only the 20 topics that were closed last stay in memory', async () => {
  const server = new Newsroom();
  const app = await launch(server, { key: 'category/sport' });
  const ids = Array.from({ length: 22 }, (_, index) => `t${index}`);
  const articles = ids.map((topicId) => server.publish({ topicId }));

  for (const id of [...ids.slice(0, 20), 't0', ...ids.slice(20)]) {
    await app.open(`topic/${id}`);
    await app.open('category/sport');
    app.client.close(`topic/${id}`);
  }

  const forgotten = articles.filter(({ id }) => !app.client.find(id));
  expect(forgotten.map(({ topicId }) => topicId)).toEqual(['t1', 't2']);
});
