import { anArticle, aSource } from '../../core/test/builders';
import { expect } from './fixtures';
import { headlinesInView, shownList } from './lists';
import { openTab } from './screen';

export const bookmarkOf = (page, title) =>
  shownList(page)
    .locator('[data-testid=article-card]:not([data-testid=top-stories] *)', { hasText: title })
    .locator('+ *')
    .getByRole('button')
    .last();

/** Saves from the cards of the first category. */
export async function saveStories(page, ...titles) {
  await openTab(page, 'Categories');
  for (const title of titles) {
    await bookmarkOf(page, title).click({ scroll: 'none' });
    await expect(bookmarkOf(page, title)).toHaveAccessibleName('Remove from saved');
  }
}

export async function expectSaved(page, titles) {
  const shown = async () => (await headlinesInView(page)).map(({ title }) => title);
  await expect(page).toHaveURL('/saved');
  await expect.poll(shown).toEqual(titles);
}

/** Puts "Stara 1" to "Stara N" on the device, for its next launch, and gives their ids. */
export async function storeSaves(page, count) {
  const entries = Array.from({ length: count }, (_, index) => {
    const article = anArticle({ title: `Stara ${index + 1}` });
    const times = { actedAt: article.publishedAt + index, addedAt: article.publishedAt + index };
    const content = {
      article,
      source: aSource({ logoUrl: new URL('/favicon.ico', page.url()).href }),
    };
    const guess = { ...times, notBefore: 1 };
    return { id: article.id, content, ...times, guess, owner: null, isSynced: false };
  });
  await page.evaluate((all) => {
    for (const data of all)
      localStorage.setItem(`vrelo/library/saved/${data.id}`, JSON.stringify({ version: 1, data }));
  }, entries);
  return entries.map(({ id }) => id);
}
