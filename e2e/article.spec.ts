import { expect, test } from './support/fixtures';
import { publish } from './support/newsroom';

const STORY = {
  title: 'Planinari obilježili novu stazu',
  summary: 'Staza je duga <b>devet</b> kilometara.',
  category: 'sport',
  sourceId: 'neretva',
};

test('a card opens Article, whose button opens the original page', async ({ page, context }) => {
  const [{ id, url }] = await publish([STORY]);
  await context.route(url, (route) => route.fulfill({ body: 'Cijela vijest' }));
  await page.goto('/');
  await page.getByTestId('story-card').first().click();

  await expect(page).toHaveURL(`/article/${id}`);
  await expect(page).toHaveTitle(`${STORY.title} · Vrelo`);
  await expect(page.getByRole('heading', { name: STORY.title })).toBeVisible();
  await expect(page.getByTestId('source-badge')).toHaveText(/Neretva.* · \d\d:\d\d/);
  await expect(page.getByText(STORY.summary)).toBeVisible();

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
  await expect(page.getByTestId('story-card').first()).toHaveAccessibleName(/Already read$/);
});

test("an article's category label opens that category", async ({ page }) => {
  const [{ id }] = await publish([STORY]);
  await page.goto(`/article/${id}`);

  await page.getByRole('button', { name: 'Sport', exact: true }).click();

  await expect(page).toHaveURL('/category/sport');
  await expect(page.getByRole('tab', { name: 'Sport', selected: true })).toBeVisible();
});

test('a link to an article that is gone says so, and leads to the news', async ({ page }) => {
  await page.goto('/article/nepostojeci');
  await expect(page.getByText('This article is no longer available.')).toBeVisible();

  await page.getByRole('button', { name: 'See the latest news' }).click();

  await expect(page.getByRole('heading', { name: 'Vrelo' })).toBeVisible();
});

for (const path of ['/article', '/article/%E0%A4', '/nepoznato/mjesto']) {
  test(`the broken link ${path} still opens the app`, async ({ page }) => {
    await page.goto(path);
    const home = page.getByRole('heading', { name: 'Vrelo' });
    await expect(home.or(page.getByRole('button', { name: 'See the latest news' }))).toBeVisible();
  });
}
