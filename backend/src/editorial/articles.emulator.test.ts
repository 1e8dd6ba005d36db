import {
  changeArticleContract,
  DAY,
  HOUR,
  listArticlesContract,
  MINUTE,
  pickBreaking,
  pickTopStories,
  searchContract,
} from '@vrelo/core';
import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { allOf, dataOf, expectConsistentNews } from '../../test/newsState';
import { anEditor, nobody } from '../../test/callers';
import { addSources, aDraft } from '../../test/drafts';
import { anItem, mockPortals } from '../../test/mockPortals';
import { editArticle } from '../news/editArticles';
import { storeDrafts } from '../news/storeDrafts';
import { refs } from '../db/refs';
import { ingestFeeds } from '../ingest/ingestFeeds';
import { setSourceEnabled } from '../sources/storedSources';
import { articlePage } from './articles';
import { createTopic } from '../news/editTopics';

const portals = mockPortals();
const idsOf = (articles) => articles.map(({ id }) => id);

async function readersView() {
  const { candidates } = await dataOf(refs.frontPage);
  const found = async (filters) => {
    const { hits } = await nobody.call(searchContract, { query: 'stadion', filters });
    return hits.map(({ article }) => article.id);
  };
  return {
    banner: idsOf(pickBreaking(candidates, Date.now())),
    topStories: idsOf(pickTopStories(candidates, Date.now())),
    sport: idsOf(await allOf(refs.articles.where('category', '==', 'sport'))),
    found: await found({}),
    foundInSport: await found({ category: 'sport' }),
  };
}

test('flags, a category and a removal reach Home, Categories and Search at once, and outlast a rewording', async () => {
  const items = ['Novi stadion', 'Požar kod stadiona', 'Krov stadiona', 'Koncert na stadionu'].map(
    (title, age) =>
      anItem({
        title,
        url: `https://portal.example/svijet/${'abcd'[age]}`,
        publishedAt: Date.now() - (age + 1) * HOUR,
      }),
  );
  await portals.addSource('una');
  portals.list('una', items);
  await ingestFeeds(Date.now());
  const editor = await anEditor();
  const [removed, moved, top, breaking] = idsOf((await editor.call(listArticlesContract)).articles);
  for (const id of [removed, moved, top, breaking])
    await editArticle(id, { category: 'bih' }, Date.now());
  expect(await readersView()).toMatchObject({
    banner: [],
    found: [removed, moved, top, breaking],
    foundInSport: [],
  });

  const edit = (id, choices) => editor.call(changeArticleContract, { action: 'edit', id, choices });
  await edit(breaking, { isBreaking: true });
  await edit(top, { isTop: true });
  await edit(moved, { category: 'sport' });
  await editor.call(changeArticleContract, { action: 'remove', id: removed });

  const edited = {
    banner: [breaking],
    topStories: [breaking, top, moved],
    sport: [moved],
    found: [moved, top, breaking],
    foundInSport: [moved],
  };
  expect(await readersView()).toEqual(edited);
  expect((await dataOf(refs.changeList)).changes.slice(-2)).toMatchObject([
    { id: moved, kind: 'updated', category: 'sport' },
    { id: removed, kind: 'removed' },
  ]);

  portals.list(
    'una',
    items.map((item) => ({ ...item, title: `${item.title} danas` })),
  );
  expect(await ingestFeeds(Date.now())).toMatchObject({ addedCount: 0, revisedCount: 3 });
  expect(await readersView()).toEqual(edited);

  await edit(breaking, { isBreaking: false });
  expect(await readersView()).toMatchObject({ banner: [], topStories: [top, moved, breaking] });
  await expect(edit(removed, { isTop: true })).rejects.toMatchObject({
    details: { reason: 'articleGone' },
  });
  await expectConsistentNews(Date.now());
});

test('the pages hold every article once, across days and among equal times', async () => {
  const drafts = Array.from({ length: 45 }, (_, index) =>
    aDraft({ publishedAt: NOW - (index % 3) * DAY }),
  );
  await storeDrafts(drafts, NOW);

  const pages = [await articlePage({})];
  while (pages.at(-1).next) pages.push(await articlePage({ after: pages.at(-1).next }));

  expect(pages.map(({ articles }) => articles.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap(({ articles }) => idsOf(articles))).toEqual(
    idsOf(await allOf(refs.articles.orderBy('publishedAt', 'desc'))),
  );
});

test("search and filters combine, and find a disabled source's articles", async () => {
  const [latin, cyrillic, match] = [
    { title: 'Izbori u oktobru', sourceId: 'una', category: 'politics' },
    { title: 'Све о изборима', sourceId: 'vrbas', category: 'bih' },
    { title: 'Derbi bez golova', sourceId: 'vrbas', category: 'sport' },
  ].map((fields, age) => aDraft({ ...fields, publishedAt: NOW - age * MINUTE }));
  await addSources();
  await storeDrafts([latin, cyrillic, match], NOW);
  await setSourceEnabled('vrbas', false, NOW);
  await editArticle(cyrillic.id, { isTop: true }, NOW);
  await editArticle(match.id, { isBreaking: true }, NOW);
  await createTopic({ id: 'vote', title: 'Opći izbori' }, [latin.id], NOW);
  const shown = (draft) => omit(draft, ['aliases']);
  const found = async (filter) => (await articlePage(filter)).articles;

  expect(await found({ query: 'izbori' })).toMatchObject([
    { id: latin.id, topicTitle: 'Opći izbori' },
    { id: cyrillic.id, topicTitle: null },
  ]);
  expect(await found({ query: 'izbori', sourceId: 'vrbas' })).toMatchObject([shown(cyrillic)]);
  expect(await found({ category: 'politics' })).toMatchObject([shown(latin)]);
  expect(await found({ flag: 'isTop' })).toMatchObject([shown(cyrillic)]);
  expect(await found({ flag: 'isBreaking', query: '' })).toMatchObject([shown(match)]);
  expect(await found({ flag: 'isBreaking', query: 'izbori' })).toEqual([]);
});
