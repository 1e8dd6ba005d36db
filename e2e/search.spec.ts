import { createServer } from 'node:http';
import { DAY, HOUR, SECOND } from '@vrelo/core';
import sharp from 'sharp';
import { createTopic } from '../backend/src/news/editTopics';
import { currentStack, portalsOrigin } from '../dev/stack/environment';
import { serve } from '../dev/stack/service';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { headline, readDownTo, storePreferences } from './support/lists';
import { idsOf, publish, series } from './support/newsroom';
import { button, openTab } from './support/screen';

const CALLS = /europe-west3\/search$/;

const field = (page) => page.getByRole('searchbox');
const queryOf = (request) => request.postDataJSON().data?.query;

/** Returns once the function is warm. */
async function openSearch(page) {
  const warmed = page.waitForResponse(CALLS);
  await page.goto('/search');
  await warmed;
}

async function filterBy(page, filter, choice) {
  await button(page, filter).click();
  await page.getByRole('radio', { name: choice }).click();
}

// The check's limit of one second is the `search` benchmark's to measure.
test('acceptance check 4: "izbori" is highlighted after one request, and one character asks nothing', async ({
  page,
}) => {
  await publish([
    { title: 'Prijevremeni izbori zakazani za mart' },
    { title: 'Скенери на изборима', publishedAt: Date.now() - HOUR },
    {
      title: 'Mladi traže debatu',
      summary: 'Žele je prije izbora.',
      publishedAt: Date.now() - DAY,
    },
    { title: 'Snijeg na planinama' },
  ]);
  await page.clock.install();
  await openSearch(page);
  const queries = [];
  page.on('request', (request) => CALLS.test(request.url()) && queries.push(queryOf(request)));

  await field(page).fill('i');
  await expect(page.getByText('Type at least 2 characters.')).toBeVisible();
  await page.clock.runFor(SECOND);

  await field(page).fill('izbori');
  await expect(page.getByTestId('highlight')).toHaveText(['izbori', 'изборима', 'izbora']);
  expect(queries).toEqual(['izbori']);
  await expectAccessible(page);
});

test('a reader pages, filters, opens a topic and finds the query again', async ({ page }) => {
  const title = 'Gradski maraton zatvara ulice u centru tokom vikenda';
  const reports = series('Maraton, etapa', 24, { category: 'sport' });
  // Too long ago for its topic to take the series.
  const publishedAt = Date.now() - 20 * DAY;
  await publish([
    ...reports,
    ...['una', 'vrbas'].map((sourceId) => ({ title, sourceId, publishedAt })),
  ]);
  await openSearch(page);

  await field(page).fill('etapa');
  await expect(headline(page, 'Maraton, etapa 1')).toBeVisible();
  expect(await readDownTo(page, "You've reached the end")).toEqual(reports.map((it) => it.title));

  await field(page).fill('maratonu');
  await filterBy(page, 'Source', 'Una press');
  await expect(page.getByTestId('article-title')).toHaveText([title]);
  await button(page, 'Date').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '24 h' }).click();
  await expect(page.getByText("Nothing found for 'maratonu'")).toBeVisible();
  await button(page, 'Remove the filter 24 h').click();
  await page.getByTestId('topic-tile').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await openSearch(page);
  await expect(page.getByTestId('recent-query')).toHaveText([/maratonu/]);
  await expectAccessible(page);
  await page.getByTestId('recent-query').click();
  await expect(headline(page, 'Maraton, etapa 1')).toBeVisible();
  await button(page, 'Clear the search').click();
  await expect(field(page)).toBeFocused();
  await button(page, "Remove 'maratonu' from recent searches").click();
  await expect(page.getByText('Search all your sources at once.')).toBeVisible();
});

