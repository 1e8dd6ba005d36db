import { DAY, HOUR, MINUTE, relatedContract } from '@vrelo/core';
import { beforeEach, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { nobody } from '../../test/callers';
import { addSources, aDraft, SOURCE_IDS } from '../../test/drafts';
import { storeDrafts } from '../news/storeDrafts';
import { writeNews } from '../news/writeNews';
import { createTopic } from '../news/editTopics';

async function relatedIds(articleId, hiddenSourceIds) {
  const { articles } = await nobody.call(relatedContract, { articleId, hiddenSourceIds });
  return articles.map(({ id }) => id);
}

const report = (title, sourceId, age) =>
  aDraft({ title, summary: '', sourceId, publishedAt: NOW - age });

beforeEach(() => addSources());

test('gives the topic first, then each similar story once, and nothing unrelated', async () => {
  const CLOSED = 'Odron zatvorio tunel Crnaja kod Jablanice';
  const WARNED = 'Geolozi upozoravaju na odron iznad tunela Crnaja';
  const drafts = [
    report(CLOSED, 'miljacka', 0),
    report(CLOSED, 'neretva', HOUR),
    report(WARNED, 'una', DAY),
    report(WARNED, 'vrbas', DAY + HOUR),
    report(WARNED, 'drina', 20 * DAY),
    report('Pčelari iz Jablanice zadovoljni ovogodišnjim prinosom kestenovog meda', 'drina', 0),
    report('Košarkaši otputovali na pripreme', 'drina', 0),
  ];
  await storeDrafts(drafts, NOW);
  const [own, sameTopic, similar, itsCopy, , , unrelated] = drafts.map(({ id }) => id);
  await createTopic({ id: 'upozorenje', title: 'Upozorenje' }, [similar, itsCopy], NOW);

  expect(await relatedIds(own)).toEqual([sameTopic, similar]);
  expect(await relatedIds(unrelated)).toEqual([]);
  expect(await relatedIds('expired')).toEqual([]);

  await writeNews(NOW, ({ sources }) => sources.update('una', { enabled: false }));
  expect(await relatedIds(own, ['neretva'])).toEqual([itsCopy]);
});

test('gives the five newest of a large topic, however many are hidden', async () => {
  const drafts = Array.from({ length: 30 }, (_, index) =>
    aDraft({ sourceId: SOURCE_IDS[index < 24 ? 0 : 1], publishedAt: NOW - index * MINUTE }),
  );
  await storeDrafts(drafts, NOW);
  const ids = drafts.map(({ id }) => id);
  await createTopic({ id: 'velika', title: 'Velika tema' }, ids, NOW);

  expect(await relatedIds(ids[1])).toEqual([ids[0], ...ids.slice(2, 6)]);
  expect(await relatedIds(ids[29], [SOURCE_IDS[0]])).toEqual(ids.slice(24, 29));
});

test("puts the topic's other developments, however old, before rewordings", async () => {
  const event = (story, age) =>
    SOURCE_IDS.slice(0, 3).map((sourceId, index) =>
      aDraft({ story, sourceId, publishedAt: NOW - age - index * MINUTE }),
    );
  const [verdict, trial, arrest] = [
    event('verdict', 0),
    event('trial', DAY),
    event('arrest', 9 * DAY),
  ];
  const drafts = [...verdict, ...trial, ...arrest];
  await storeDrafts(drafts, NOW);
  await createTopic(
    { id: 'slucaj', title: 'Slučaj' },
    drafts.map(({ id }) => id),
    NOW,
  );

  const expected = [trial[0], arrest[0], verdict[1], verdict[2], trial[1]];
  expect(await relatedIds(verdict[0].id)).toEqual(expected.map(({ id }) => id));
});

test('takes a near copy for a rewording, although it is an event of its own', async () => {
  const CLOSED = 'Odron zatvorio tunel Crnaja kod Jablanice';
  const drafts = [
    report(CLOSED, 'miljacka', 0),
    report(CLOSED, 'neretva', 8 * DAY),
    report('Geolozi traže zaštitne mreže', 'una', 9 * DAY),
  ];
  await storeDrafts(drafts, NOW);
  const [own, copy, development] = drafts.map(({ id }) => id);
  await createTopic({ id: 'odron', title: 'Odron' }, [own, copy, development], NOW);
  expect(await relatedIds(own)).toEqual([development, copy]);
});
