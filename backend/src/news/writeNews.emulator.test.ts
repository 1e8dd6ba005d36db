import { CATEGORIES, DAY, HOUR, MINUTE, pickMostReported } from '@vrelo/core';
import { beforeEach, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { dataOf, expectConsistentNews, storedArticle, storedTopic } from '../../test/newsState';
import { countOperations } from '../../test/countOperations';
import { addSources, aDraft } from '../../test/drafts';
import { refs } from '../db/refs';
import { addToTopic, createTopic, mergeTopics, renameTopic, takeOutOfTopic } from './editTopics';
import { setSourceEnabled } from '../sources/storedSources';
import { editArticle } from './editArticles';
import { MissingError } from './stored';
import { storeDrafts } from './storeDrafts';

const [una, vrbas, drina] = ['una', 'vrbas', 'drina'].map((sourceId) => aDraft({ sourceId }));
const idsOf = (articles) => articles.map(({ id }) => id);
const candidateIds = async () => idsOf((await dataOf(refs.frontPage)).candidates);
const urgentAt = async () => (await dataOf(refs.changeList)).frontPageUrgentAt;

beforeEach(async () => {
  await addSources();
  await storeDrafts([una, vrbas, drina], NOW);
});

test('breaking news makes the front page urgent, and ordinary news does not', async () => {
  await editArticle(una.id, { isBreaking: true }, NOW + HOUR);
  await storeDrafts([aDraft()], NOW + 2 * HOUR);

  expect(await storedArticle(una)).toMatchObject({ isBreaking: true, importance: 54 });
  expect(await dataOf(refs.changeList)).toMatchObject({
    frontPageUrgentAt: NOW + HOUR,
    frontPageBuiltAt: NOW + 2 * HOUR,
  });
});

test('a choice that is left undefined changes nothing', async () => {
  await editArticle(una.id, { isTop: true, category: undefined }, NOW);
  expect(await storedArticle(una)).toMatchObject({ isTop: true, category: 'bih' });
});

test('a disabled source leaves the front page at once, and the catalogue leaves it so', async () => {
  await setSourceEnabled('una', false, NOW + MINUTE);
  expect(await addSources()).toBe(0);
  expect(await candidateIds()).not.toContain(una.id);
  expect(await urgentAt()).toBe(NOW + MINUTE);
  await expectConsistentNews(NOW);

  await setSourceEnabled('una', true, NOW);
  expect(await candidateIds()).toContain(una.id);
  expect(await urgentAt()).toBeGreaterThan(NOW + MINUTE);
});

test('a topic is created, renamed, taken from, and gone with its last article', async () => {
  await createTopic({ id: 'budget', title: 'Tema' }, [una.id, vrbas.id], NOW);
  await renameTopic('budget', 'Budžet', NOW);
  expect(await storedTopic('budget')).toMatchObject({ title: 'Budžet', articleCount: 2 });
  expect(await storedArticle(una)).toMatchObject({ sourceCount: 2, importance: 20 });

  await takeOutOfTopic('budget', vrbas.id, NOW);
  expect(await storedArticle(una)).toMatchObject({ sourceCount: 1, importance: 15 });
  await expectConsistentNews(NOW);

  await takeOutOfTopic('budget', una.id, NOW);
  expect(await storedTopic('budget')).toBeUndefined();
});

test('a merged topic points to its successor and takes no more articles', async () => {
  await createTopic({ id: 'budget', title: 'Tema' }, [una.id, vrbas.id], NOW);
  await createTopic({ id: 'taxes', title: 'Tema' }, [drina.id], NOW);
  await mergeTopics('taxes', 'budget', NOW);

  expect(await storedTopic('taxes')).toMatchObject({ mergedInto: 'budget', articleCount: 0 });
  expect(await storedArticle(drina)).toMatchObject({ topicId: 'budget', sourceCount: 3 });
  await expect(addToTopic('taxes', [una.id], NOW)).rejects.toThrow(MissingError);
  await expectConsistentNews(NOW);
});

test('an edit that names something missing writes nothing', async () => {
  const { writes } = await countOperations(async () => {
    await expect(createTopic({ id: 'budget', title: 'Tema' }, ['gone'], NOW)).rejects.toThrow(
      MissingError,
    );
    await expect(addToTopic('gone', [una.id], NOW)).rejects.toThrow('There is no topic "gone"');
    await expect(setSourceEnabled('gone', false, NOW)).rejects.toThrow(MissingError);
  });
  expect(writes).toEqual([]);
});

test('a topic that spans two months grows without reopening its old shards', async () => {
  const old = Array.from({ length: 60 }, (_, age) =>
    aDraft({ publishedAt: NOW - (age + 2) * DAY }),
  );
  const sameSource = aDraft();
  await storeDrafts([...old, sameSource], NOW);
  await createTopic({ id: 'elections', title: 'Tema' }, idsOf(old), NOW);

  const { reads } = await countOperations(() => addToTopic('elections', [sameSource.id], NOW));
  const { writes } = await countOperations(() => addToTopic('elections', [una.id], NOW));

  expect(reads).toBeLessThanOrEqual(8);
  expect(writes.filter((path) => path.startsWith('shards'))).toHaveLength(1);
  expect(await storedTopic('elections')).toMatchObject({ articleCounts: { miljacka: 61, una: 1 } });
  await expectConsistentNews(NOW);
});

test('a topic too long for one write is merged in several', async () => {
  const old = Array.from({ length: 40 }, (_, age) => aDraft({ publishedAt: NOW - age * DAY }));
  await storeDrafts(old, NOW);
  await createTopic({ id: 'campaign', title: 'Tema' }, idsOf(old), NOW);
  await createTopic({ id: 'elections', title: 'Tema' }, [una.id], NOW);
  await mergeTopics('campaign', 'elections', NOW);

  expect(await storedTopic('elections')).toMatchObject({ articleCount: 41 });
  expect(await storedTopic('campaign')).toMatchObject({ mergedInto: 'elections' });
  await expectConsistentNews(NOW);
});

test("every category's block is on the front page, however long its articles are", async () => {
  const long = { summary: 'ђ'.repeat(500), imageUrl: `https://una.example/${'a'.repeat(900)}` };
  const reportsOf = (category, story) =>
    ['una', 'vrbas', 'drina'].map((sourceId) => aDraft({ story, sourceId, category, ...long }));
  const drafts = CATEGORIES.flatMap((it) =>
    [1, 2, 3].flatMap((story) => reportsOf(it, it + story)),
  );
  await storeDrafts(drafts, NOW);

  const { candidates } = await dataOf(refs.frontPage);
  const blocks = CATEGORIES.map((category) => pickMostReported(candidates, category, NOW));
  expect(blocks.map(({ length }) => length)).toEqual(CATEGORIES.map(() => 3));
  expect(candidates).toHaveLength(24);
});
