import { pickBreaking, pickTopStories, TOP_STORY_WINDOW } from '@vrelo/core';
import { sortBy, uniq } from 'es-toolkit';
import { expect } from 'vitest';
import { readManifest } from '../src/news/shards/manifest';
import { shardCache } from '../src/news/shards/ShardCache';
import { rowOf } from '../src/news/shards/row';
import { db } from '../src/db/firestore';
import { refs } from '../src/db/refs';

export const dataOf = async (ref) => (await ref.get()).data();
export const allOf = async (query) => (await query.get()).docs.map((doc) => doc.data());
export const storedArticle = ({ id }) => dataOf(refs.articles.doc(id));
export const storedTopic = (id) => dataOf(refs.topics.doc(id));

/** Works out from the articles alone what everything else should hold, and compares. */
export async function expectConsistentNews(now) {
  const articles = await allOf(refs.articles);
  await Promise.all([
    expectTopicsToMatch(articles),
    expectShardsToMatch(articles, now),
    expectPagesToMatch(articles, now),
  ]);
  return articles;
}

async function expectTopicsToMatch(articles) {
  const topics = await allOf(refs.topics);
  for (const topic of topics) {
    const members = articles.filter(({ topicId }) => topicId === topic.id);
    expect(topic.articleCount).toBe(members.length);
    expect(topic.sourceIds).toEqual(uniq(members.map(({ sourceId }) => sourceId)).sort());
    if (topic.mergedInto) expect(members).toEqual([]);
    else expect(topic.lastArticleAt).toBe(Math.max(...members.map((it) => it.publishedAt)));
  }
  for (const { topicId, sourceCount, importance, isBreaking, isTop } of articles) {
    const topic = topics.find(({ id }) => id === topicId);
    expect(sourceCount).toBe(topicId ? topic.sourceIds.length : 1);
    const freshness = importance - 40 * isBreaking - 30 * isTop - Math.min(20, 5 * sourceCount);
    expect(freshness).toSatisfy((points) => points >= 0 && points <= 10);
  }
}

async function expectShardsToMatch(articles, now) {
  const { shards } = await readManifest(db);
  const { docs } = await refs.shards.select('version').get();
  expect(docs.map((doc) => [doc.id, doc.get('version')]).sort()).toEqual(
    shards.map(({ id, version }) => [id, version]).sort(),
  );
  const bounds = shards.flatMap(({ oldest, newest }) => [oldest, newest]);
  expect(bounds).toEqual(bounds.toSorted((a, b) => a - b));

  shardCache.clear();
  const rows = (await Promise.all(shards.map((shard) => shardCache.rowsOf(shard)))).flat();
  const comparable = ({ isKeptApart, ...row }) =>
    now - row.publishedAt < TOP_STORY_WINDOW ? row : { ...row, sourceCount: null };
  expect(sortBy(rows, ['id']).map(comparable)).toEqual(
    sortBy(articles, ['id']).map((article) => comparable(rowOf(article))),
  );
}

async function expectPagesToMatch(articles, now) {
  const [page, list] = await Promise.all([dataOf(refs.frontPage), dataOf(refs.changeList)]);
  const enabled = (await allOf(refs.sources)).filter((source) => source.enabled);
  const shown = articles.filter(({ sourceId }) => enabled.some(({ id }) => id === sourceId));
  expect(page.sources).toEqual(enabled);
  expect(page.candidates).toEqual(
    page.candidates.map((it) => shown.find(({ id }) => id === it.id)),
  );
  expect(pickTopStories(page.candidates, now)).toEqual(pickTopStories(shown, now));
  expect(pickBreaking(page.candidates, now)).toEqual(pickBreaking(shown, now));

  expect(list).toMatchObject({ latestChange: page.latestChange, frontPageBuiltAt: page.builtAt });
  const numbers = list.changes.map(({ number }) => number).reverse();
  expect(numbers).toEqual(numbers.map((_, index) => list.latestChange - index));
}
