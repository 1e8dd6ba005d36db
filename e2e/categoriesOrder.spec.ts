import { expect, test } from './support/fixtures';
import {
  chips,
  choose,
  drag,
  expectChosen,
  headline,
  headlinesInView,
  scrollBy,
} from './support/lists';
import { publish, series } from './support/newsroom';
import { button } from './support/screen';

const row = (page, name) => page.getByRole('group', { name });

async function middleOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('the arrows reorder the chips, and the order and last category survive a restart', async ({
  page,
}) => {
  await page.goto('/category');
  await button(page, 'Reorder categories').click();
  await button(page, 'Move up: World').click();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toHaveText('World, 1 of 8');
  await expect(button(page, 'Move up: World')).toBeDisabled();
  await button(page, 'Move down: Politics').click();
  await page.keyboard.press('Enter');
  await button(page, 'Close').click();
  await choose(page, 'Crime');
  await expect(page).toHaveURL('/category/crime');

  await page.goto('/');
  await page.getByRole('tab', { name: 'Categories' }).click();
  await expect(chips(page)).toContainText(['World', 'BiH', 'Sport', 'Politics']);
  await expectChosen(page, 'Crime');
});

test('dragging reorders too, and the list being read keeps its place', async ({ page }) => {
  await publish(series('Utakmica', 20, { category: 'sport' }));
  await page.goto('/category/sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
  await scrollBy(page, 1010);
  const place = await headlinesInView(page);

  await button(page, 'Reorder categories').click();
  const [from, to] = [await middleOf(row(page, 'Sport')), await middleOf(row(page, 'BiH'))];
  await drag(page, from, to, { holdMs: 600 });
  await expect(row(page, 'Sport')).toHaveAccessibleName('Sport, 2 of 8');
  await button(page, 'Close').click();

  await expect(chips(page)).toContainText(['Politics', 'Sport', 'BiH', 'World']);
  await expectChosen(page, 'Sport');
  expect(await headlinesInView(page)).toEqual(place);
});

test('the order can be reset', async ({ page }) => {
  await page.goto('/category-order');
  await expect(button(page, 'Reset order')).toBeDisabled();
  await button(page, 'Move down: Politics').click();
  await expect(row(page, 'Politics')).toHaveAccessibleName('Politics, 2 of 8');

  await button(page, 'Reset order').click();
  await expect(row(page, 'Politics')).toHaveAccessibleName('Politics, 1 of 8');
});
