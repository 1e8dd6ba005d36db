import { expect, test } from './support/fixtures';
import {
  choose,
  END,
  headline,
  PAGE_QUERIES,
  readDownTo,
  recordPageRequests,
  scrollBy,
  shownList,
  storePreferences,
} from './support/lists';
import { publish, series, sport, titlesOf } from './support/newsroom';

test('every story comes once and in order, from few mounted rows, up to a marked end', async ({
  page,
}) => {
  const articles = await publish(sport(50, { publishedAt: Date.now() }));
  const requests = recordPageRequests(page);
  await page.goto('/category/sport');
  await expect(shownList(page).getByTestId('article-card').first()).toBeVisible();

  const byId = articles.sort((a, b) => (a.id < b.id ? 1 : -1));
  expect(await readDownTo(page, END)).toEqual(titlesOf(byId));
  expect(await shownList(page).getByTestId('article-card').count()).toBeLessThan(30);
  expect(requests.filter((name) => /sport/.test(name))).toEqual(['sport', 'sport+', 'sport+']);
});

test('the next page and the neighbouring categories load before the reader gets there', async ({
  page,
}) => {
  await publish([...sport(30), ...series('Samit', 2, { category: 'world' })]);
  const requests = recordPageRequests(page);
  await page.goto('/category/sport');
  await expect(page.getByTestId('page-world')).toContainText('Samit 1');
  expect(requests.toSorted()).toEqual(['entertainment', 'sport', 'world']);

  await scrollBy(page, 500);
  await expect.poll(() => requests).toContain('sport+');
  await expect(headline(page, 'Utakmica 18')).not.toBeInViewport();

  await choose(page, 'World');
  await expect(headline(page, 'Samit 1')).toBeInViewport();
  expect(requests.filter((name) => name === 'world')).toHaveLength(1);
});

test('data saver on cellular loads nothing ahead, and a swipe uncovers skeletons', async ({
  page,
}) => {
  await publish(sport(30));
  await storePreferences(page, { dataSaver: true });
  await page.addInitScript(() => {
    Object.defineProperty(navigator.connection, 'type', { value: 'cellular' });
  });
  await page.clock.install();
  const requests = recordPageRequests(page);
  await page.goto('/category/sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();

  await page.clock.fastForward('00:05');
  await scrollBy(page, 500);
  expect(requests).toEqual(['sport']);
  await expect(page.getByTestId('story-list')).toHaveCount(1);
  for (const neighbour of ['page-world', 'page-entertainment']) {
    await expect(page.getByTestId(neighbour).getByTestId('article-skeleton').first()).toBeVisible();
  }

  expect(await readDownTo(page, END)).toContain('Utakmica 30');
  expect(requests).toEqual(['sport', 'sport+']);
});

for (const path of ['/category/sport', '/']) {
  test(`a failed page keeps the rows and offers a retry, at ${path}`, async ({ page }) => {
    await publish(sport(25));
    await page.goto(path);
    await expect(headline(page, 'Utakmica 1')).toHaveCount(path === '/' ? 2 : 1);
    await page.route(PAGE_QUERIES, (route) => route.abort());

    expect(await readDownTo(page, "Couldn't load more")).toEqual(titlesOf(sport(20)));

    await page.unroute(PAGE_QUERIES);
    await shownList(page).getByRole('button', { name: 'Retry' }).click();
    expect(await readDownTo(page, END)).toContain('Utakmica 25');
  });
}

test('hidden sources are left out, and after five refills the reader is asked', async ({
  page,
}) => {
  const isShown = (index) => index < 2 || index === 149;
  await publish(
    sport(150).map((fields, index) => ({ ...fields, sourceId: isShown(index) ? 'una' : 'vrbas' })),
  );
  await storePreferences(page, { hiddenSourceIds: ['vrbas'] });
  await page.goto('/category/sport');

  expect(await readDownTo(page, 'Load more')).toEqual(['Utakmica 1', 'Utakmica 2']);

  await page.getByRole('button', { name: 'Load more' }).click();
  await expect(headline(page, 'Utakmica 150')).toBeVisible();
  await expect(shownList(page).getByText(END)).toBeVisible();
});

test('the Tab key follows recycled rows in their order on screen', async ({ page }) => {
  await publish(sport(30));
  await page.goto('/category/sport');
  await page.getByRole('button', { name: /Utakmica 1 / }).focus();

  for (const title of titlesOf(sport(25))) {
    await expect(page.locator(':focus').getByTestId('article-title')).toHaveText(title);
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toHaveAccessibleName('Save');
    await page.keyboard.press('Tab');
    await scrollBy(page, 0);
  }
});
