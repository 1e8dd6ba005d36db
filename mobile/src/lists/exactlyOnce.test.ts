import { pass, start } from './test/launch';
import { MINUTE, newestFirst, SECOND } from '@vrelo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { device } from '@/store/test/device';
import { NOW } from '../../../core/test/builders';
import { Newsroom } from './test/newsroom';

const category = fc.constantFrom('sport', 'sport', 'world');
const topicId = fc.constantFrom('budzet', 'budzet', 'izbori', null);
const article = fc.record({
  id: fc.noBias(fc.uuid()),
  // Few distinct minutes, so that most pages end inside a tie.
  publishedAt: fc.nat(6).map((minutes) => NOW - minutes * MINUTE),
  sourceId: fc.constantFrom('miljacka', 'neretva', 'neretva', 'vrbas', 'unknown'),
  category,
  topicId,
});
const fate = fc.record({
  delay: fc.constantFrom(50, 300, 3 * SECOND, 7 * SECOND, 90 * SECOND),
  fails: fc.constantFrom(false, false, false, true),
});

const stored = ({ server }, index) => [...server.articles.keys()][index % server.articles.size];

/** Each step's random argument, and what it does. */
const STEPS = {
  publish: [
    fc.array(article, { maxLength: 12 }),
    ({ server }, articles) => {
      const isNew = ({ id }) => !server.changes.some((change) => change.id === id);
      for (const fields of articles) if (isNew(fields)) server.publish(fields);
    },
  ],
  remove: [fc.nat(), (run, index) => stored(run, index) && run.server.remove(stored(run, index))],
  move: [
    fc.tuple(fc.nat(), fc.record({ category, topicId })),
    (run, [index, to]) => stored(run, index) && run.server.edit(stored(run, index), to),
  ],
  hide: [fc.subarray(['neretva', 'vrbas']), ({ app }, ids) => app.setHidden(ids)],
  scroll: [fc.boolean(), ({ app, key }, isAtTop) => app.news.setAtTop(key, isAtTop)],
  loadMore: [fc.constant(null), ({ app, key }) => void app.news.loadMore(key)],
  showNew: [fc.constant(null), ({ app, key }) => void app.news.showNewStories(key)],
  refresh: [fc.constant(null), ({ app, key }) => void app.news.refreshList(key)],
  wait: [fc.constantFrom(10, 400, 5 * SECOND, MINUTE), (_, time) => pass(time)],
};
const WEIGHTS = { wait: 5, loadMore: 3, publish: 2 };

const step = fc.oneof(
  ...Object.entries(STEPS).map(([name, [argument]]) => ({
    arbitrary: fc.tuple(fc.constant(name), argument),
    weight: WEIGHTS[name] ?? 1,
  })),
);

const scenario = fc.record({
  key: fc.constantFrom('latest', 'category/sport', 'topic/budzet'),
  initial: fc.array(article, { maxLength: 150, size: 'max' }),
  steps: fc.array(step, { maxLength: 60, size: 'max' }),
  fates: fc.array(fate, { minLength: 1, maxLength: 23, size: 'max' }),
  keptChanges: fc.constantFrom(15, 1000, 1000),
});

/** As a reader would, with no refresh: that would paper over anything that was skipped. */
async function readToTheEnd({ app, server, key }) {
  server.network = () => ({});
  app.news.setAtTop(key, true);
  await pass(3 * MINUTE);
  for (let turn = 0; turn < 40 && (app.view().newCount > 0 || app.view().more !== 'end'); turn++) {
    await (app.view().newCount > 0 ? app.showNew() : app.loadMore());
  }
}

test('every article is shown exactly once and in order, whatever happens meanwhile', () =>
  fc.assert(
    fc.asyncProperty(scenario, async ({ key, initial, steps, fates, keptChanges }) => {
      device.records.clear();
      const server = Object.assign(new Newsroom(), { keptChanges });
      server.network = () => fates[server.requests.length % fates.length];
      STEPS.publish[1]({ server }, initial);
      const app = await start(server, { key });

      for (const [name, argument] of steps) {
        await STEPS[name][1]({ app, server, key }, argument);
        const { articles } = app.view();
        const isInOrder = articles.slice(1).every((row, at) => newestFirst(articles[at], row) < 0);
        expect(isInOrder).toBe(true);
      }

      await readToTheEnd({ app, server, key });
      const { shown } = app.news.getFilter();
      const expected = server.listOf(key).filter(({ sourceId }) => shown.has(sourceId));
      expect(app.view()).toMatchObject({ more: 'end', isOffline: false });
      expect(app.view().articles.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    }),
    { numRuns: 200 },
  ));
