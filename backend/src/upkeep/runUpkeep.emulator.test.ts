import { ARTICLE_RETENTION, DAY, HOUR, TOPIC_ARCHIVE_AGE } from '@vrelo/core';
import { beforeEach, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { allOf, dataOf, expectConsistentNews, storedTopic } from '../../test/newsState';
import { addSources, aDraft } from '../../test/drafts';
import { storeDrafts } from '../news/storeDrafts';
import { refs } from '../db/refs';
import { addToTopic, createTopic, mergeTopics } from '../news/editTopics';
import { runUpkeep } from './runUpkeep';

const older = aDraft({ publishedAt: NOW - 2 * DAY });
const newer = aDraft({ sourceId: 'una' });

beforeEach(async () => {
  await addSources();
  await storeDrafts([older, newer], NOW);
  await createTopic({ id: 'budget', title: 'Tema' }, [older.id, newer.id], NOW);
});

test('a topic is archived after seven quiet days, and a new article revives it', async () => {
  const later = NOW + TOPIC_ARCHIVE_AGE;
  await runUpkeep(later - 1);
  expect(await storedTopic('budget')).toMatchObject({ status: 'active' });
  await runUpkeep(later);
  expect(await storedTopic('budget')).toMatchObject({ status: 'archived' });

  const sequel = aDraft({ publishedAt: later });
  await storeDrafts([sequel], later);
  await addToTopic('budget', [sequel.id], later);
  expect(await storedTopic('budget')).toMatchObject({ status: 'active', lastArticleAt: later });
});

test('articles expire unannounced after 90 days, and their topic with the last', async () => {
  const backlog = Array.from({ length: 230 }, () => aDraft({ publishedAt: NOW - HOUR }));
  await storeDrafts(backlog, NOW);
  const { latestChange } = await dataOf(refs.changeList);
  const end = NOW + ARTICLE_RETENTION;

  await runUpkeep(end - 1);
  expect(await expectConsistentNews(end - 1)).toMatchObject([{ id: newer.id, sourceCount: 1 }]);
  await runUpkeep(end);
  expect(await expectConsistentNews(end)).toEqual([]);
  expect([...(await allOf(refs.topics)), ...(await allOf(refs.shards))]).toEqual([]);
  expect(await dataOf(refs.changeList)).toMatchObject({ latestChange });
});

test('merged topics stay while they lead to articles, and are deleted after the last', async () => {
  const later = NOW + 30 * DAY;
  const [second, third] = [aDraft(), aDraft({ publishedAt: later })];
  await storeDrafts([second, third], later);
  await createTopic({ id: 'taxes', title: 'Tema' }, [second.id], NOW);
  await createTopic({ id: 'money', title: 'Tema' }, [third.id], NOW);
  await mergeTopics('budget', 'taxes', NOW);
  await mergeTopics('taxes', 'money', NOW);

  await runUpkeep(NOW + ARTICLE_RETENTION);
  expect(await allOf(refs.topics)).toMatchObject([
    { id: 'budget', mergedInto: 'taxes' },
    { id: 'money', articleCount: 1 },
    { id: 'taxes', mergedInto: 'money' },
  ]);
  await runUpkeep(later + ARTICLE_RETENTION);
  expect(await allOf(refs.topics)).toEqual([]);
});

test('an expired article does not come back under a new date', async () => {
  const later = NOW + 400 * DAY;
  await runUpkeep(later);
  await storeDrafts([{ ...newer, publishedAt: later }], later);
  expect(await allOf(refs.articles)).toEqual([]);
});
