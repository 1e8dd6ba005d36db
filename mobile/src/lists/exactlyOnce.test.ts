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
  title: fc.constantFrom('Tuzla', 'Tuzla danas', 'Mostar'),
  category,
  topicId,
  repeats: fc.option(fc.nat(), { freq: 2 }),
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
      for (const { repeats, category, topicId, ...fields } of articles) {
        const earlier = repeats !== null && server.articles.get(stored({ server }, repeats));
        const event = earlier || { eventId: fields.id, category, topicId };
        if (isNew(fields)) server.report(event, fields.sourceId, fields);
      }
    },
  ],
  remove: [fc.nat(), (run, index) => stored(run, index) && run.server.remove(stored(run, index))],
  move: [
    fc.tuple(fc.nat(), fc.record({ category, topicId })),
    (run, [index, to]) => stored(run, index) && run.server.edit(stored(run, index), to),
  ],
  merge: [
    fc.tuple(fc.nat(), fc.nat()),
    (run, indexes) => {
      const [from, into] = indexes.map((index) => run.server.articles.get(stored(run, index)));
      if (from) run.server.merge(from.eventId, into);
    },
  ],
  setOnHome: [fc.boolean(), ({ app }, isOn) => app.news.setOnHome('world', isOn)],
  hide: [fc.subarray(['neretva', 'vrbas']), ({ app }, ids) => app.setHidden(ids)],
  scroll: [fc.boolean(), ({ app, key }, isAtTop) => app.news.noteScroll(key, isAtTop)],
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
  key: fc.constantFrom(
    'latest',
    'category/sport',
    'topic/budzet',
    'source/miljacka',
    'search/Tuzla',
  ),
  initial: fc.array(article, { maxLength: 150, size: 'max' }),
  steps: fc.array(step, { maxLength: 60, size: 'max' }),
  fates: fc.array(fate, { minLength: 1, maxLength: 23, size: 'max' }),
  keptChanges: fc.constantFrom(15, 1000, 1000),
});

const eventIdsOf = (articles) => [...new Set(articles.map(({ eventId }) => eventId))];

/** As a reader would, with no refresh: that would paper over anything that was skipped. */
async function readToTheEnd({ app, server, key }) {
  server.network = () => ({});
  app.news.noteScroll(key, false);
  await pass(4 * MINUTE);
  app.news.noteScroll(key, true);
  await pass(MINUTE);
  for (let turn = 0; turn < 40 && (app.view().newCount > 0 || app.view().more !== 'end'); turn++) {
    await (app.view().newCount > 0 ? app.showNew() : app.loadMore());
  }
}

test('each event is shown once, in order and with all its sources, whatever happens meanwhile', () =>
  fc.assert(
    fc.asyncProperty(scenario, async ({ key, initial, steps, fates, keptChanges }) => {
      device.records.clear();
      // A late arrival below a search's 20 newest matches would wait for a refresh.
      const server = Object.assign(new Newsroom(), { keptChanges, toldMatches: Infinity });
      server.network = () => fates[server.requests.length % fates.length];
      STEPS.publish[1]({ server }, initial);
      const app = await start(server, { key });
      app.pin('search/Tuzla');

      for (const [name, argument] of steps) {
        await STEPS[name][1]({ app, server, key }, argument);
        const { articles } = app.view();
        const isInOrder = articles.slice(1).every((row, at) => newestFirst(articles[at], row) < 0);
        expect(isInOrder).toBe(true);
        expect(eventIdsOf(articles)).toHaveLength(articles.length);
      }

      await readToTheEnd({ app, server, key });
      const filter = app.news.getFilter();
      const shownOf = (ids) => new Set(ids.filter((id) => filter.shown.has(id)));
      const expected = server
        .listOf(key)
        .filter(({ sourceId }) => filter.shown.has(sourceId))
        .filter(({ category }) => key !== 'latest' || !filter.offHome.includes(category));
      const cards = app.view().articles;
      expect(app.view()).toMatchObject({ more: 'end', isOffline: false });
      expect(cards.map(({ eventId }) => eventId).sort()).toEqual(eventIdsOf(expected).sort());
      // A card's "+3" leads to its event's other reports, so every article can be reached.
      for (const { id, eventId, eventSourceIds } of cards) {
        const reports = expected.filter((report) => report.eventId === eventId);
        expect(reports.map((report) => report.id)).toContain(id);
        expect([...shownOf(eventSourceIds)]).toEqual(
          expect.arrayContaining(reports.map(({ sourceId }) => sourceId)),
        );
      }

      await app.refresh();
      await readToTheEnd({ app, server, key });
      const newest = eventIdsOf(expected).map((id) => expected.find((it) => it.eventId === id).id);
      expect(app.view().articles.map(({ id }) => id)).toEqual(newest);
    }),
    { numRuns: 100 },
  ));
