import { DAY, HOUR, MINUTE, newestFirst, newMatchesContract, searchContract } from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { nobody } from '../../test/callers';
import { countOperations } from '../../test/countOperations';
import { addSources, aDraft } from '../../test/drafts';
import { openNews } from '../news/readNews';
import { storeDrafts } from '../news/storeDrafts';
import { writeNews } from '../news/writeNews';
import { createTopic, mergeTopics, renameTopic } from '../news/editTopics';
import { refs } from '../db/refs';
import { runUpkeep } from '../upkeep/runUpkeep';
import { partCache, updateWordIndex } from './storedIndex';
import { searchNews, warmSearch } from './searchNews';
import { shardCache, ShardCache } from '../news/shards/ShardCache';

async function store(...articles) {
  const drafts = articles.flat().map((fields) => aDraft(fields));
  await storeDrafts(drafts, NOW);
  return drafts;
}

const many = (count, fieldsAt) => Array.from({ length: count }, (_, index) => fieldsAt(index));
const reports = (title, sourceIds, fields) =>
  sourceIds.map((sourceId) => ({ story: title, title, sourceId, ...fields }));
const idsOf = (articles) => articles.map(({ id }) => id);
const foundIds = ({ hits }) => hits.map(({ article }) => article.id);
const find = async (query, filters) => foundIds(await searchNews({ query, filters }, NOW));
const findTopics = async (query, filters) =>
  (await searchNews({ query, filters }, NOW)).topics.map(({ topic }) => topic.title);

beforeEach(async () => {
  partCache.clear();
  await addSources();
});

test('pages stay full without hidden and disabled sources, while news arrives', async () => {
  const sourceIds = ['miljacka', 'neretva', 'una'];
  const drafts = await store(
    many(135, (index) => ({
      title: `Izbori ${index}`,
      sourceId: sourceIds[index % 3],
      publishedAt: NOW - HOUR - Math.floor(index / 25) * DAY,
    })),
  );
  await writeNews(NOW, ({ sources }) => sources.update('una', { enabled: false }));
  const request = { query: 'izborima', filters: { hiddenSourceIds: ['neretva'] } };

  const first = await searchNews(request, NOW);
  await store({ title: 'Izbori sutra' });
  const second = await searchNews({ ...request, after: first.next }, NOW);
  const third = await searchNews({ ...request, after: second.next }, NOW);

  const pages = [first, second, third].map(foundIds);
  const shown = drafts.filter(({ sourceId }) => sourceId === 'miljacka').sort(newestFirst);
  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(pages.flat()).toEqual(idsOf(shown));
  expect(third.next).toBeNull();
});

test('filters by category, source and period, alone and together', async () => {
  const [today, lastWeek, lastMonth, old] = idsOf(
    await store(
      { title: 'Maraton u gradu', category: 'sport', publishedAt: NOW - 23 * HOUR },
      { title: 'Maraton pregovora', sourceId: 'una', publishedAt: NOW - 25 * HOUR },
      {
        title: 'Prijave za maraton',
        category: 'sport',
        sourceId: 'una',
        publishedAt: NOW - 8 * DAY,
      },
      { summary: 'Sjećanje na prvi maraton.', publishedAt: NOW - 89 * DAY },
    ),
  );
  expect(await find('maraton')).toEqual([today, lastWeek, lastMonth, old]);
  expect(await find('maraton', { period: 'day' })).toEqual([today]);
  expect(await find('maraton', { period: 'week' })).toEqual([today, lastWeek]);
  expect(await find('maraton', { period: 'month' })).toEqual([today, lastWeek, lastMonth]);
  expect(await find('maraton', { category: 'sport' })).toEqual([today, lastMonth]);
  expect(await find('maraton', { category: 'sport', sourceId: 'una' })).toEqual([lastMonth]);
  expect(await find('maraton', { sourceId: 'una', hiddenSourceIds: ['una'] })).toEqual([]);
});

