import { DAY, HOUR, MINUTE, pickHome } from '@vrelo/core';
import { beforeEach, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { countOperations } from '../../test/countOperations';
import { addSources, aDraft, SOURCE_IDS, wordsFor } from '../../test/drafts';
import { editArticle } from '../news/editArticles';
import { createTopic } from '../news/editTopics';
import { readFrontPage } from '../news/readNews';
import { storeDrafts } from '../news/storeDrafts';
import { sendEditorPush } from '../push/editorPushes';
import { aSender, register } from '../push/test/sends';
import { setSourceEnabled } from '../sources/storedSources';
import { articlePage } from './articles';
import { deskAt } from './desk';
import { similarTopics } from './suggestions';

/** One report for each age in minutes, from a source of its own. */
async function anEvent(story, ages, sourceIds = SOURCE_IDS) {
  const drafts = ages.map((age, index) =>
    aDraft({ story, sourceId: sourceIds[index], publishedAt: NOW - age * MINUTE }),
  );
  await storeDrafts(drafts, NOW);
  return drafts;
}

beforeEach(async () => {
  await addSources();
});

test('shows what Home shows, with the points of each story and when it was pushed', async () => {
  await anEvent('wide', [200, 190, 180, 170, 130]);
  const [chosen] = await anEvent('chosen', [700]);
  const [breaking, pushed] = await anEvent('breaking', [20, 10]);
  await editArticle(chosen.id, { isTop: true }, NOW);
  await editArticle(breaking.id, { isBreaking: true }, NOW);
  await register({});
  await sendEditorPush({ articleId: pushed.id, text: 'Vijest' }, NOW - MINUTE, aSender());

  const { banner, topStories } = await deskAt(NOW);

  const home = pickHome((await readFrontPage()).candidates, NOW);
  expect(topStories.map(({ article }) => article.id)).toEqual(home.topStories.map(({ id }) => id));
  expect(banner).toMatchObject({ article: { id: breaking.id }, pushedAt: NOW - MINUTE });
  expect(topStories.filter(({ pushedAt }) => !pushedAt).map(({ points }) => points)).toEqual([
    { breaking: 0, top: 30, sources: 5, freshness: 0 },
    { breaking: 0, top: 0, sources: 20, freshness: 8 },
  ]);
});

test('ranks as rising the events that most enabled sources first reported within the hour', async () => {
  await anEvent('over', [90, 80, 70, 60]);
  await anEvent('alone', [5]);
  await anEvent('repeated', [90, 80, 5], ['una', 'vrbas', 'una']);
  await anEvent('disabled', [10, 5], ['una', 'drina']);
  const [slowing] = await anEvent('slowing', [90, 80, 70, 30]);
  const [fresh] = await anEvent('fresh', [50, 40, 30]);
  await setSourceEnabled('drina', false, NOW);

  expect((await deskAt(NOW)).rising).toMatchObject([
    { gained: 3, article: { title: fresh.title, eventSourceIds: SOURCE_IDS.slice(0, 3) } },
    { gained: 1, article: { title: slowing.title, eventSourceIds: SOURCE_IDS.slice(0, 4) } },
  ]);
});

test('reads no more for a warm desk when ten times as much is stored', async () => {
  async function readsAfter(count) {
    const lone = () => aDraft({ publishedAt: NOW - 2 * HOUR });
    await storeDrafts(Array.from({ length: count }, lone), NOW);
    await deskAt(NOW);
    return (await countOperations(() => deskAt(NOW))).reads;
  }
  await anEvent('fresh', [50, 40, 30]);
  const usual = await readsAfter(20);
  expect(await readsAfter(180)).toBe(usual);
});

test("lists an event's first report with the sources of the later ones", async () => {
  await anEvent('fresh', [50, 40, 30]);
  const { articles } = await articlePage({ sourceId: SOURCE_IDS[0] });
  expect(articles).toMatchObject([{ eventSourceIds: SOURCE_IDS.slice(0, 3) }]);
});

test('finds the topics most like one, among those of its own weeks', async () => {
  const words = wordsFor('own', 8).split(' ');
  const topics = { own: [8, 10], near: [5, 14], far: [3, 6], other: [1, 10], later: [8, 1] };
  for (const [id, [shared, days]] of Object.entries(topics)) {
    const title = [...words.slice(0, shared), wordsFor(id, 8 - shared)].join(' ').trim();
    const draft = aDraft({ title, summary: '', publishedAt: NOW - days * DAY });
    await storeDrafts([draft], NOW);
    await createTopic({ id, title: id }, [draft.id], NOW);
  }
  expect(await similarTopics('own')).toMatchObject([{ id: 'near' }, { id: 'far' }]);
  expect(await similarTopics('gone')).toEqual([]);
});
