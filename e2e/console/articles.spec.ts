import { CATEGORIES } from '@vrelo/core';
import { removeArticle } from '../../backend/src/news/editArticles';
import { expectAccessible } from '../support/axe';
import { expectToast, goTo, openConsole, rowOf } from '../support/console';
import { expect, test } from '../support/fixtures';
import { headline } from '../support/lists';
import { publish, series } from '../support/newsroom';
import { button, openTab } from '../support/screen';

const rows = (page) => page.locator('tbody tr');

const BRIDGE = 'Отворен мост у Добоју';
const BUDGET = 'Budžet <img src=x onerror=alert(1)> & "kvake" $t(appName)';
const DERBY = 'Derbi završen bez golova';

test('pages, the search and the filters live in the address', async ({ page }) => {
  await publish([
    { title: BRIDGE, sourceId: 'vrbas' },
    { title: BUDGET, sourceId: 'una', category: 'economy' },
    ...CATEGORIES.map((category) => ({ category })),
    ...series('Utakmica', 15, { category: 'sport' }),
  ]);
  await openConsole(page, '/articles');
  await expect(rows(page)).toHaveCount(20);
  await expect(page.getByRole('link', { name: BUDGET })).toHaveAttribute('href', /^http:/);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);

  await button(page, 'Next').click();
  await expect(rows(page)).toHaveCount(5);
  await page.reload();
  await expect(rows(page).first()).toContainText('Utakmica 11');
  await expect(button(page, 'Next')).toBeDisabled();

  const search = page.getByRole('searchbox');
  await search.fill('doboj');
  await expect(rows(page)).toHaveText([new RegExp(BRIDGE)]);
  await page.getByLabel('Category', { exact: true }).selectOption('Sport');
  await expect(page.getByText('Nothing matches.')).toBeVisible();
  await expect(page).toHaveURL(/articles\?query=doboj&category=sport$/);
  await button(page, 'Clear filters').click();
  await expect(search).toHaveValue('');
  await page.goBack();
  await expect(search).toHaveValue('doboj');
  await page.goForward();

  await page.context().setOffline(true);
  await page.getByLabel('Source', { exact: true }).selectOption('Una press');
  await expect(page.getByText("Couldn't load this.")).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(rows(page)).toHaveText([/Budžet/]);
});

test("an editor's flag, category and removal reach the app", async ({ page, newDevice }) => {
  await publish([{ title: BRIDGE }, { title: BUDGET, category: 'sport' }, { title: DERBY }]);
  await openConsole(page, '/articles');
  const dialog = page.getByRole('dialog');

  const top = button(rowOf(page, BRIDGE), 'Top story');
  await top.press('Enter');
  await expectToast(page, 'Marked as a top story.');
  await expect(top).toHaveAttribute('aria-pressed', 'true');
  await expect(top).toBeFocused();

  await button(rowOf(page, DERBY), 'BiH').press('Enter');
  await dialog.getByLabel('Sport').check();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await button(dialog, 'Save').click();
  await expect(dialog.getByRole('alert')).toContainText("That didn't go through.");
  await page.context().setOffline(false);
  await button(dialog, 'Save').click();
  await expect(button(rowOf(page, DERBY), 'Sport')).toBeFocused();

  await button(rowOf(page, BUDGET), 'Remove').click();
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(button(dialog, 'Cancel')).toBeFocused();
  await button(dialog, 'Remove').click();
  await expect(rows(page)).toHaveCount(2);
  await expect(rows(page).locator('a:focus')).toHaveCount(1);
  await page.getByLabel('Flag').selectOption('Top story');
  await expect(rows(page)).toHaveText([new RegExp(BRIDGE)]);

  const phone = await newDevice();
  await phone.goto('/category/sport');
  await expect(headline(phone, DERBY)).toBeVisible();
  await expect(headline(phone, BUDGET)).toBeHidden();
  await openTab(phone, 'Search');
  await phone.getByRole('searchbox').fill('budžet');
  await expect(phone.getByText(/^Nothing found for/)).toBeVisible();
});

test('removing the only article of the last page turns back a page', async ({ page }) => {
  await publish(series('Utakmica', 21));
  await openConsole(page, '/articles');
  await button(page, 'Next').click();
  await button(rowOf(page, 'Utakmica 21'), 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(rows(page)).toHaveCount(20);
  await expect(page).toHaveURL(/articles$/);
});

test('on a narrow window, articles chosen across searches make a topic', async ({ page }) => {
  await publish([
    { title: BRIDGE },
    { title: BUDGET },
    { title: DERBY },
    { title: 'ž'.repeat(300) },
  ]);
  await openConsole(page);
  await page.setViewportSize({ width: 360, height: 740 });
  await button(page, 'Menu').click();
  await goTo(page, 'Articles');
  const dialog = page.getByRole('dialog');
  const topicLinks = page.getByRole('link', { name: 'Topic: Sedmica u Doboju' });

  await rowOf(page, BRIDGE).getByRole('checkbox').check();
  expect((await page.getByRole('table').boundingBox()).width).toBeLessThan(360);
  await page.getByRole('searchbox').fill('derbi');
  await expect(rows(page)).toHaveCount(1);
  await rowOf(page, DERBY).getByRole('checkbox').check();
  await page.getByRole('searchbox').clear();
  await expect(rows(page)).toHaveCount(4);
  await expect(page.getByText('2 articles chosen')).toBeVisible();

  await button(page, 'New topic').click();
  await expect(button(dialog, 'Create topic')).toBeInViewport({ ratio: 1 });
  await expect(dialog.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await button(dialog, 'Create topic').click();
  await expect(dialog.getByRole('textbox', { name: 'Title' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await dialog.getByRole('textbox', { name: 'Title' }).fill('Sedmica u Doboju');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expectAccessible(page);
  await button(dialog, 'Create topic').click();
  await expect(topicLinks).toHaveCount(2);

  await rowOf(page, BUDGET).getByRole('checkbox').check();
  await button(page, 'Add to a topic').click();
  await dialog.getByRole('radio', { name: /Sedmica u Doboju/ }).check();
  await expectAccessible(page);
  await button(dialog, 'Add').click();
  await expectToast(page, 'Added to the topic.');
  await expect(topicLinks).toHaveCount(3);
});

test('stacked rows are all chosen at once, and go on when a colleague removes one', async ({
  page,
}) => {
  const [bridge] = await publish([{ title: BRIDGE }, { title: BUDGET }, { title: DERBY }]);
  await openConsole(page, '/articles');
  await page.setViewportSize({ width: 360, height: 740 });
  const dialog = page.getByRole('dialog');

  await page.getByRole('checkbox', { name: 'Choose all on this page' }).check();
  await expect(page.getByText('3 articles chosen')).toBeVisible();
  await removeArticle(bridge.id, Date.now());
  await button(page, 'New topic').click();
  await dialog.getByRole('textbox', { name: 'Title' }).fill('Sedmica');
  await button(dialog, 'Create topic').click();

  await expectToast(page, 'The topic is created. 1 chosen article had been removed');
  await expect(rows(page)).toHaveText([/Sedmica/, /Sedmica/]);
  await expect(page.getByRole('region', { name: 'Chosen articles' })).toBeHidden();
});