test('follows a rewording and a removal at once', async () => {
  const [reworded, removed] = await store({ title: 'Požar u luci' }, { title: 'Požar na brdu' });
  expect(await find('pozar')).toHaveLength(2);
  await storeDrafts([{ ...reworded, title: 'Vježba vatrogasaca u luci' }], NOW);
  await writeNews(NOW, ({ articles }) => articles.remove(removed.id));
  expect(await find('pozar')).toEqual([]);
  expect(await find('vatrogasci')).toEqual([reworded.id]);
});

test('a bad stored article is left out, and harms no other', async () => {
  const [bad, good] = await store({ title: 'Požar u luci' }, { title: 'Požar na brdu' });
  await refs.articles.doc(bad.id).update({ category: 'Sport' });
  expect(await find('požar')).toEqual([good.id]);
});

test('the last word is a prefix only where it is no stored word', async () => {
  const [town] = await store({ title: 'Snijeg u Mostaru' });
  expect(await find('most')).toEqual([town.id]);
  expect(await searchNews({ query: 'most' }, NOW)).toMatchObject({ isPrefix: true });
  expect(await find('"most"')).toEqual([]);

  const [bridge] = await store({ title: 'Radovi na mostu', publishedAt: NOW - 40 * DAY });
  expect(await find('most')).toEqual([bridge.id]);
  expect(await find('most', { period: 'day' })).toEqual([]);
});

test('a slip is answered by the nearest query, whose later pages follow on', async () => {
  const drafts = await store(many(25, (index) => ({ title: `Izetbegović ${index}` })));
  const first = await searchNews({ query: 'šta kaže Izetbegvić' }, NOW);
  const second = await searchNews({ query: first.nearestQuery, after: first.next }, NOW);
  expect(first.nearestQuery).toBe('Izetbegović');
  expect(first.hits[0].highlights).toEqual([{ start: 0, end: 11 }]);
  expect([first, second].flatMap(foundIds)).toEqual(idsOf(drafts.sort(newestFirst)));
});

test('a match that filters or hidden sources leave out brings no nearest query', async () => {
  await store({ title: 'Sajam meda', sourceId: 'una' }, { title: 'Sajam lova', category: 'sport' });
  const answer = (query, filters) => searchNews({ query, filters }, NOW);
  const hiddenSourceIds = ['una'];
  expect(await answer('sajam meda', { category: 'sport' })).toMatchObject({ hits: [] });
  expect(await answer('sajam meda', { hiddenSourceIds })).toMatchObject({
    hits: [],
    isHidden: true,
  });
  expect(await answer('xqzw', { hiddenSourceIds })).toMatchObject({ hits: [], isHidden: false });
});

test('a source alone lists its articles', async () => {
  const [newer, , older] = await store(
    { sourceId: 'una' },
    {},
    { sourceId: 'una', publishedAt: NOW - 9 * DAY },
  );
  expect(await find(null, { sourceId: 'una' })).toEqual([newer.id, older.id]);
});

test("a hit has its whole event's shown sources, those of another day's reports too", async () => {
  const midnight = NOW - (NOW % DAY) - DAY;
  const [first] = await store(
    { story: 'flood', summary: 'Voda u podrumima.', publishedAt: midnight - MINUTE },
    ['una', 'vrbas'].map((sourceId) => ({
      story: 'flood',
      sourceId,
      publishedAt: midnight + MINUTE,
    })),
  );
  await updateWordIndex();
  const { hits } = await searchNews(
    { query: 'podrum', filters: { hiddenSourceIds: ['una'] } },
    NOW,
  );
  expect(hits).toMatchObject([
    { article: { id: first.id, eventSourceIds: ['miljacka', 'vrbas'] } },
  ]);
});

