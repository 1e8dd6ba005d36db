import { DAY, HOUR, PATHS, readOverviewContract } from '@vrelo/core';
import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { anEditor } from '../../test/callers';
import { aDraft } from '../../test/drafts';
import { anItem, mockPortals } from '../../test/mockPortals';
import { storeDrafts } from '../news/storeDrafts';
import { db } from '../db/firestore';
import { ingestFeeds } from '../ingest/ingestFeeds';
import { setSourceEnabled } from '../sources/storedSources';
import { runUpkeep } from '../upkeep/runUpkeep';
import { overviewAt } from './overview';

const portals = mockPortals();

test('an empty project has an overview of zeros', async () => {
  const editor = await anEditor();
  const overview = readOverviewContract.response.parse(
    await editor.call(readOverviewContract, null),
  );
  expect(overview).toMatchObject({
    lastIngestion: null,
    sources: [],
    activeTopicCount: 0,
    pushesToday: { count: 0, recipients: 0 },
    digests: { subscribers: 0, sent: 0 },
  });
  expect(sum(Object.values(overview.articlesToday))).toBe(0);
});

test.each([
  ['in winter', '2027-01-06T23:00:00Z'],
  ['in summer', '2027-07-06T22:00:00Z'],
  ['on the day that the clocks go forward', '2027-03-27T23:00:00Z'],
])("today begins at Sarajevo's midnight %s", async (_when, time) => {
  const midnight = Date.parse(time);
  const now = midnight + 22 * HOUR;
  const events = [
    [midnight - 1, 'crime', 100],
    [midnight, 'sport', 7],
    [midnight + 12 * HOUR, 'sport', 5],
    [now, 'world', 1],
  ];
  await storeDrafts(
    events.map(([publishedAt, category]) => aDraft({ publishedAt, category })),
    now,
  );
  for (const [sentAt, , recipients] of events)
    await db.collection(PATHS.pushes).add({ sentAt, recipients });

  expect(await overviewAt(now)).toMatchObject({
    articlesToday: { crime: 0, sport: 2, world: 1, bih: 0 },
    pushesToday: { count: 3, recipients: 13 },
  });
});

test('the overview has the last run, every source and the active topics', async () => {
  for (const id of ['down', 'off', 'una', 'vrbas']) await portals.addSource(id);
  await setSourceEnabled('off', false, NOW);
  for (const id of ['una', 'vrbas']) {
    portals.list(id, [
      anItem({ story: 'snow' }),
      anItem({ story: 'derby', publishedAt: NOW - 8 * DAY }),
    ]);
  }
  await ingestFeeds(NOW);
  await runUpkeep(NOW);

  const { lastIngestion, sources, activeTopicCount } = await overviewAt(NOW);
  expect(lastIngestion).toMatchObject({ startedAt: NOW, addedCount: 4 });
  expect(lastIngestion.feeds.filter(({ failure }) => failure)).toMatchObject([
    { sourceId: 'down' },
  ]);
  expect(sources.map(({ enabled }) => enabled)).toEqual([true, false, true, true]);
  expect(activeTopicCount).toBe(1);
});
