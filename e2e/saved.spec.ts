import { HOUR, SECOND } from '@vrelo/core';
import { removeArticle } from '../backend/src/news/editArticles';
import { addToTopic, createTopic, mergeTopics } from '../backend/src/news/editTopics';
import { storeDrafts } from '../backend/src/news/storeDrafts';
import { setSourceEnabled } from '../backend/src/sources/storedSources';
import { expectAccessible } from './support/axe';
import { cutOffBackend, reachBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { drag, headline, passAMinute, storePreferences } from './support/lists';
import { idsOf, publish, series } from './support/newsroom';
import { bookmarkOf, expectSaved, saveStories, storeSaves } from './support/saved';
import { openTab, toast } from './support/screen';

const politics = (count, fields) => series('Vijest', count, { category: 'politics', ...fields });

test('acceptance check 2: an article saved offline opens after a restart offline', async ({
  page,
}) => {
  const summary = 'Sjednica je trajala do jutra.';
  const [{ id }] = await publish(politics(1, { summary, sourceId: 'neretva' }));
  await page.goto('/category/politics');
  await expect(headline(page, 'Vijest 1')).toBeVisible();
  await cutOffBackend(page);
  await saveStories(page, 'Vijest 1');

  async function restartAndRead() {
    await page.goto('/');
    await openTab(page, 'Saved');
    await expectSaved(page, ['Vijest 1']);
    await headline(page, 'Vijest 1').click();
    await expect(page.getByText(summary)).toBeVisible();
    await expect(page.getByTestId('source-badge')).toContainText('Neretva');
  }
  await restartAndRead();

  await test.step("and outlives its source, the server's copy and the cache", async () => {
    await removeArticle(id, Date.now());
    await setSourceEnabled('neretva', false, Date.now());
    await reachBackend(page);
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Clear cache' }).click();
    await expect(toast(page)).toBeVisible();
    await restartAndRead();
  });
});

test("a save's card counts the other portals that the reader shows", async ({ page }) => {
  const title = 'Parlament usvojio budžet nakon cjelonoćne rasprave';
  const sourceIds = ['miljacka', 'neretva', 'vrbas'];
  await publish(politics(3).map((it, index) => ({ ...it, title, sourceId: sourceIds[index] })));
  await storePreferences(page, { hiddenSourceIds: ['vrbas'] });
  await page.goto('/category/politics');
  await saveStories(page, title);

  await page.goto('/saved');
  await page.getByRole('button', { name: /^\+1/ }).click();
  await expect(page.getByTestId('report')).toHaveCount(2);
});

test('acceptance check 12: the 501st save is refused, and the count stays at 500', async ({
  page,
}) => {
  await publish(politics(1));
  await page.goto('/saved');
  await expect(page.getByText('Save articles to read them later.')).toBeVisible();
  await expectAccessible(page);
  await storeSaves(page, 500);
  await page.goto('/category/politics');

  await bookmarkOf(page, 'Vijest 1').click({ scroll: 'none' });
  await expect(toast(page)).toContainText('Remove some saved articles first.');
  await expect(bookmarkOf(page, 'Vijest 1')).toHaveAccessibleName('Save');
  await openTab(page, 'Saved');
  await expect(page.getByText('500 of 500')).toBeVisible();

  await bookmarkOf(page, 'Stara 500').click();
  await expect(page.getByText('499 of 500')).toBeVisible();
  await saveStories(page, 'Vijest 1');
  await openTab(page, 'Saved');
  await expect(headline(page, 'Vijest 1')).toBeInViewport();
});

test('a long swipe removes a save, and undo puts it back in its place', async ({ page }) => {
  await publish(politics(3));
  await page.goto('/');
  await saveStories(page, 'Vijest 2', 'Vijest 1', 'Vijest 3');
  await openTab(page, 'Saved');
  const all = ['Vijest 3', 'Vijest 1', 'Vijest 2'];
  await expectSaved(page, all);
  const { x, y } = await headline(page, 'Vijest 1').boundingBox();
  const expectClosed = (title) =>
    expect.poll(async () => (await headline(page, title).boundingBox()).x).toBe(x);

  await drag(page, { x: 250, y }, { x: 200, y });
  await expectClosed('Vijest 1');
  await drag(page, { x: 250, y }, { x: 60, y });
  await expectSaved(page, ['Vijest 3', 'Vijest 2']);
  await toast(page).getByRole('button', { name: 'Undo' }).click();
  await expectSaved(page, all);
  for (const title of all) await expectClosed(title);

  // The list takes no touch for a moment after a removal, and only a locator waits that out.
  await headline(page, 'Vijest 1').hover();
  await page.mouse.move(250, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 12 });
  await page.mouse.up();
  await expectSaved(page, ['Vijest 3', 'Vijest 2']);
  await expectAccessible(page);
});

