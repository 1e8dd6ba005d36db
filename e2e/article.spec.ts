import { removeArticle } from '../backend/src/news/editArticles';
import { setSourceEnabled } from '../backend/src/sources/storedSources';
import { expect, test } from './support/fixtures';
import { headline, headlinesInView, scrollBy, storePreferences } from './support/lists';
import { publish, series } from './support/newsroom';

const STORY = {
  title: 'Planinari obilježili novu stazu',
  summary: 'Staza je duga <b>devet</b> kilometara.',
  category: 'sport',
  sourceId: 'neretva',
};

test('a card opens Article, which shares and opens the original page', async ({
  page,
  context,
}) => {
  const [{ id, url }] = await publish([STORY]);
  await context.route(url, (route) => route.fulfill({ body: 'Cijela vijest' }));
  await page.goto('/');
  await page.getByTestId('article-card').first().click();

  await expect(page).toHaveURL(`/article/${id}`);
  await expect(page).toHaveTitle(`${STORY.title} · Vrelo`);
  await expect(page.getByRole('heading', { name: STORY.title })).toBeVisible();
  await expect(page.getByTestId('source-badge')).toHaveText(/Neretva.* · \d\d:\d\d/);
  await expect(page.getByText(STORY.summary)).toBeVisible();

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => delete Navigator.prototype.share);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('alert')).toHaveText('Link copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  const opening = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Read full story at Neretva' }).click();
  await expect(await opening).toHaveURL(url);
});

test('Back from a linked article leads to Home, where it is marked read', async ({ page }) => {
  const [{ id }] = await publish([STORY]);
  await page.goto(`/article/${id}`);
  await expect(page.getByRole('heading', { name: STORY.title })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('article-card').first()).toHaveAccessibleName(/Already read$/);
});

test('Home keeps its place under Article, out of reach of the keyboard', async ({ page }) => {
  await publish(series('Vijest', 20));
  await page.goto('/');
  await expect.poll(() => headlinesInView(page)).not.toEqual([]);
  await scrollBy(page, 2200);
  const before = await headlinesInView(page);

  await headline(page, before[1].title).click();
  await expect(page.getByRole('article')).toBeVisible();
  await expect(
    page.locator('[data-testid=story-list] [data-testid=article-card]:not([inert] *)'),
  ).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => headlinesInView(page)).toEqual(before);
});

test("an article's category label opens that category", async ({ page }) => {
  const [{ id }] = await publish([STORY]);
  await page.goto(`/article/${id}`);

  await page.getByRole('button', { name: 'Sport', exact: true }).click();

  await expect(page).toHaveURL('/category/sport');
  await expect(page.getByRole('tab', { name: 'Sport', selected: true })).toBeVisible();
});

test('a link to an article that is gone says so, and leads to the news', async ({ page }) => {
  for (const id of ['nepostojeci', '__a%2Fb']) {
    await page.goto(`/article/${id}`);
    await expect(page.getByText('This article is no longer available.')).toBeVisible();
  }

  await page.getByRole('button', { name: 'See the latest news' }).click();

  await expect(page.getByRole('heading', { name: 'Vrelo' })).toBeVisible();
});

test('a saved article opens without the server, its own record or its source', async ({ page }) => {
  const [{ id }] = await publish([STORY]);
  const unsave = page.getByRole('button', { name: 'Remove from saved' });
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await storePreferences(page, { hiddenSourceIds: [STORY.sourceId] });
  await page.goto(`/article/${id}`);
  await save.click();
  await expect(unsave).toBeVisible();
  await removeArticle(id, Date.now());
  await setSourceEnabled(STORY.sourceId, false, Date.now());

  await page.reload({ waitUntil: 'networkidle' });
  await unsave.click();
  await save.click();
  await expect(unsave).toBeVisible();

  await page.route(/\/documents|\/related/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(STORY.summary)).toBeVisible();
  await expect(page.getByTestId('source-badge')).toContainText('Neretva');
});

for (const path of ['/article', '/article/%E0%A4', '/nepoznato/mjesto']) {
  test(`the broken link ${path} still opens the app`, async ({ page }) => {
    await page.goto(path);
    const home = page.getByRole('heading', { name: 'Vrelo' });
    await expect(home.or(page.getByRole('button', { name: 'See the latest news' }))).toBeVisible();
  });
}

test('icons follow a theme that changes while their screen is opening', async ({ page }) => {
  // The system turns dark once Article is drawn, just before its icons start to listen.
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (query) => {
      const list = matchMedia(query);
      if (!query.includes('dark')) return list;
      list.addListener = () => {
        const isDrawn = document.querySelector('[aria-label=Back]');
        if (isDrawn) Object.defineProperty(list, 'matches', { value: true });
      };
      return list;
    };
  });
  await publish([STORY]);
  await page.goto('/');
  await page.getByTestId('article-card').first().click();

  const icon = page.getByRole('button', { name: 'Back' }).locator('[aria-hidden]');
  await expect(icon).toHaveCSS('color', 'rgb(255, 255, 255)');
});
