import { cutOffBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  chip,
  chips,
  choose,
  drag,
  END,
  expectChosen,
  headline,
  headlinesInView,
  OFFLINE,
  passAMinute,
  readDownTo,
  scrollBy,
  shownList,
} from './support/lists';
import { publish, series, sport, titlesOf } from './support/newsroom';
import { button, openTab, toast } from './support/screen';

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
  await button(page, 'Edit categories').click();
  await button(page, 'Move: World').click();
  await button(page, 'Move up: World').click();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toHaveText('World, 1 of 8');
  await expect(button(page, 'Move up: World')).toBeDisabled();
  await button(page, 'Move: Politics').click();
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

test('a drag from the handle starts at once, and the list being read keeps its place', async ({
  page,
}) => {
  await publish(series('Utakmica', 20, { category: 'sport' }));
  await page.goto('/category/sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
  await scrollBy(page, 510);
  const place = await headlinesInView(page);

  await button(page, 'Edit categories').click();
  const [from, to] = [
    await middleOf(button(page, 'Move: Sport')),
    await middleOf(button(page, 'Move: BiH')),
  ];
  await drag(page, from, to);
  await expect(row(page, 'Sport')).toHaveAccessibleName('Sport, 2 of 8');
  await button(page, 'Close').click();

  await expect(chips(page)).toContainText(['Politics', 'Sport', 'BiH', 'World']);
  await expectChosen(page, 'Sport');
  expect(await headlinesInView(page)).toEqual(place);
});

test('the order can be reset', async ({ page }) => {
  await page.goto('/category-order');
  await expect(button(page, 'Reset order')).toBeDisabled();
  await button(page, 'Move: Politics').click();
  await button(page, 'Move down: Politics').click();
  await expect(row(page, 'Politics')).toHaveAccessibleName('Politics, 2 of 8');

  await button(page, 'Reset order').click();
  await expect(row(page, 'Politics')).toHaveAccessibleName('Politics, 1 of 8');
});

const field = (page) => page.getByRole('textbox', { name: /^Add a town/ });

async function submit(page, text) {
  await field(page).fill(text);
  await field(page).press('Enter');
}

for (const [name, fields] of [
  ['Doboj', { summary: 'Vijest iz Doboja.' }],
  ['Una press', { sourceId: 'una' }],
]) {
  test(`the own chip ${name} swipes, pages, keeps its place, has a dot and stays offline`, async ({
    page,
  }) => {
    const own = await publish(sport(30, fields));
    await publish(series('Sjednica', 3, { category: 'politics' }));
    await page.clock.install();
    await page.goto('/category/politics');
    await expect(headline(page, 'Sjednica 1')).toBeVisible();
    await button(page, 'Edit categories').click();
    await submit(page, name.toLowerCase());
    await expect(row(page, name)).toHaveAccessibleName(`${name}, 1 of 9`);
    await button(page, 'Close').click();
    await expectChosen(page, 'Politics');

    await drag(page, { x: 60, y: 400 }, { x: 330, y: 400 });
    await expectChosen(page, name);
    await expect(shownList(page).getByTestId('article-card').first()).toContainText('SPORT');
    expect(await readDownTo(page, END)).toEqual(titlesOf(own));
    const place = await headlinesInView(page);

    await choose(page, 'Politics');
    await publish([{ title: 'Otvoren most', ...fields }]);
    await passAMinute(page);
    await expect(chip(page, name)).toHaveAccessibleName(`${name}, new stories`);
    await choose(page, name);
    expect(await headlinesInView(page)).toEqual(place);
    await button(page, '1 new story').click();
    await expect(headline(page, 'Otvoren most')).toBeInViewport();

    await expect(page).toHaveURL('/category');
    await cutOffBackend(page);
    await page.reload();
    await expectChosen(page, name);
    await expect(page.getByRole('alert')).toHaveText(OFFLINE);
    await expect(headline(page, 'Otvoren most')).toBeInViewport();
  });
}

test('suggestions fill the ten own chips, a refusal says why, and a removal can be undone', async ({
  page,
}) => {
  await page.goto('/category-order');
  await submit(page, 't');
  await expect(page.getByRole('alert')).toContainText('2');
  await field(page).clear();
  for (let count = 9; count <= 18; count++) {
    await page.getByRole('button', { name: /^Add:/ }).first().click();
    await expect(page.getByTestId('order-row')).toHaveCount(count);
  }
  await submit(page, 'МОСТАР');
  await expect(page.getByRole('alert')).toHaveText('You already have “Mostar”.');
  await submit(page, 'Goražde');
  await expect(page.getByRole('alert')).toContainText('10 categories of your own');
  await expect(field(page)).toHaveValue('Goražde');

  await button(page, 'Remove: Mostar').click();
  await expect(row(page, 'Mostar')).toBeHidden();
  await button(toast(page), 'Undo').click();
  await expect(row(page, 'Mostar')).toHaveAccessibleName('Mostar, 3 of 18');
});

test('removing the chip on show goes back to the last category', async ({ page }) => {
  await publish(sport(1));
  await page.goto('/category/sport');
  await button(page, 'Edit categories').click();
  await button(page, 'Add: Mostar').click();
  await button(page, 'Close').click();
  await choose(page, 'Mostar');
  await expect(shownList(page)).toContainText('No articles for “Mostar” yet.');

  await button(page, 'Edit categories').click();
  await button(page, 'Remove: Mostar').click();
  await button(page, 'Close').click();
  await expectChosen(page, 'Sport');
});

test('a category that is switched off leaves Home, and keeps its chip', async ({ page }) => {
  await publish([{ title: 'Dnevni horoskop', category: 'other' }, ...sport(1)]);
  await page.goto('/category-order');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(8);
  await page.getByRole('switch', { name: 'On Home: Other' }).uncheck();

  await page.goto('/');
  await expect(shownList(page).getByTestId('article-title')).toHaveText([
    'Utakmica 1',
    'Utakmica 1',
  ]);
  await openTab(page, 'Categories');
  await choose(page, 'Other');
  await expect(headline(page, 'Dnevni horoskop')).toBeVisible();
});

test("the chips' row shows that it goes on, at any text size", async ({ page }) => {
  const marks = ['back', 'forward'].map((side) => page.getByTestId(`more-chips-${side}`));
  await page.goto('/category/politics');
  for (const size of [100, 130, 200]) {
    await page.addStyleTag({ content: `html { font-size: ${size}% }` });
    for (const [name, [hidden, shown]] of [
      ['Other', marks.toReversed()],
      ['Politics', marks],
    ]) {
      await choose(page, name);
      await expect(shown).toBeInViewport();
      await expect(hidden).toBeHidden();
    }
  }
});
