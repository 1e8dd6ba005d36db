import { ARTICLE_RETENTION, CATEGORIES, DAY, HOUR, MINUTE } from '@vrelo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { clearStack } from '../../../dev/stack/clearStack';
import { expectConsistentNews } from '../../test/newsState';
import { addSources, aDraft, SOURCE_IDS } from '../../test/drafts';
import { addToTopic, createTopic, mergeTopics, takeOutOfTopic } from './editTopics';
import { setSourceEnabled } from '../sources/storedSources';
import { runUpkeep } from '../upkeep/runUpkeep';
import { editArticle, removeArticle } from './editArticles';
import { storeDrafts } from './storeDrafts';

/** Each acts on the news, and notes in `world` which articles should exist, and since when. */
const ACTIONS = {
  async store(world, { sightings }) {
    const drafts = sightings.map(({ number, story, age }) =>
      aDraft({
        id: `a${number}`,
        sourceId: SOURCE_IDS[number % 5],
        story,
        publishedAt: world.now - age,
      }),
    );
    await storeDrafts(drafts, world.now);
    for (const { id, publishedAt } of drafts) {
      if (!world.times.has(id)) world.times.set(id, publishedAt);
    }
  },
  async wait(world, { delay }) {
    await runUpkeep((world.now += delay));
  },
  toggleSource: ({ now }, { sourceId, choices }) => setSourceEnabled(sourceId, choices.isTop, now),
  flag: ({ now }, { a, choices }) => a && editArticle(a.id, choices, now),
  remove: ({ now, removed }, { a }) => a && removed.add(a.id) && removeArticle(a.id, now),
  group: (world, { a, b }) =>
    a && createTopic({ id: `t${++world.topicCount}`, title: 'Tema' }, [a.id, b.id], world.now),
  move: ({ now }, { a, b }) =>
    a &&
    (b.topicId
      ? addToTopic(b.topicId, [a.id], now)
      : a.topicId && takeOutOfTopic(a.topicId, a.id, now)),
  merge: ({ now }, { a, b }) =>
    a?.topicId && b.topicId && a.topicId !== b.topicId && mergeTopics(a.topicId, b.topicId, now),
};

const sighting = fc.record({
  number: fc.nat(29),
  story: fc.constantFrom('snow', 'derby', 'budget'),
  age: fc.constantFrom(0, 10 * MINUTE, HOUR, 13 * HOUR, 3 * DAY, 3 * DAY, 89 * DAY, 89 * DAY),
});

const step = fc.record({
  action: fc.constantFrom('store', 'merge', ...Object.keys(ACTIONS)),
  sightings: fc.uniqueArray(sighting, { minLength: 8, maxLength: 14, selector: (it) => it.number }),
  picks: fc.tuple(fc.nat(), fc.nat()),
  sourceId: fc.constantFrom(...SOURCE_IDS),
  delay: fc.constantFrom(HOUR, 12 * HOUR, 2 * DAY, 8 * DAY, 88 * DAY),
  choices: fc.record({
    isTop: fc.boolean(),
    isBreaking: fc.boolean(),
    category: fc.constantFrom(...CATEGORIES),
  }),
});

test('the news stays consistent under any order of news, edits and upkeep', async () => {
  const steps = fc.noBias(fc.array(step, { minLength: 14, maxLength: 14 }));
  const property = fc.asyncProperty(steps, async ([first, ...rest]) => {
    await clearStack();
    await addSources();
    const world = { now: NOW, times: new Map(), removed: new Set(), topicCount: 0 };
    let articles = [];

    for (const { action, picks, ...details } of [{ ...first, action: 'store' }, ...rest]) {
      const [a, b] = picks.map((pick) => articles[pick % articles.length]);
      await ACTIONS[action](world, { a, b, ...details });

      articles = await expectConsistentNews(world.now);
      const expected = [...world.times].filter(
        ([id, time]) => !world.removed.has(id) && world.now - time < ARTICLE_RETENTION,
      );
      expect(new Map(articles.map((it) => [it.id, it.publishedAt]))).toEqual(new Map(expected));
    }
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});
