import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import {
  chip,
  chips,
  choose,
  chosenChip,
  drag,
  expectChosen,
  headline,
  headlinesInView,
  holdPage,
  passAMinute,
  readDownTo,
  recordPageRequests,
  scrollBy,
  scrollOffset,
  shownList,
} from './support/lists';
import { publish, series, sport } from './support/newsroom';

const world = (count) => series('Samit', count, { category: 'world' });
const tab = (page, name) => page.getByRole('tab', { name });

async function expectCentred(page) {
  const offCentre = async () => {
    const { x, width } = await chosenChip(page).boundingBox();
    return Math.abs(x + width / 2 - page.viewportSize().width / 2);
  };
  await expect.poll(offCentre).toBeLessThan(2);
}

test('acceptance check 3: Sport lists only sport, and an empty category says so', async ({
  page,
}) => {
  await publish([...sport(25), ...world(25)]);
  await page.goto('/');
  await tab(page, 'Categories').click();
  await choose(page, 'Sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();

  expect(await readDownTo(page, "You've reached the end")).toEqual(
    sport(25).map(({ title }) => title),
  );

  await choose(page, 'Crime');
  await expect(shownList(page).getByText('No articles in this category yet.')).toBeInViewport();
});

test('all eight chips stay above the list, with the chosen one in the middle', async ({ page }) => {
  await publish(sport(20));
  await page.goto('/category');
  await expect(chips(page)).toContainText(
    'Politics BiH World Sport Entertainment Crime Economy Other'.split(' '),
  );

  await choose(page, 'Sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
  await scrollBy(page, 900);

  await expectCentred(page);
  await expect(chosenChip(page)).toBeInViewport({ ratio: 1 });
});

test('a swipe moves to the neighbouring category, and the chips follow', async ({ page }) => {
  await publish([...sport(8), ...world(8)]);
  await page.goto('/category/world');
  await expect(headline(page, 'Samit 1')).toBeInViewport();
  const [left, right] = [60, 330].map((x) => ({ x, y: 400 }));

  await drag(page, right, left);
  await expectChosen(page, 'Sport');
  await expectCentred(page);
  await expect(headline(page, 'Utakmica 1')).toBeInViewport();

  await drag(page, left, right);
  await expectChosen(page, 'World');
});

test('a dot marks a category with news until the reader looks at it', async ({ page }) => {
  await publish(sport(3));
  await page.clock.install();
  await page.goto('/category/sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
  await expect(page.getByTestId('news-dot')).toHaveCount(0);

  await publish([{ category: 'crime' }, { category: 'sport' }]);
  await passAMinute(page);
  await expect(chip(page, 'Crime')).toHaveAccessibleName('Crime, new stories');
  await expect(page.getByTestId('news-dot')).toHaveCount(1);

  await choose(page, 'Crime');
  await choose(page, 'Economy');
  await expect(page.getByTestId('news-dot')).toHaveCount(0);
});

for (const control of ['Sport', 'Categories']) {
  test(`tapping ${control} again goes to the top, and then refreshes`, async ({ page }) => {
    await publish(sport(20));
    await page.goto('/category/sport');
    await expect(headline(page, 'Utakmica 1')).toBeVisible();
    await publish([{ title: 'Gol u nadoknadi', category: 'sport' }]);
    await scrollBy(page, 1200);
    const requests = recordPageRequests(page);

    await tab(page, control).click();
    await expect.poll(() => scrollOffset(page)).toBe(0);
    await scrollBy(page, 0);
    expect(requests).not.toContain('sport');

    await tab(page, control).click();
    await expect(headline(page, 'Gol u nadoknadi')).toBeInViewport();
  });
}

test('each category keeps its exact place across chips, tabs and an article', async ({ page }) => {
  await publish([...sport(70), ...world(20)]);
  await page.goto('/category/world');
  await expect(headline(page, 'Samit 1')).toBeVisible();
  await scrollBy(page, 533);
  const inWorld = await headlinesInView(page);
  await choose(page, 'Sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
  for (let screens = 0; screens < 6; screens++) await scrollBy(page, 577);
  const inSport = await headlinesInView(page);
  const requests = recordPageRequests(page);

  for (const name of ['Other', 'Politics', 'World']) await choose(page, name);
  expect(await headlinesInView(page)).toEqual(inWorld);
  await choose(page, 'Sport');
  expect(await headlinesInView(page)).toEqual(inSport);

  await tab(page, 'Home').click();
  await tab(page, 'Categories').click();
  await expect.poll(() => headlinesInView(page)).toEqual(inSport);

  await headline(page, inSport[1].title).click();
  await expect(page.getByText('Read full story at Miljacka')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click({ delay: 500 });
  await expectChosen(page, 'Sport');
  await scrollBy(page, 0);
  expect(await headlinesInView(page)).toEqual(inSport);
  expect(requests.filter((name) => /sport|world/.test(name))).toEqual([]);
});

test('a late answer lands under its own chip', async ({ page }) => {
  await publish([...sport(2), ...world(2)]);
  const release = await holdPage(page, 'sport');
  await page.goto('/category/sport');
  await choose(page, 'World');
  await expect(headline(page, 'Samit 1')).toBeVisible();

  release();
  await expect(page.getByTestId('page-sport')).toContainText('Utakmica 1');
  await expect(shownList(page).getByTestId('article-title')).toHaveText(['Samit 1', 'Samit 2']);
});

test('a link opens its category, and an unknown one opens the last', async ({ page }) => {
  await publish(sport(1));
  await page.goto('/category/Sport');
  await expectChosen(page, 'Sport');
  await expectCentred(page);

  await choose(page, 'Crime');
  await expect(page).toHaveURL('/category/crime');

  await page.goto('/category/horoskop');
  await expectChosen(page, 'Crime');
  await expect(page).toHaveURL('/category/crime');
});

test("an article's label opens its category", async ({ page }) => {
  await publish(sport(1));
  await page.goto('/category/other');
  await expectChosen(page, 'Other');
  await tab(page, 'Home').click();
  await headline(page, 'Utakmica 1').first().click();

  await page.getByRole('button', { name: 'Sport', exact: true }).click();
  await expectChosen(page, 'Sport');
  await expectCentred(page);
});

test('the chips are tabs to the keyboard and to a screen reader', async ({ page }) => {
  await publish([...sport(2), ...world(2)]);
  await page.goto('/category/world');
  await expect(headline(page, 'Samit 1')).toBeVisible();
  await page.getByRole('button', { name: 'Edit categories' }).focus();

  for (const [key, name] of [
    ['Tab', 'World'],
    ['End', 'Other'],
    ['ArrowRight', 'Politics'],
    ['ArrowLeft', 'Other'],
    ['Home', 'Politics'],
    ['ArrowRight', 'BiH'],
    ['ArrowRight', 'World'],
    ['ArrowRight', 'Sport'],
  ]) {
    await page.keyboard.press(key);
    await expectChosen(page, name);
    await expect(chosenChip(page)).toBeFocused();
  }

  await expect(page.getByRole('tabpanel')).toHaveCount(1);
  await expect(page.getByRole('button', { name: /Samit/ })).toHaveCount(0);
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: /Utakmica 1 / })).toBeFocused();
});

test('the chips grow with the text size', async ({ page }) => {
  await page.goto('/category/sport');
  const usual = await chosenChip(page).boundingBox();
  expect(usual.height).toBeGreaterThanOrEqual(44);

  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expectCentred(page);
  const large = await chosenChip(page).boundingBox();
  expect(large.height).toBeGreaterThan(usual.height * 1.25);
  expect(large.width).toBeGreaterThan(usual.width * 1.25);
});

test('turning the phone keeps the category', async ({ page }) => {
  await page.goto('/category/sport');
  await expectChosen(page, 'Sport');

  for (const width of [844, 320, 390]) {
    await page.setViewportSize({ width, height: 600 });
    await expectCentred(page);
    await expectChosen(page, 'Sport');
  }
});

test('axe finds no WCAG fault among the chips, their page or their order', async ({ page }) => {
  await publish(sport(8));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/category/sport');
  await expect(headline(page, 'Utakmica 1')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Edit categories' }).click();
  await page.getByRole('button', { name: 'Add: Tuzla' }).click();
  await page.getByRole('button', { name: 'Move: Other' }).click();
  await page.getByRole('button', { name: 'Move up: Other' }).hover();
  await expectAccessible(page);
});