describe('a pinned search', () => {
  test('gets whole words only, and no topics', async () => {
    await store(reports('Vodopad u Jajcu zaledio poslije hladne noći', ['una', 'vrbas']));
    const pinned = (query) => searchNews({ query, exact: true }, NOW);
    expect(await pinned('vodopad')).toMatchObject({ topics: [], hits: [{}, {}] });
    expect([foundIds(await pinned('vodop')), foundIds(await pinned('vodpoad'))]).toEqual([[], []]);
  });

  test('learns of new matches with the others in one call', async () => {
    const now = Date.now();
    const fresh = aDraft({ title: 'Tuzlanski sajam', publishedAt: now - MINUTE });
    await storeDrafts([fresh, aDraft({ title: 'Magla u Tuzli', publishedAt: now - HOUR })], now);
    const request = { queries: ['Tuzla', 'tuz'], since: now - HOUR };
    const { id, sourceId, publishedAt } = fresh;
    expect(await nobody.call(newMatchesContract, request)).toEqual([
      [{ id, eventId: id, sourceId, publishedAt }],
      [],
    ]);
  });
});

describe('the word index', () => {
  const stored = refs.wordIndexes;
  let rare;

  async function searchCold(query) {
    partCache.clear();
    const { result, reads } = await countOperations(() =>
      searchNews({ query }, NOW, new ShardCache(200)),
    );
    return { ids: foundIds(result), reads };
  }

  beforeEach(async () => {
    [rare] = await store(
      { title: 'Vodopad zaledio', publishedAt: NOW - 12 * DAY },
      many(15, (day) => ({ publishedAt: NOW - day * DAY })),
    );
    await updateWordIndex();
  });

  test('spares a new instance every shard without a match', async () => {
    const manifestAndWeeks = 1 + 3;
    expect(await searchCold('xqzw')).toEqual({ ids: [], reads: manifestAndWeeks });
    expect(await searchCold('vodpoad')).toEqual({ ids: [rare.id], reads: manifestAndWeeks + 2 });
  });

  test('hides nothing while it is behind or damaged, and then only that is rewritten', async () => {
    const [late] = await store({ title: 'Vodopad se otopio', publishedAt: NOW - 5 * DAY });
    expect((await searchCold('vodopad')).ids).toEqual([late.id, rare.id]);
    expect((await countOperations(updateWordIndex)).writes).toHaveLength(1);

    for (const part of await stored.listDocuments()) await part.update({ gzip: Buffer.from('?') });
    await stored.doc('1_0').set({});
    expect((await searchCold('vodopad')).ids).toEqual([late.id, rare.id]);
    await runUpkeep(NOW);
    expect((await searchCold('xqzw')).reads).toBe(1 + 3);
    expect(await stored.listDocuments()).toHaveLength(3);
  });
});

describe('topics', () => {
  const BUDGET = 'Skupština usvojila budžet poslije duge rasprave';
  const BRIDGE = 'Novi most preko rijeke probio planirani budžet';

  test('come newest first, with highlights, and obey the filters', async () => {
    await store(
      reports(BRIDGE, ['vrbas', 'drina'], { category: 'economy' }),
      reports(BUDGET, ['miljacka', 'neretva', 'una'], { publishedAt: NOW - 2 * DAY }),
    );
    const { topics } = await searchNews({ query: 'budzetu' }, NOW);
    expect(topics).toMatchObject([
      { topic: { title: BRIDGE } },
      { topic: { title: BUDGET, articleCount: 3 }, highlights: [{ start: 19, end: 25 }] },
    ]);
    expect(await findTopics('budzet', { category: 'economy' })).toEqual([BRIDGE]);
    const withoutUna = await searchNews(
      { query: 'rasprava', filters: { hiddenSourceIds: ['una'] } },
      NOW,
    );
    expect(withoutUna.topics).toMatchObject([{ topic: { articleCount: 2 } }]);
    expect(await findTopics('budzet', { period: 'day' })).toEqual([BRIDGE]);
    expect(await findTopics('budzet', { hiddenSourceIds: ['vrbas', 'drina'] })).toEqual([BUDGET]);
  });

  test('are found by the name that an editor gave, until renamed or merged', async () => {
    const [first, second] = await store({}, {});
    await createTopic({ id: 'zima', title: 'Zimska služba' }, [first.id], NOW);
    await createTopic({ id: 'ceste', title: 'Stanje na cestama' }, [second.id], NOW);
    expect(await findTopics('zimsku sluzbu')).toEqual(['Zimska služba']);

    await renameTopic('zima', 'Veliki snijeg', NOW);
    expect(await findTopics('zimska')).toEqual([]);
    expect(await findTopics('снијег')).toEqual(['Veliki snijeg']);

    await mergeTopics('zima', 'ceste', NOW);
    expect(await findTopics('snijeg')).toEqual([]);
    expect(Object.keys((await openNews()).topicNames)).toEqual(['ceste']);
  });

  test('fit in 25 reads with a full page, even when new articles changed a shard', async () => {
    await store(
      reports(BUDGET, ['miljacka', 'neretva']),
      reports(BRIDGE, ['vrbas', 'drina']),
      reports('Klubovi traže veći budžet za omladinske škole', ['una', 'drina']),
    );
    await warmSearch();
    await store(many(30, (index) => ({ title: `Budžet ${index}`, publishedAt: NOW - MINUTE })));
    // As in an instance that did not write them.
    shardCache.clear();
    const { result, reads } = await countOperations(() => searchNews({ query: 'budzet' }, NOW));
    expect([result.topics.length, result.hits.length, reads]).toEqual([2, 20, 25]);
    expect((await openNews()).topicNames).toEqual({});
  });
});