test("another spelling finds the same news, and a question its nearest query's", async ({
  page,
}) => {
  await publish([
    { title: 'Schmidt u Njemačkoj govorio o plinovodu' },
    { title: 'Jajce pod snijegom' },
  ]);
  await openSearch(page);
  await field(page).fill('Šmit Nemačka gasovod');
  await expect(page.getByTestId('highlight')).toHaveText(['Schmidt', 'Njemačkoj', 'plinovodu']);
  await field(page).fill('šta se desilo u Jajcu');
  await expect(page.getByText("Showing results for 'Jajcu'")).toBeVisible();
  await expect(page.getByTestId('highlight')).toHaveText(['Jajce']);
  await expectAccessible(page);
});

test("the empty screen offers a current topic under the editor's title", async ({ page }) => {
  const articles = await publish([{ title: 'Sajam meda' }]);
  await createTopic({ id: 'sajam', title: 'Jesenji sajmovi' }, idsOf(articles), Date.now());
  await openSearch(page);
  await page.getByTestId('topic-tile').getByText('Jesenji sajmovi').click();
  await expect(page).toHaveURL('/topic/sajam');
});

test('search says when only a hidden source has a match, and leads to the sources', async ({
  page,
}) => {
  await publish([{ title: 'Sajam meda', sourceId: 'una' }]);
  await storePreferences(page, { hiddenSourceIds: ['una'] });
  await openSearch(page);
  await field(page).fill('sajam');
  await expect(page.getByText('Only sources that you have hidden wrote about it.')).toBeVisible();
  await button(page, 'Choose sources').click();
  await page.getByRole('switch', { name: 'Una press' }).click();
  await page.goBack();
  await expect(headline(page, 'Sajam meda')).toBeVisible();
});

test("a double tap on a recent query's cross removes one, and Undo restores it", async ({
  page,
}) => {
  await publish([{}]);
  await openSearch(page);
  for (const query of ['most', 'tunel', 'pruga']) {
    await field(page).fill(query);
    await field(page).press('Enter');
  }
  await button(page, 'Clear the search').click();
  const recent = page.getByTestId('recent-query');
  await button(page, "Remove 'pruga' from recent searches").dblclick();
  await expect(recent).toHaveText([/tunel/, /most/]);
  await button(page, 'Undo').click();
  await expect(recent).toHaveText([/pruga/, /tunel/, /most/]);
});

test('a corrected search and a portal are pinned as chips', async ({ page }) => {
  await publish([
    { title: 'Tuzlanski sajam knjige' },
    { title: 'Rafting počinje', sourceId: 'una' },
  ]);
  await openSearch(page);
  await field(page).fill('Tuzlasnki');
  await expect(page.getByText("Showing results for 'Tuzlanski'")).toBeVisible();
  await button(page, 'Pin').click();
  await expect(button(page, 'Unpin')).toBeVisible();

  await button(page, 'Clear the search').click();
  await filterBy(page, 'Source', 'Una press');
  await expect(page.getByTestId('article-title')).toHaveText(['Rafting počinje']);
  await button(page, 'Pin').click();

  await openTab(page, 'Categories');
  for (const [name, title] of [
    ['Tuzlanski', 'Tuzlanski sajam knjige'],
    ['Una press', 'Rafting počinje'],
  ]) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tabpanel').getByText(title)).toBeInViewport();
  }
});

test('search needs a connection, and carries on when it returns', async ({ page, context }) => {
  await publish([{ title: 'Snijeg na planinama' }]);
  await openSearch(page);
  await context.setOffline(true);
  await field(page).fill('snijeg');
  await expect(page.getByText('Search needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(headline(page, 'Snijeg na planinama')).toBeVisible();
});

test('data saver shows a small copy of the picture', async ({ page }) => {
  const stack = currentStack();
  const create = { width: 1200, height: 675, channels: 3, background: 'teal' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  const server = createServer((_, response) => response.end(jpeg));
  const portal = await serve(server, stack.ports.portals, stack.host);
  try {
    await publish([
      { title: 'Snijeg na planinama', imageUrl: `${portalsOrigin(stack)}/snijeg.jpg` },
    ]);
    await storePreferences(page, { dataSaver: true });
    await openSearch(page);
    await field(page).fill('snijeg');
    await expect(page.locator('img[src$=".webp"]')).toHaveJSProperty('naturalWidth', 176);
  } finally {
    await portal.close();
  }
});
