import { DAY, HOUR } from '@vrelo/core';
import { sendDueDigests } from '../../backend/src/digest/sendDueDigests';
import { addReaders, manySubscribers } from '../../backend/src/digest/test/readers';
import { currentStack } from '../../dev/stack/environment';
import { runJob } from '../../dev/stack/jobs';
import { zoneAt } from '../../dev/test/zoneAt';
import { expectAccessible } from '../support/axe';
import { openConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { publish, series } from '../support/newsroom';

const figure = (page, name) => page.getByRole('link', { name });

test("the overview counts today's articles, and names the feeds that fail", async ({ page }) => {
  const chartLoads = [];
  page.on(
    'request',
    (request) => request.url().includes('CategoryBars') && chartLoads.push(request),
  );
  await openConsole(page, '/overview');
  await expect(figure(page, 'Last ingestion None yet')).toBeVisible();
  await expect(page.getByText('No articles today yet.')).toBeVisible();
  await expectAccessible(page);
  expect(chartLoads).toHaveLength(0);

  await publish([
    { category: 'sport' },
    { category: 'sport' },
    { category: 'world' },
    { category: 'crime', publishedAt: Date.now() - 2 * DAY },
  ]);
  // Nothing serves these sources' feeds.
  await runJob(currentStack(), 'ingest');
  await page.reload();

  await expect(figure(page, 'Articles today 3')).toBeVisible();
  await expect(figure(page, 'Last ingestion just now 0 new articles')).toBeVisible();
  await expect(figure(page, 'Working feeds 0 of 4 4 enabled sources')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Una press' })).toContainText(
    '/una/feed',
  );
  await expect(page.getByRole('list', { name: "Today's articles by category" })).toContainText(
    /World: 1 articleSport: 2 articles.*Crime: 0 articles/,
  );
  await expect(page.locator('svg text', { hasText: 'Sport' })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Daily digest' })).toContainText('Subscribers0');
  await expectAccessible(page);

  await page.clock.setFixedTime(Date.now() + HOUR / 2);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Ingestion has stopped');
});

test('the digest card counts the subscribers and the e-mails that went out', async ({ page }) => {
  await publish(series('Vijest', 3, { publishedAt: Date.now() - 2 * HOUR }));
  await addReaders([
    ...manySubscribers('budni', 2, { timezone: zoneAt(7) }),
    ...manySubscribers('usnuli', 3, { timezone: zoneAt(2) }),
  ]);
  await sendDueDigests(Date.now());
  await openConsole(page, '/overview');
  await expect(page.getByRole('list', { name: 'Daily digest' }).getByRole('listitem')).toHaveText([
    'Subscribers5',
    'Sent2',
    'Waiting0',
    'Failed0',
  ]);
});
