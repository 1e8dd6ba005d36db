import { editArticle } from '../backend/src/news/editArticles';
import app from '../mobile/package.json' with { type: 'json' };
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { publish } from './support/newsroom';
import { openTab, shown } from './support/screen';

async function save(page, { id }) {
  await page.goto(`/article/${id}`);
  await page.getByRole('button', { name: 'Save', exact: true }).first().click();
  await expect(page.getByRole('button', { name: 'Remove from saved' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}

test('acceptance check 5: a hidden source leaves Home and Search, but not Saved', async ({
  page,
}) => {
  const [hidden, other] = await publish([
    {
      title: 'Izbori u Bihaću odgođeni zbog snijega',
      sourceId: 'una',
      summary: 'Putevi su zavijani.',
    },
    { title: 'Studentski izbori privukli rekordan odziv', sourceId: 'neretva' },
  ]);
  await editArticle(hidden.id, { isBreaking: true }, Date.now());
  const banner = page.getByRole('button', { name: /^breaking/i });
  const carousel = page.getByTestId('top-stories');

  await save(page, hidden);
  await expect(banner).toContainText(hidden.title);
  await expect(carousel).toContainText(hidden.title);
  await expect(shown(page, hidden.title)).toHaveCount(3);
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('izbori');
  await expect(shown(page, hidden.title)).toHaveCount(1);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sources' }).click();
  await page.getByRole('switch', { name: 'Una press' }).uncheck();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Sources' })).toContainText('1 hidden');

  async function expectHidden() {
    await openTab(page, 'Home');
    await expect(shown(page, other.title)).toHaveCount(2);
    await expect(banner).toBeHidden();
    await expect(carousel).not.toContainText(hidden.title);
    await expect(shown(page, hidden.title)).toHaveCount(0);
    await openTab(page, 'Search');
    await page.getByRole('searchbox').fill('izbori');
    await expect(shown(page, other.title)).toHaveCount(1);
    await expect(shown(page, hidden.title)).toHaveCount(0);
    await openTab(page, 'Saved');
    await expect(shown(page, hidden.title)).toBeVisible();
  }
  await expectHidden();
  await page.reload();
  await expectHidden();
});

test('choices apply at once, and outlast Clear cache and a restart', async ({ page }) => {
  const [saved, cached] = await publish([
    { title: 'Sačuvana vijest' },
    { title: 'Usputna vijest' },
  ]);
  const onDevice = () => page.evaluate(() => Object.values(localStorage).join());
  await save(page, saved);
  await expect.poll(onDevice).toContain(cached.title);
  await openTab(page, 'Settings');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Wi-Fi only' }).press('ArrowRight');
  await expect(page.getByRole('radio', { name: 'Never' })).toBeFocused();
  await page.getByRole('switch', { name: 'Data saver' }).press('Space');

  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByRole('dialog', { name: 'Vrelo' })).toContainText(`Version ${app.version}`);
  await expectAccessible(page);
  const covered = await page.getByText('Wi-Fi only').boundingBox();
  await page.touchscreen.tap(covered.x, covered.y);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Never' })).toBeChecked();

  await page.getByRole('radio', { name: 'Bosanski' }).click();
  await expect(page.getByRole('tab', { name: 'Postavke' })).toBeVisible();
  await page.getByRole('button', { name: 'Očisti keš memoriju' }).click();
  await expect(page.getByText('Keš memorija je očišćena.')).toBeVisible();
  expect(await onDevice()).not.toContain(cached.title);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Nikad' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Ušteda podataka' })).toBeChecked();
  await openTab(page, 'Sačuvano');
  await expect(shown(page, saved.title)).toBeVisible();
});

test('the Latin setting turns Cyrillic news into Latin, and a match stays highlighted', async ({
  page,
}) => {
  const title = 'Љубиње добија њемачки џип';
  await publish([{ title, summary: 'Возило стиже у понедјељак.' }]);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Latin alphabet only' }).check();

  await page.goto('/search');
  await page.getByRole('searchbox').fill('džip');
  const card = page.getByTestId('hits').getByTestId('article-title');
  await expect(card).toHaveText('Ljubinje dobija njemački džip');
  await expect(card.getByText('džip', { exact: true })).toBeVisible();

  await card.click();
  await expect(page.getByRole('article')).toContainText('Vozilo stiže u ponedjeljak.');
  await expect(page).toHaveTitle(/^Ljubinje dobija/);
  await expect(page.locator('body')).not.toContainText(/[\u0400-\u04FF]/);
});