test('a double tap removes one save or follow, and Undo restores all that just went', async ({
  page,
}) => {
  const articles = await publish(politics(3));
  for (const [index, id] of ['nacrt', 'budzet'].entries()) {
    await createTopic({ id, title: `Tema ${id}` }, [articles[index].id], Date.now());
    await page.goto(`/topic/${id}`);
    await page.getByRole('button', { name: 'Follow topic' }).click();
    await expect(page.getByText('Following topic')).toBeVisible();
  }
  await storeSaves(page, 3);
  await page.clock.install();
  await page.goto('/saved');
  const tiles = page.getByTestId('topic-tile');
  await expect(tiles).toHaveText([/1 article/, /1 article/]);
  // With the clock stopped, two taps are a double tap on the slowest machine.
  await page.clock.pauseAt(Date.now() + 30 * SECOND);

  const bell = page.getByRole('button', { name: 'Unfollow Tema budzet' });
  for (const control of [bookmarkOf(page, 'Stara 3'), bell]) {
    const { x, y, width, height } = await control.boundingBox();
    const tap = () => page.mouse.click(x + width / 2, y + height / 2);
    await tap();
    await expect(control).toBeHidden();
    await tap();
    await page.clock.runFor(SECOND);
  }
  await expectSaved(page, ['Stara 2', 'Stara 1']);
  await expect(tiles).toHaveCount(1);

  await toast(page).getByRole('button', { name: 'Undo' }).click();
  await expectSaved(page, ['Stara 3', 'Stara 2', 'Stara 1']);
  await expect(tiles).toHaveCount(2);
});

test("a portal's correction reaches the save, offline too", async ({ page }) => {
  const [draft] = await publish(politics(1));
  await page.goto('/');
  await saveStories(page, 'Vijest 1');
  await storeDrafts([{ ...draft, title: 'Ispravka' }], Date.now());
  await page.goto('/');
  await openTab(page, 'Saved');
  await expectSaved(page, ['Ispravka']);

  await cutOffBackend(page);
  await page.reload();
  await expectSaved(page, ['Ispravka']);
});

test("Saved counts a followed topic's events since the last visit, also across a merge", async ({
  page,
}) => {
  const report = async (title, hoursAgo, sourceId = 'miljacka') =>
    idsOf(
      await publish([
        { title, summary: `${title}.`, sourceId, publishedAt: Date.now() - hoursAgo * HOUR },
      ]),
    );
  const tile = page.getByTestId('topic-tile');
  const back = () => page.getByRole('button', { name: 'Back' }).click();
  const start = await report('Počela sjednica vijeća', 9);
  await createTopic({ id: 'nacrt', title: 'Nacrt budžeta' }, start, Date.now());
  await storePreferences(page, { hiddenSourceIds: ['una'] });
  await page.clock.install();
  await page.goto('/topic/nacrt');
  await expect(headline(page, 'Počela sjednica vijeća')).toBeVisible();
  await page.getByRole('button', { name: 'Follow topic' }).click();
  await back();
  await openTab(page, 'Saved');
  await expect(tile).toHaveText(/1 article · .*Nacrt budžeta$/);

  await addToTopic('nacrt', await report('Glasanje odgođeno do jutra', 7), Date.now());
  await addToTopic('nacrt', await report('Sindikat najavljuje protest', 5, 'una'), Date.now());
  await passAMinute(page);
  await expect(tile).toHaveText(/2 articles · .*Nacrt budžeta1 new event$/);

  const end = await report('Škole dobijaju više novca', 3);
  await createTopic({ id: 'budzet', title: 'Usvajanje budžeta' }, end, Date.now());
  await mergeTopics('nacrt', 'budzet', Date.now());
  await passAMinute(page);
  await expect(tile).toHaveText(/3 articles · .*Usvajanje budžeta2 new events$/);

  await tile.click();
  await expect(headline(page, 'Škole dobijaju više novca')).toBeVisible();
  await back();
  await expect(tile).toHaveText(/Usvajanje budžeta$/);
});

test('Saved lists a followed topic, and its successor after a merge', async ({ page }) => {
  const [first, second] = await publish(politics(2));
  await createTopic({ id: 'nacrt', title: 'Nacrt budžeta' }, [first.id], Date.now());
  await createTopic({ id: 'budzet', title: 'Usvajanje budžeta' }, [second.id], Date.now());
  await page.goto('/topic/nacrt');
  await page.getByRole('button', { name: 'Follow topic' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Saved');
  await expect(page.getByTestId('topic-tile')).toHaveText(/1 article · .*Nacrt budžeta$/);

  await mergeTopics('nacrt', 'budzet', Date.now());
  await page.goto('/topic/budzet');
  await expect(page.getByText('Following topic')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Saved');
  await expect(page.getByTestId('topic-tile')).toHaveText(/2 articles · .*Usvajanje budžeta$/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Unfollow Usvajanje budžeta' }).click();
  await expect(page.getByText('Followed topics')).toBeHidden();
});
