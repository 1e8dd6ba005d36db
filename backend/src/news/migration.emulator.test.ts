import { randomUUID } from 'node:crypto';
import { CATEGORIES, DAY, MINUTE } from '@vrelo/core';
import { compact, groupBy, omit, range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { addSources, aDraft } from '../../test/drafts';
import { dataOf, expectConsistentNews, storedArticle, storedTopic } from '../../test/newsState';
import { pack } from '../db/packed';
import { refs } from '../db/refs';
import { aliasesOfStored } from '../feeds/aliases';
import { runUpkeep } from '../upkeep/runUpkeep';
import { editArticle, removeArticle } from './editArticles';
import { ARTICLES_PER_STEP } from './rebuildSteps';
import { storeDrafts } from './storeDrafts';

/** Reports of one story as release 1.0 stored them, a minute apart. */
function reportsOf(story, age, reports) {
  return reports.map((fields, index) => ({
    ...omit(aDraft({ story, publishedAt: NOW - age - (reports.length - index) * MINUTE }), [
      'aliases',
    ]),
    ...{ topicId: null, isBreaking: false, isTop: false, importance: 5, sourceCount: 1 },
    ingestedAt: NOW - age,
    ...fields,
  }));
}

async function storeAsRelease1(articles, { keptApart = [], topicNames = {} } = {}) {
  await addSources();
  await Promise.all(articles.map((article) => refs.articles.doc(article.id).set(article)));
  const byTopic = groupBy(articles, ({ topicId }) => topicId ?? '');
  for (const id of compact(Object.keys(byTopic))) {
    await refs.topics.doc(id).set({
      ...{ id, title: 'Stari naslov', createdAt: NOW, status: 'active', mergedInto: null },
      lastArticleAt: byTopic[id].at(-1).publishedAt,
      articleCount: byTopic[id].length,
      sourceIds: uniq(byTopic[id].map(({ sourceId }) => sourceId)),
    });
  }
  const rows = articles.map((it) => ({ ...it, isKeptApart: keptApart.includes(it) }));
  await refs.shards.doc('2027-01-07_old').set(pack(rows, 1));
  await refs.manifest.set(pack({ topicNames }, 1));
}

test("editors' choices move from 1.0's shards and manifest into articles and topics", async () => {
  const madeId = randomUUID();
  const [stray] = reportsOf('snow', 0, [{ sourceId: 'drina' }]);
  const members = ['renamed', madeId, 'plain'].flatMap((topicId) =>
    reportsOf(topicId, 0, [{ topicId }]),
  );
  await storeAsRelease1([stray, ...members], {
    keptApart: [stray],
    topicNames: { renamed: 'star naslov' },
  });

  await runUpkeep(NOW);
  await refs.manifest.delete();
  await storeDrafts([aDraft({ story: 'snow', sourceId: 'una' })], NOW);

  expect(await storedArticle(stray)).toMatchObject({ topicId: null, isKeptApart: true });
  const topics = await Promise.all(members.map(({ topicId }) => storedTopic(topicId)));
  expect(topics.map(({ title }) => title)).toEqual([
    'Stari naslov',
    'Stari naslov',
    members[2].title,
  ]);
});

test.each([0, 40 * DAY])(
  "1.0's articles of %i ms ago gain events, but none changes its topic or its category",
  async (age) => {
    const reports = reportsOf('snow', age, [
      { sourceId: 'una', topicId: 'snow' },
      { sourceId: 'vrbas', topicId: 'roads' },
      { sourceId: 'drina', topicId: 'snow', category: 'world' },
      { sourceId: 'neretva', topicId: 'roads' },
      { sourceId: 'miljacka' },
    ]);
    await storeAsRelease1([...reports, ...reportsOf('rain', 9 * DAY, [{}])]);
    await runUpkeep(NOW);

    const [snow, roads, corrected] = reports.map(({ id }) => id);
    expect(await Promise.all(reports.map(storedArticle))).toMatchObject([
      { eventId: snow, topicId: 'snow' },
      { eventId: roads, topicId: 'roads' },
      { eventId: corrected, topicId: 'snow', category: 'world' },
      { eventId: roads, topicId: 'roads' },
      { eventId: snow, topicId: 'snow' },
    ]);
    await expectConsistentNews(NOW);
  },
);

test('articles that are edited or removed before the upgrade reaches them get their aliases', async () => {
  const [edited, removed] = ['snow', 'rain'].flatMap((story) => reportsOf(story, 40 * DAY, [{}]));
  const firstStep = range(ARTICLES_PER_STEP).flatMap((story) => reportsOf(story, 9 * DAY, [{}]));
  await storeAsRelease1([edited, removed, ...firstStep]);

  await editArticle(edited.id, { category: 'sport' }, NOW);
  await removeArticle(removed.id, NOW);

  expect((await storedArticle(edited)).aliases).toEqual(aliasesOfStored(edited));
  expect((await dataOf(refs.tombstones.doc(removed.id))).aliases).toEqual(aliasesOfStored(removed));
});

test("a new report does not outvote 1.0's category, which an editor may have chosen", async () => {
  const [old] = reportsOf('snow', 0, [{ sourceId: 'una', category: 'world' }]);
  await storeAsRelease1([old]);
  const categoryScores = CATEGORIES.map((it) => (it === 'bih' ? 100 : 0));
  const fresh = aDraft({ story: 'snow', categoryScores });
  await storeDrafts([fresh], NOW);
  expect(await storedArticle(fresh)).toMatchObject({ eventId: old.id, category: 'world' });
});