test('a query stays within 25 reads however many shards changed, and its pages miss nothing', async () => {
  const overThirtyDays = () =>
    many(30, (age) => ({ title: `Izbori ${age}`, publishedAt: NOW - age * DAY }));
  const earlier = await store(overThirtyDays());
  const cache = new ShardCache(200);
  await warmSearch(cache);
  const later = await store(overThirtyDays());

  const found = [];
  for (let after; after !== null;) {
    const request = { query: 'izbori', after };
    const { result, reads } = await countOperations(() => searchNews(request, NOW, cache));
    expect(reads).toBeLessThanOrEqual(25);
    found.push(...foundIds(result));
    after = result.next;
  }
  expect(found).toEqual(idsOf([...earlier, ...later].sort(newestFirst)));
});

test('a scan of more shards than the cache holds leaves the newest on it', async () => {
  await store(many(12, (day) => ({ publishedAt: NOW - day * DAY })));
  const cache = new ShardCache(8);
  const scan = () => searchNews({ query: 'nepostojeće' }, NOW, cache);
  const warming = await countOperations(() => Promise.all([warmSearch(cache), warmSearch(cache)]));
  expect(warming.reads).toBe(1 + 1 + 8 + partCache.size);
  expect((await countOperations(scan)).reads).toBe(1 + 4);
  expect((await countOperations(scan)).reads).toBe(1 + 4);
});

test('the callable answers anyone, and checks the query and the filters', async () => {
  const [{ id }] = await store({ title: 'Избори у три општине' });
  const call = (request) => nobody.call(searchContract, request);
  const nothing = { topics: [], hits: [], next: null };

  expect(await call(null)).toEqual(nothing);
  expect(await call({ query: '?!' })).toEqual(nothing);
  expect(await call({ query: 'c\u030c'.repeat(100) })).toEqual(nothing);
  expect(await call({ query: '  izbo\n', filters: { category: null } })).toMatchObject({
    hits: [{ article: { id }, highlights: [{ start: 0, end: 6 }], excerpt: null }],
  });
  for (const [request, field] of [
    [{ query: ' i ' }, 'query'],
    [{ query: 'a'.repeat(101) }, 'query'],
    [{ filters: { category: 'sport' } }, 'query'],
    [{ query: 'izbori', filters: { category: 'weather' } }, 'category'],
    [{ query: 'izbori', filters: { period: 'year' } }, 'period'],
    [{ query: 'izbori', filters: { source: 'una' } }, 'source'],
    [{ query: 'izbori', after: { id: 'a/b', publishedAt: NOW } }, 'after'],
  ]) {
    await expect(call(request)).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
      message: expect.stringContaining(field),
    });
  }
});
