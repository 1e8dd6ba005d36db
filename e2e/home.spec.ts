import { HOUR, MINUTE } from '@vrelo/core';
import { editArticle } from '../backend/src/news/editArticles';
import { FAULTS, FIRESTORE } from './support/backend';
import { expect, test } from './support/fixtures';
import { headlinesInView, NO_NEWS, OFFLINE } from './support/lists';
import { publish, series, titlesOf } from './support/newsroom';

const topStories = (page) => page.getByTestId('top-stories').getByTestId('article-card');
const card = (page, title) => page.getByTestId('article-card').filter({ hasText: title }).first();

const latestTitles = async (page) => titlesOf(await headlinesInView(page));

// Tall enough for three rows of Latest under the carousel.
test.use({ viewport: { width: 390, height: 1100 } });

/** Visits once, so that the device holds a saved copy. */
async function visitEarlier(page) {
  await publish(series('Ranija vijest', 3));
  await page.goto('/');
  await expect.poll(() => latestTitles(page)).toHaveLength(3);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('latest');
}

test('acceptance check 1: every card names its source, newest first', async ({ page }) => {
  const now = Date.now();
  await publish([
    { title: 'Druga', sourceId: 'neretva', category: 'sport', publishedAt: now - 90 * MINUTE },
    { title: 'Treća', sourceId: 'una', category: 'world', publishedAt: now - 5 * HOUR },
    { title: 'Prva', sourceId: 'vrbas', category: 'bih', publishedAt: now - 5 * MINUTE },
  ]);
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Latest' })).toBeVisible();
  const cards = [
    /BiH.*Prva.*Vrbas info.*\d minutes ago/,
    /SPORT.*Druga.*Neretva.*1 hour ago/,
    /WORLD.*Treća.*Una press.*5 hours ago/,
  ];
  await expect.poll(() => latestTitles(page)).toEqual(['Prva', 'Druga', 'Treća']);
  for (const hasText of cards)
    await expect(page.getByTestId('article-card').filter({ hasText })).toHaveCount(2);
  await expect(topStories(page)).toHaveText(cards);
});

test('the banner shows breaking news for six hours, and opens it', async ({ page }) => {
  const [stale, fresh] = await publish([
    { title: 'Jutrošnji zastoj', publishedAt: Date.now() - 6 * HOUR },
    { title: 'Snijeg zatvorio prevoj', sourceId: 'una', publishedAt: Date.now() - 5 * HOUR },
  ]);
  const banner = page.getByRole('button', { name: /^BREAKING/ });
  await editArticle(stale.id, { isBreaking: true }, Date.now());
  await page.goto('/');
  await expect(topStories(page)).toHaveCount(2);
  await expect(banner).toBeHidden();

  await editArticle(fresh.id, { isBreaking: true }, Date.now());
  await page.reload();
  await expect(banner).toHaveText(/UNA PRESS.*Snijeg zatvorio prevoj/);

  await banner.click();
  await expect(page.getByRole('heading', { name: fresh.title })).toBeVisible();
});

test('Top stories holds the ten most important stories, each told once', async ({ page }) => {
  const shared = ['miljacka', 'neretva', 'vrbas'].map((sourceId) => ({
    sourceId,
    title: 'Parlament usvojio budžet nakon cjelonoćne rasprave',
    publishedAt: Date.now() - 3 * HOUR,
  }));
  const [chosen, yesterdays] = await publish([
    { title: 'Izbor urednika', publishedAt: Date.now() - 20 * HOUR },
    { title: 'Jučerašnja tema', publishedAt: Date.now() - 25 * HOUR },
    ...shared,
    ...series('Obična vijest', 12),
  ]);
  for (const { id } of [chosen, yesterdays]) await editArticle(id, { isTop: true }, Date.now());
  await page.goto('/');

  await expect(topStories(page)).toHaveText([
    /Izbor urednika/,
    /Parlament usvojio budžet/,
    ...series('Obična vijest', 8).map(({ title }) => new RegExp(`${title}\\D`)),
  ]);
  await expect(page.getByTestId('top-stories').getByText('+2')).toHaveCount(1);
});

test('a short headline leaves no gap in its top story', async ({ page }) => {
  const imageUrl = 'https://miljacka.example/slika.jpg';
  await page.route(imageUrl, FAULTS.lost);
  await publish([
    { title: 'Kiša', imageUrl },
    { title: 'Vijećnici do kasno u noć raspravljali o novom prostornom planu grada', imageUrl },
  ]);
  await page.goto('/');

  const title = await card(page, 'Kiša').getByTestId('article-title').boundingBox();
  const source = await card(page, 'Kiša').getByText('Miljacka').boundingBox();
  expect(source.y - (title.y + title.height)).toBeLessThan(16);
});

test('a row shows its summary on a tablet only', async ({ page }) => {
  const [{ title, summary }] = await publish([{ title: 'Kiša' }]);
  await page.goto('/');
  await expect.poll(() => latestTitles(page)).toEqual([title]);
  await expect(page.getByText(summary)).toBeHidden();

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(page.getByText(summary)).toBeVisible();
});

test('with no news at all, Home says so', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(NO_NEWS)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Latest' })).toBeHidden();
});

test('with no connection and no saved copy, Home says so and can retry', async ({ page }) => {
  await publish([{ title: 'Prva vijest' }]);
  await page.route(FIRESTORE, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText(NO_NEWS)).toBeVisible();
  await expect(page.getByText(OFFLINE)).toBeHidden();

  await page.unroute(FIRESTORE);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(card(page, 'Prva vijest')).toBeVisible();
});

for (const [fault, answer] of Object.entries(FAULTS)) {
  test(`a ${fault} backend leaves the saved copy, with a strip and a retry`, async ({ page }) => {
    await visitEarlier(page);
    await page.route(FIRESTORE, answer);
    await page.reload();
    await expect.poll(() => latestTitles(page)).toHaveLength(3);
    await expect(page.getByText(OFFLINE)).toBeVisible();

    await publish([{ title: 'Svježa vijest' }]);
    await page.route(FIRESTORE, (route) => route.continue());
    await page.getByRole('button', { name: 'Retry' }).first().click();

    await expect(card(page, 'Svježa vijest')).toBeVisible();
    await expect(page.getByText(OFFLINE)).toBeHidden();
  });
}

test('coming back online recovers by itself', async ({ page, context }) => {
  await visitEarlier(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await publish([{ title: 'Svježa vijest' }]);

  await context.setOffline(false);

  await expect(page.getByText(OFFLINE)).toBeHidden();
  await page.getByRole('button', { name: '1 new story' }).click();
  await expect(card(page, 'Svježa vijest')).toBeVisible();
});

test('Home follows the device: Bosnian for Serbian, and the dark theme', async ({ newDevice }) => {
  await publish([{ title: 'Отворен нови мост' }]);
  const page = await newDevice({ locale: 'sr-Cyrl-BA', colorScheme: 'dark' });
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Glavne vijesti' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'bs');
  const headline = page.getByTestId('article-title').first();
  await expect(headline).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(headline).toHaveCSS('font-family', /sans-serif/);
  await expect(headline).toHaveCSS('font-weight', '700');
});

test('at 200% text on a small phone, a long headline is whole', async ({ page }) => {
  await publish([{ title: 'OVO NIKO NIJE OČEKIVAO: '.repeat(8).trim() }]);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });

  const headline = page.getByTestId('article-title').first();
  await expect(headline).toHaveCSS('font-size', '30px');
  await expect(headline).toHaveCSS('-webkit-line-clamp', 'none');
  expect(await page.evaluate(() => document.body.scrollWidth)).toBe(320);
});
