import { CATEGORIES, MINUTE } from '@vrelo/core';
import { editArticle } from '../backend/src/news/editArticles';
import { createTopic } from '../backend/src/news/editTopics';
import { cutOffBackend, FAULTS, reachBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  chips,
  headline,
  headlinesInView,
  NO_NEWS,
  OFFLINE,
  PAGE_QUERIES,
  passAMinute,
  scrollBy,
  scrollDownTo,
  shownList,
} from './support/lists';
import { addSources, idsOf, publish, series, sport } from './support/newsroom';
import { button, openTab, shown } from './support/screen';

const strip = (page) => shown(page, OFFLINE);

async function open(page, path) {
  await page.clock.install();
  await page.goto(path);
  await expect(headline(page, 'Utakmica 1').last()).toBeVisible();
}

const expectSaved = (page, title) =>
  expect.poll(() => page.evaluate(() => `${localStorage['vrelo/lists/latest']}`)).toContain(title);

test('the new-stories button leaves a breaking banner free to read and tap', async ({ page }) => {
  await publish(sport(10));
  await open(page, '/');
  const [breaking] = await publish([{ title: 'Snijeg zatvorio prevoj' }, { title: 'Gol' }]);
  await editArticle(breaking.id, { isBreaking: true }, Date.now());
  await passAMinute(page);

  const banner = page.getByRole('button', { name: /^BREAKING/ });
  const { y, height } = await banner.boundingBox();
  const newStories = button(page, '2 new stories');
  await expect.poll(async () => (await newStories.boundingBox()).y).toBeGreaterThan(y + height);
  await expect(newStories).toBeInViewport({ ratio: 1 });
  await banner.click();
  await expect(page.getByRole('heading', { name: breaking.title })).toBeVisible();
});

test("the strip's Retry keeps the place of a reader 60 cards down", async ({ page }) => {
  await publish(sport(70));
  await open(page, '/category/sport');
  await scrollDownTo(page, 'Utakmica 60');
  const place = await headlinesInView(page);
  await cutOffBackend(page);
  await passAMinute(page);
  await expect(strip(page)).toBeVisible();

  await reachBackend(page);
  await button(page, 'Retry').first().click();
  await expect(strip(page)).toBeHidden();
  await scrollBy(page, 0);
  expect(await headlinesInView(page)).toEqual(place);
});

test('a tap for new stories moves nothing offline, or for one who reads on', async ({ page }) => {
  await publish(sport(40));
  await open(page, '/category/sport');
  await scrollBy(page, 600);
  await publish([{ title: 'Gol', category: 'sport' }]);
  await passAMinute(page);
  const newStory = button(page, '1 new story');
  await expect(newStory).toBeVisible();
  let place = await headlinesInView(page);

  await cutOffBackend(page);
  await newStory.click();
  await expect(strip(page)).toBeVisible();
  await scrollBy(page, 0);
  expect(await headlinesInView(page)).toEqual(place);

  await reachBackend(page);
  const slow = [];
  await page.route(PAGE_QUERIES, (route) => void slow.push(route), { times: 1 });
  await newStory.click();
  await expect.poll(() => slow).toHaveLength(1);
  await scrollBy(page, 200);
  place = await headlinesInView(page);
  await page.clock.fastForward('00:06');
  await slow[0].continue();
  await expect(strip(page)).toBeHidden();
  await scrollBy(page, 0);
  expect(await headlinesInView(page)).toEqual(place);

  await newStory.click();
  await expect(headline(page, 'Gol')).toBeInViewport();
});

test('a tap for a story that arrived 40 minutes late goes to it', async ({ page }) => {
  await publish(
    sport(19).map((it, index) => ({ ...it, publishedAt: Date.now() - index * 138_000 })),
  );
  await open(page, '/category/sport');
  await publish([
    { title: 'Zakašnjela', category: 'sport', publishedAt: Date.now() - 40 * MINUTE },
  ]);
  await passAMinute(page);
  await button(page, '1 new story').click();
  await expect(headline(page, 'Zakašnjela')).toBeInViewport();
});

test('a saved copy marks where it lacks the news between two visits', async ({ page }) => {
  await publish(sport(1, { publishedAt: Date.now() - 55 * MINUTE }));
  await page.goto('/');
  await expectSaved(page, 'Utakmica 1');
  await publish(series('Nova', 50));
  await page.reload();
  await expectSaved(page, 'Nova 20');

  await cutOffBackend(page);
  await page.reload();
  await expect(strip(page)).toBeVisible();
  await scrollDownTo(page, 'Utakmica 1');
  await expect(page.getByText('Some news from this time was not downloaded')).toBeInViewport();
});

test('pictures that a dead connection left blank load after Retry', async ({ page }) => {
  const imageUrl = 'https://miljacka.example/slika.svg';
  const body = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const serve = (route) => route.fulfill({ contentType: 'image/svg+xml', body });
  await publish(sport(1, { imageUrl }));
  await page.route(imageUrl, serve);
  await open(page, '/category/sport');
  const picture = shownList(page).locator(`img[src="${imageUrl}"]`);
  await expect(picture).toHaveJSProperty('naturalWidth', 9);

  const waiting = [];
  await cutOffBackend(page);
  await page.route(imageUrl, (route) => void waiting.push(route));
  await page.reload({ waitUntil: 'domcontentloaded' });
  await expect(strip(page)).toBeVisible();
  await expect.poll(() => waiting).not.toEqual([]);
  await page.route(imageUrl, FAULTS.lost);
  await Promise.all(waiting.map(FAULTS.lost));
  await expect(picture).toBeHidden();

  await reachBackend(page);
  await page.route(imageUrl, serve);
  await button(page, 'Retry').first().click();
  await expect(picture).toHaveJSProperty('naturalWidth', 9);
});

test('offline, every category shows what Home alone has stored', async ({ page }) => {
  await publish(CATEGORIES.map((category) => ({ title: `Vijest ${category}`, category })));
  await page.goto('/');
  await expectSaved(page, 'Vijest other');

  await cutOffBackend(page);
  await page.reload();
  await openTab(page, 'Categories');
  for (const [place, category] of CATEGORIES.entries()) {
    await chips(page).nth(place).click();
    await expect(shownList(page).getByTestId('article-title')).toHaveText([`Vijest ${category}`]);
    await expect(strip(page)).toBeVisible();
  }
});

test('refreshing an empty category offline brings the strip', async ({ page }) => {
  await addSources();
  await page.goto('/category/sport');
  await expect(shown(page, 'No articles in this category yet.')).toBeVisible();
  await cutOffBackend(page);
  await button(shownList(page), 'Refresh').click();
  await expect(strip(page)).toBeVisible();
});

test('a topic whose articles cannot be read has the strip, and is not called empty', async ({
  page,
}) => {
  const old = await publish(sport(5, { publishedAt: Date.now() - 3000 * MINUTE }));
  await publish(series('Nova', 70));
  await createTopic({ id: 'liga', title: 'Prvenstvo' }, idsOf(old), Date.now());
  await page.route(PAGE_QUERIES, FAULTS.lost);
  await page.goto('/topic/liga');
  await expect(strip(page)).toBeVisible();
  await expect(shown(page, 'These articles need a connection.')).toBeVisible();
  await expect(shown(page, NO_NEWS)).toBeHidden();
});
