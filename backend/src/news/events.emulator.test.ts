import { CATEGORIES, DAY, HOUR, MINUTE, oldestFirst } from '@vrelo/core';
import { groupBy, range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { clearStack } from '../../../dev/stack/clearStack';
import { countOperations } from '../../test/countOperations';
import { addSources, aDraft, SOURCE_IDS, wordsFor } from '../../test/drafts';
import { dataOf, expectConsistentNews, storedArticle, storedTopic } from '../../test/newsState';
import { refs } from '../db/refs';
import { articleTermsOf } from '../topics/articleTerms';
import { linkArticles } from '../topics/linkArticles';
import { acceptSuggestedLink, dismissSuggestedLink, listSuggestedLinks } from './suggestedLinks';
import { editArticle, joinEvents, partReport, removeArticle } from './editArticles';
import { addToTopic, mergeTopics, renameTopic, takeEventOutOfTopic } from './editTopics';
import { storeDrafts } from './storeDrafts';

let clock;

/** Each is published a minute after the last. */
const report = (story, sourceId, fields) =>
  aDraft({ story, sourceId, publishedAt: (clock += MINUTE), ...fields });

async function store(...drafts) {
  await storeDrafts(drafts, NOW);
  return drafts;
}

async function fieldOf(field, drafts) {
  return Promise.all(drafts.map(async (draft) => (await storedArticle(draft))[field]));
}

beforeEach(async () => {
  clock = NOW - HOUR;
  await addSources();
});

describe("an event's category", () => {
  const filed = (sourceId, category, scores) =>
    report('raid', sourceId, { category, categoryScores: CATEGORIES.map((it) => scores[it] ?? 0) });
  const unsure = (sourceId) => filed(sourceId, 'bih', { bih: 55, crime: 45 });
  const sure = (sourceId) => filed(sourceId, 'crime', { bih: 5, crime: 95 });

  test("follows all its reports' scores, and readers hear of the reports that move", async () => {
    const first = await store(unsure('una'), unsure('vrbas'));
    const [third] = await store(sure('drina'));
    expect(await fieldOf('category', [...first, third])).toEqual(['crime', 'crime', 'crime']);
    const moved = (await dataOf(refs.changeList)).changes.filter(({ kind }) => kind === 'updated');
    expect(moved).toMatchObject(first.map(({ id }) => ({ id, category: 'crime' })));

    await partReport(third.id, NOW);
    expect(await fieldOf('category', [...first, third])).toEqual(['bih', 'bih', 'crime']);
    await expectConsistentNews(NOW);
  });

  test("is an editor's for earlier and later reports, also once the corrected one is gone", async () => {
    const [first, corrected] = await store(sure('una'), sure('vrbas'));
    await editArticle(corrected.id, { category: 'world' }, NOW);
    await removeArticle(corrected.id, NOW);
    const later = await store(sure('drina'), sure('neretva'));
    expect(await fieldOf('category', [first, ...later])).toEqual(['world', 'world', 'world']);
  });
});

describe('an editor', () => {
  test('parts the first report from its event, and later reports do not bring it back', async () => {
    const [parted, ...rest] = await store(
      ...['una', 'vrbas', 'drina'].map((it) => report('snow', it)),
    );
    await partReport(parted.id, NOW);
    expect(await fieldOf('eventSourceIds', [parted, ...rest])).toEqual([
      ['una'],
      ['vrbas'],
      ['vrbas', 'drina'],
    ]);

    await store(parted, report('snow', 'neretva'));
    expect(uniq(await fieldOf('eventId', [parted, ...rest]))).toHaveLength(2);
    const [topicId] = await fieldOf('topicId', [parted]);
    expect(await storedTopic(topicId)).toMatchObject({ articleCount: 4, eventCount: 2 });
    await expectConsistentNews(NOW);
  });

  test.each([0, 20 * DAY])(
    'joins an event of %i ms ago to another, whose topic and chosen category it takes',
    async (age) => {
      const into = await store(report('snow', 'una'), report('snow', 'vrbas'));
      clock -= age + 10 * MINUTE;
      const other = await store(report('blizzard', 'drina'), report('blizzard', 'una'));
      const [topicId, otherTopicId] = await fieldOf('topicId', [into[0], other[0]]);
      await editArticle(into[0].id, { category: 'world' }, NOW);
      await editArticle(other[0].id, { category: 'sport' }, NOW);

      await joinEvents(other[0].id, into[0].id, NOW);
      const whole = { eventId: into[0].id, topicId, category: 'world' };
      expect(await expectConsistentNews(NOW)).toMatchObject(range(4).map(() => whole));
      expect(await storedTopic(otherTopicId)).toMatchObject({ mergedInto: topicId });
    },
  );

  test('takes an event out of its topic, and it stays whole and out as it grows', async () => {
    const reports = await store(report('snow', 'una'), report('snow', 'vrbas'));
    const [{ id: eventId }] = reports;
    await takeEventOutOfTopic((await storedArticle(reports[0])).topicId, eventId, NOW);
    await store(report('snow', 'drina'));
    expect(await expectConsistentNews(NOW)).toMatchObject(
      range(3).map(() => ({ eventId, topicId: null })),
    );
  });
});

test("a topic's title is its most typical headline, never a removed one, until an editor names it", async () => {
  const plain = wordsFor('snow', 8);
  const worded = (sourceId, angleWords) =>
    report('snow', sourceId, { title: `${plain} ${wordsFor(sourceId, angleWords)}`.trim() });
  const [first, typical, next] = [worded('una', 3), worded('vrbas', 0), worded('drina', 1)];
  for (const draft of [first, typical, next]) await store(draft);
  const [id] = await fieldOf('topicId', [first]);
  expect(await storedTopic(id)).toMatchObject({ title: typical.title });

  await removeArticle(typical.id, NOW);
  expect(await storedTopic(id)).toMatchObject({ title: next.title });

  await renameTopic(id, 'Prvi snijeg', NOW);
  await store(worded('neretva', 0));
  expect(await storedTopic(id)).toMatchObject({ title: 'Prvi snijeg', articleCount: 3 });
});

describe('two topics that turn out to be one matter', () => {
  let ids;
  const mergedInto = () => Promise.all(ids.map(async (id) => (await storedTopic(id)).mergedInto));
  const nextReport = () => store(report('snow', 'miljacka'));

  beforeEach(async () => {
    const snow = await store(report('snow', 'una'), report('snow', 'vrbas'));
    const vague = await store(report('weather', 'drina'), report('weather', 'neretva'));
    const { title, summary } = snow[0];
    await store(...vague.map((draft) => ({ ...draft, title, summary })));
    ids = await fieldOf('topicId', [snow[0], vague[0]]);
  });

  test('merge, the emptied one leads to the other, and readers hear of it', async () => {
    const [topicId] = await fieldOf('topicId', await nextReport());
    expect(await mergedInto()).toEqual(ids.map((id) => (id === topicId ? null : topicId)));
    expect(await storedTopic(topicId)).toMatchObject({ articleCount: 5, eventCount: 2 });
    const { changes } = await dataOf(refs.changeList);
    expect(changes.at(-1)).toMatchObject({ kind: 'updated', topicId });
    expect(await listSuggestedLinks()).toEqual([]);
    await expectConsistentNews(NOW);
  });

  test.each([0, 1])('wait for the editor who named number %i, whose name stays', async (named) => {
    await renameTopic(ids[named], 'Prvi snijeg', NOW);
    await nextReport();
    expect(await mergedInto()).toEqual([null, null]);
    const suggestedLinks = await listSuggestedLinks();
    expect(suggestedLinks).toMatchObject([{ kind: 'merge' }]);

    await acceptSuggestedLink(suggestedLinks[0], NOW);
    expect(await storedTopic(ids[named])).toMatchObject({ title: 'Prvi snijeg', articleCount: 5 });
    expect(await listSuggestedLinks()).toEqual([]);
  });

  test('are neither merged nor suggested once an editor has dismissed it', async () => {
    await dismissSuggestedLink({ id: ids[0], topicId: ids[1] }, NOW);
    await refs.manifest.delete();
    await nextReport();
    expect(await mergedInto()).toEqual([null, null]);
    expect(await listSuggestedLinks()).toEqual([]);
  });

  test.each([0, 1])('stay dismissed when number %i is merged into a third', async (merged) => {
    await dismissSuggestedLink({ id: ids[0], topicId: ids[1] }, NOW);
    const [thirdId] = await fieldOf(
      'topicId',
      await store(report('ice', 'una'), report('ice', 'drina')),
    );
    await mergeTopics(ids[merged], thirdId, NOW);
    ids[merged] = thirdId;
    await nextReport();
    expect(await mergedInto()).toEqual([null, null]);
  });

  test('are not merged once an editor has moved an event from one to the other', async () => {
    const [{ id }] = await store(report('ice', 'una'));
    for (const topicId of ids) await addToTopic(topicId, [id], NOW);
    await nextReport();
    expect(await mergedInto()).toEqual([null, null]);
  });
});

test('a topic that 40 sources join one by one costs 41 writes of articles', async () => {
  const sourceIds = range(40).map((number) => `portal${number}`);
  await addSources(sourceIds);
  const { writes } = await countOperations(async () => {
    for (const id of sourceIds) await store(report('snow', id));
  });
  expect(writes.filter((path) => path.startsWith('articles'))).toHaveLength(41);
  const [{ topicId }] = await expectConsistentNews(NOW);
  expect((await storedTopic(topicId)).sourceIds).toHaveLength(40);
});

test('five-minute runs end with the events and topics that linking all at once gives', async () => {
  /** Each stage of a matter keeps most words of the one before. */
  const textOf = (seed, stage, count) =>
    wordsFor(seed, 3 * count)
      .split(' ')
      .slice((stage * count) / 4)
      .slice(0, count)
      .join(' ');
  const sighting = fc.record({
    matter: fc.nat(1),
    stage: fc.nat(4),
    sourceId: fc.constantFrom(...SOURCE_IDS),
    pause: fc.constantFrom(MINUTE, MINUTE, 2 * MINUTE, 20 * MINUTE, 3 * HOUR, 25 * HOUR),
  });
  const groupsOf = (articles, keyOf) =>
    Object.values(groupBy(articles.toSorted(oldestFirst), keyOf)).map((all) =>
      all.map(({ id }) => id),
    );

  const days = fc.noBias(fc.array(sighting, { minLength: 30, maxLength: 30 }));
  const property = fc.asyncProperty(days, async (sightings) => {
    await clearStack();
    await addSources();
    const drafts = sightings.map(({ matter, stage, sourceId, pause }) => {
      const [title, summary] = [textOf(matter, stage, 8), textOf(`about ${matter}`, stage, 24)];
      return aDraft({ title, summary, sourceId, publishedAt: (clock += pause) });
    });
    const runs = groupBy(drafts, ({ publishedAt }) => Math.ceil(publishedAt / (5 * MINUTE)));
    for (const run of Object.values(runs)) await storeDrafts(run, run.at(-1).publishedAt);

    const stored = await expectConsistentNews(clock);
    const rows = drafts.map((it) => ({ ...it, terms: articleTermsOf(it.title, it.summary) }));
    const { eventIds, topicIds } = linkArticles([], rows);
    expect(new Map(stored.map(({ id, eventId }) => [id, eventId]))).toEqual(eventIds);
    expect(groupsOf(stored, ({ topicId }) => topicId)).toEqual(
      groupsOf(drafts, ({ id }) => topicIds.get(eventIds.get(id))),
    );
  });
  await fc.assert(property, { numRuns: 4, endOnFailure: true });
});
