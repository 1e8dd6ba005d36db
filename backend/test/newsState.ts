import {
  articleSchema,
  CATEGORIES,
  oldestFirst,
  pickBreaking,
  pickMostReported,
  pickTopStories,
  storyIdOf,
  TOP_STORY_WINDOW,
  topicSummaryOf,
  unpackPublic,
} from '@vrelo/core';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import { expect } from 'vitest';
import { db } from '../src/db/firestore';
import { versionOf } from '../src/db/packed';
import { refs } from '../src/db/refs';
import { readManifest } from '../src/news/shards/manifest';
import { rowOf } from '../src/news/shards/row';
import { shardCache } from '../src/news/shards/ShardCache';
import { topicTitleOf } from '../src/topics/topicTitle';

export const allOf = async (query) => (await query.get()).docs.map((doc) => doc.data());

/** The front page and the change list come unpacked. */
export async function dataOf(ref) {
  const data = (await ref.get()).data();
  return ref.parent.id === 'public' && data ? unpackPublic(data) : data;
}

export const storedArticle = ({ id }) => dataOf(refs.articles.doc(id));
export const storedTopic = (id) => dataOf(refs.topics.doc(id));

const sourcesOf = (articles) => uniq(articles.map(({ sourceId }) => sourceId));

/** Works out from the articles alone what everything else should hold, and compares. */
export async function expectConsistentNews(now) {
  const [articles, topics] = await Promise.all([allOf(refs.articles), allOf(refs.topics)]);
  const events = groupBy(articles.toSorted(oldestFirst), ({ eventId }) => eventId);
  Object.values(events).forEach(expectEventToBeWhole);
  expectTopicsToMatch(articles, topics, now);
  await Promise.all([
    expectShardsToMatch(articles, topics),
    expectPagesToMatch({ articles, events, topics }, now),
  ]);
  return articles;
}

function expectEventToBeWhole(reports) {
  const [{ topicId, category, publishedAt }] = reports;
  for (const [index, report] of reports.entries()) {
    const eventSourceIds = sourcesOf(reports.slice(0, index + 1));
    expect(report).toMatchObject({ topicId, category, eventSourceIds });
    expect(report.eventStartedAt).toBe(index > 0 ? publishedAt : undefined);
  }
}

function expectTopicsToMatch(articles, topics, now) {
  const byTopic = groupBy(articles.toSorted(oldestFirst), ({ topicId }) => topicId ?? '');
  const unmerged = topics.filter(({ mergedInto }) => !mergedInto);
  expect(unmerged.map(({ id }) => id)).toEqual(Object.keys(byTopic).filter(Boolean).sort());
  for (const topic of unmerged) {
    const members = byTopic[topic.id];
    expect(topic).toEqual({ ...topic, ...topicSummaryOf(members) });
    const isRanked = now - topic.lastArticleAt < TOP_STORY_WINDOW;
    if (isRanked) expect(members.at(-1).sourceCount).toBe(topic.sourceIds.length);
    if (topic.namedAt !== undefined) continue;
    expect(members.map(({ title }) => topicTitleOf(title))).toContain(topic.title);
  }
  for (const { sourceCount } of byTopic[''] ?? []) expect(sourceCount).toBe(1);
  for (const { sourceCount, importance, isBreaking, isTop } of articles) {
    const freshness = importance - 40 * isBreaking - 30 * isTop - Math.min(20, 5 * sourceCount);
    expect(freshness).toSatisfy((points) => points >= 0 && points <= 10);
  }
}

async function expectShardsToMatch(articles, topics) {
  const { shards, ...manifest } = await readManifest(db);
  expect(manifest).toMatchObject({ articleCount: articles.length, topicCount: topics.length });
  const { docs } = await refs.shards.get();
  expect(docs.map((doc) => [doc.id, versionOf(doc.data())]).sort()).toEqual(
    shards.map(({ id, version }) => [id, version]).sort(),
  );
  const bounds = shards.flatMap(({ oldest, newest }) => [oldest, newest]);
  expect(bounds).toEqual(bounds.toSorted((a, b) => a - b));

  shardCache.clear();
  const rows = (await Promise.all(shards.map((shard) => shardCache.rowsOf(shard)))).flat();
  expect(sortBy(rows, ['id'])).toEqual(sortBy(articles, ['id']).map((article) => rowOf(article)));
}

async function expectPagesToMatch({ articles, events, topics }, now) {
  const [page, list] = await Promise.all([dataOf(refs.frontPage), dataOf(refs.changeList)]);
  const enabled = (await allOf(refs.sources)).filter((source) => source.enabled);
  const isEnabled = ({ sourceId }) => enabled.some(({ id }) => id === sourceId);
  const shown = articles.filter(isEnabled).sort(oldestFirst);
  const lastTimes = new Map(shown.map((article) => [storyIdOf(article), article.publishedAt]));
  const today = shown
    .filter(({ publishedAt }) => now - publishedAt < TOP_STORY_WINDOW)
    .map((article) => ({
      ...articleSchema.parse(article),
      eventSourceIds: sourcesOf(events[article.eventId].filter(isEnabled)),
      sourceCount: topics.find(({ id }) => id === article.topicId)?.sourceIds.length ?? 1,
      storyLastAt: lastTimes.get(storyIdOf(article)),
    }));
  const picksAmong = (all) => [
    pickBreaking(all, now).map(({ id }) => id),
    pickTopStories(all, now).map(storyIdOf),
    ...CATEGORIES.map((category) => pickMostReported(all, category, now).map(storyIdOf)),
  ];
  expect(page.sources).toMatchObject(enabled);
  expect(page.candidates).toMatchObject(
    page.candidates.map((it) => today.find(({ id }) => id === it.id)),
  );
  expect(picksAmong(page.candidates)).toEqual(picksAmong(today));

  expect(list).toMatchObject({ latestChange: page.latestChange, frontPageBuiltAt: page.builtAt });
  const numbers = list.changes.map(({ number }) => number).reverse();
  expect(numbers).toEqual(numbers.map((_, index) => list.latestChange - index));
}
