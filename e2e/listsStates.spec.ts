import { DAY, MINUTE } from '@vrelo/core';
import { removeArticle } from '../backend/src/news/editArticles';
import { FIRESTORE } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  choose,
  headline,
  headlinesInView,
  holdPage,
  OFFLINE,
  passAMinute,
  scrollBy,
  scrollOffset,
  shownList,
  storePreferences,
} from './support/lists';
import { addSources, publish, sport } from './support/newsroom';

const EMPTY = 'No articles in this category yet.';

async function openSport(page) {
  await page.clock.install();
  await page.goto('/category/sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
}

test('skeletons show until the server really answers with nothing', async ({ page }) => {
  await addSources();
  const release = await holdPage(page, 'sport');
  await page.goto('/category/sport');
  await expect(shownList(page).getByTestId('article-skeleton').first()).toBeInViewport();
  await expect(shownList(page)).not.toContainText(EMPTY);

  release();
  await expect(shownList(page)).toContainText(EMPTY);
});

test('a list that hidden sources have emptied says so', async ({ page }) => {
  await publish(sport(3, { sourceId: 'vrbas' }));
  await storePreferences(page, { hiddenSourceIds: ['vrbas'] });
  await page.goto('/category/sport');

  await expect(shownList(page)).toContainText('from sources that you have hidden');
});

test('offline, a category shows its saved page, and one without is not called empty', async ({
  page,
}) => {
  await publish(sport(3));
  await openSport(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Utakmica 3');
  await page.clock.fastForward('00:10');

  await page.route(FIRESTORE, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText(OFFLINE);
  await headline(page, 'Utakmica 1').click({ trial: true });
  await choose(page, 'Other');
  await expect(shownList(page)).toContainText('No news yet. Check your connection.');

  await choose(page, 'Sport');
  await page.unroute(FIRESTORE);
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('new stories, late ones too, wait behind a button', async ({ page }) => {
  await publish(sport(20));
  await storePreferences(page, { language: 'bs' });
  await openSport(page);
  await scrollBy(page, 1000);
  const place = await headlinesInView(page);

  await publish([
    { title: 'Gol', category: 'sport' },
    { title: 'Penal', category: 'sport', publishedAt: Date.now() - 1000 },
    { title: 'Zakašnjela', category: 'sport', publishedAt: Date.now() - 1.9 * MINUTE },
  ]);
  await passAMinute(page);
  const button = page.getByRole('button', { name: '3 nove vijesti' });
  await expect(button).toBeVisible();
  expect(await headlinesInView(page)).toEqual(place);

  await button.click();
  await expect(button).toBeHidden();
  await expect
    .poll(async () => (await headlinesInView(page)).map(({ title }) => title).slice(0, 4))
    .toEqual(['Gol', 'Penal', 'Utakmica 1', 'Zakašnjela']);
  await expect.poll(() => scrollOffset(page)).toBe(0);
});

for (const [where, distance] of Object.entries({ middle: 600, end: 6000 })) {
  test(`neither a removal further up nor the offline strip moves a list's ${where}`, async ({
    page,
    context,
  }) => {
    const [first] = await publish(sport(20));
    await openSport(page);
    await scrollBy(page, distance);
    const place = await headlinesInView(page);

    await removeArticle(first.id, Date.now());
    await publish([{ category: 'sport' }]);
    await passAMinute(page);
    await expect(page.getByRole('button', { name: '1 new story' })).toBeVisible();
    expect(await headlinesInView(page)).toEqual(place);

    await context.setOffline(true);
    await passAMinute(page);
    await expect(page.getByRole('alert')).toHaveText(OFFLINE);
    await scrollBy(page, 0);
    expect(await headlinesInView(page)).toEqual(place);

    await context.setOffline(false);
    await expect(page.getByRole('alert')).toBeHidden();
    await scrollBy(page, 0);
    expect(await headlinesInView(page)).toEqual(place);
  });
}

test('the web, which cannot pull, refreshes by a button', async ({ page }) => {
  await publish(sport(8));
  await openSport(page);
  await publish([{ title: 'Gol u nadoknadi', category: 'sport' }]);

  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(headline(page, 'Gol u nadoknadi')).toBeInViewport();
  expect(await scrollOffset(page)).toBe(0);
});

test('days are divided, times keep ticking, and a read story is dimmed', async ({ page }) => {
  await publish([...sport(1), { category: 'sport', publishedAt: Date.now() - DAY }]);
  await openSport(page);
  const card = page.getByRole('button', { name: /Utakmica 1 / });
  const colour = () =>
    headline(page, 'Utakmica 1').evaluate((node) => getComputedStyle(node).color);
  const unread = await colour();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();

  await page.clock.fastForward(10 * MINUTE);
  await expect(card).toContainText(/1[12] minutes ago/);

  await card.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card).toHaveAccessibleName(/Already read/);
  expect(await colour()).not.toBe(unread);
});

test("a recycled row never shows another row's picture", async ({ page }) => {
  const pictureOf = (title) => `https://miljacka.example/pictures/${title.split(' ')[1]}.svg`;
  await publish(sport(20).map((fields) => ({ ...fields, imageUrl: pictureOf(fields.title) })));
  // Only the first pictures ever arrive, so a row that kept its old one would go on showing it.
  await page.route(/pictures/, async (route) => {
    if (!/\/[1-6]\.svg/.test(route.request().url())) return;
    const body = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    await route.fulfill({ contentType: 'image/svg+xml', body });
  });
  await page.goto('/category/sport', { waitUntil: 'domcontentloaded' });
  await expect(shownList(page).locator(`img[src="${pictureOf('Utakmica 1')}"]`)).toBeVisible();

  for (let screens = 0; screens < 4; screens++) await scrollBy(page, 500);
  const shown = await shownList(page)
    .locator('img[src*=pictures]')
    .evaluateAll((pictures) =>
      pictures.map((picture) => ({
        url: picture.src,
        title: picture
          .closest('[data-testid=article-card]')
          .querySelector('[data-testid=article-title]').textContent,
      })),
    );
  expect(shown.map(({ title }) => title)).toContain('Utakmica 14');
  expect(shown.filter(({ url, title }) => url !== pictureOf(title))).toEqual([]);
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`only the first cards may fade in, with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await publish(sport(20));
    await page.emulateMedia({ reducedMotion });
    await page.addInitScript(() => {
      window.entered = [];
      addEventListener('animationstart', ({ target }) => {
        const title = target.querySelector('[data-testid=article-title]');
        if (title) window.entered.push(title.textContent);
      });
    });
    await openSport(page);
    for (const distance of [0, 0, 0]) await scrollBy(page, distance);
    const entered = await page.evaluate(() => window.entered.splice(0));
    expect(entered.includes('Utakmica 1')).toBe(reducedMotion !== 'reduce');

    for (const distance of [700, 700, 700, -2100]) await scrollBy(page, distance);
    expect(await page.evaluate(() => window.entered)).toEqual([]);
  });
}
