import { HOUR, MINUTE } from '@vrelo/core';
import { cutOffBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  choose,
  headline,
  headlinesInView,
  OFFLINE,
  passAMinute,
  scrollBy,
  shownList,
  storePreferences,
} from './support/lists';
import { publish, sport } from './support/newsroom';
import { button } from './support/screen';

const TOURNAMENT = 'Košarkašice otvaraju pripreme turnirom u Širokom Brijegu';
const RECORD = 'Mlada plivačica oborila državni rekord na sto metara leptir';

/** A minute apart, the first source first. */
const reportsOf = (title, sourceIds) =>
  sourceIds.map((sourceId, index) => ({
    ...{ title, summary: title, sourceId, category: 'sport' },
    publishedAt: Date.now() - HOUR + index * MINUTE,
  }));

const cards = (page) => shownList(page).getByTestId('article-card');
const badge = (page) => shownList(page).getByRole('button', { name: /^\+\d/ });

// Playwright scrolls to a card that is still fading in, which turns the pager.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('an event is one card, whose other reports open offline and count as reading it', async ({
  page,
}) => {
  await publish(reportsOf(TOURNAMENT, ['miljacka', 'neretva', 'una', 'vrbas']));
  await storePreferences(page, { hiddenSourceIds: ['vrbas'] });
  await page.goto('/category/sport');
  await expect(shownList(page)).toContainText("You've reached the end");
  await expect(cards(page)).toHaveText([/^Košarkašice.*Una press/]);

  await cutOffBackend(page);
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText(OFFLINE);
  await scrollBy(page, 0);
  await expect(badge(page)).toHaveAccessibleName(/^\+2/);
  await badge(page).click();
  await expect(page.getByTestId('report')).toHaveText([/Una press/, /Neretva/, /Miljacka/]);
  await page.getByTestId('report').nth(1).click();
  await expect(page.getByText('Read full story at Neretva')).toBeVisible();

  await page.goto('/category/sport');
  await expect(cards(page)).toHaveAccessibleName(/Already read/);
});

test('another report raises the badge in place, with no button and no dot', async ({ page }) => {
  const [first, second] = reportsOf(TOURNAMENT, ['miljacka', 'neretva']);
  await publish([first, ...sport(2), { category: 'sport', publishedAt: Date.now() - 61 * MINUTE }]);
  await page.clock.install();
  await page.goto('/category/sport');
  await expect(cards(page)).toHaveCount(4);
  const place = await headlinesInView(page);
  await choose(page, 'World');

  await publish([{ ...second, publishedAt: Date.now() }, { category: 'crime' }]);
  await passAMinute(page);
  await expect(page.getByRole('tab', { name: /new stories/ })).toHaveText([/Crime/]);
  await choose(page, 'Sport');
  await expect(badge(page)).toHaveAccessibleName(/^\+1/);
  await expect(button(page, '1 new story')).toBeHidden();
  expect(await headlinesInView(page)).toEqual(place);
});

test('a category opens with its most reported stories, offline too, where some stand out', async ({
  page,
}) => {
  await publish([
    ...reportsOf(RECORD, ['una', 'vrbas']),
    ...reportsOf(TOURNAMENT, ['miljacka', 'neretva', 'una']),
    { title: 'Samit', category: 'world' },
  ]);
  const stories = shownList(page).getByTestId('most-reported').getByRole('button');
  await page.goto('/category/world');
  await expect(headline(page, 'Samit')).toBeVisible();
  await expect(stories).toHaveCount(0);

  await cutOffBackend(page);
  await page.goto('/category/sport');
  await expect(stories).toHaveText([/Košarkašice.* 2 /, /plivačica.* 1 /]);
  await stories.last().click();
  await expect(page.getByRole('heading', { name: RECORD })).toBeVisible();
});
