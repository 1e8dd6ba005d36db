import records from '../mobile/src/store/test/records-1.0.json' with { type: 'json' };
import { cutOffBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { headline } from './support/lists';
import { publish, series } from './support/newsroom';
import { bookmarkOf, expectSaved, saveStories, storeSaves } from './support/saved';
import { button, heading, openTab, toast } from './support/screen';

test.beforeEach(() => publish(series('Vijest', 2, { category: 'politics' })));

/** Fills the browser's real quota to the last character. */
function fillStorage() {
  let ballast = '';
  for (let step = 2 ** 23; step >= 1; step /= 2) {
    try {
      localStorage.setItem('ballast', ballast + 'x'.repeat(step));
      ballast += 'x'.repeat(step);
    } catch {
      // A smaller step may still fit.
    }
  }
}

test('a full device shows the news, and says what it could not store', async ({ page }) => {
  await page.goto('/settings');
  const dataSaver = page.getByRole('switch', { name: /Data saver/ });
  await expect(dataSaver).toBeVisible();
  await page.evaluate(fillStorage);
  await openTab(page, 'Categories');
  await expect(headline(page, 'Vijest 1')).toBeVisible();
  await expect(toast(page)).toBeHidden();

  await bookmarkOf(page, 'Vijest 1').click({ scroll: 'none' });
  await expect(toast(page)).toContainText('Free up some space');
  await expect(bookmarkOf(page, 'Vijest 1')).toHaveAccessibleName('Save');
  await openTab(page, 'Settings');
  await dataSaver.click();
  await expect(toast(page)).toContainText('only until you close the app');
  await expect(dataSaver).toBeChecked();

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await saveStories(page, 'Vijest 1');
});

test('a device with every record damaged starts afresh, and keeps what follows', async ({
  page,
}) => {
  await page.addInitScript((keys) => {
    if (location.pathname !== '/') return;
    const damage = ['{"version":1,"da', '{"version":1,"data":[[]]}', 'null'];
    keys.forEach((key, index) => localStorage.setItem(key, damage[index % damage.length]));
  }, Object.keys(records));

  await page.goto('/');
  await button(page, 'Not now').click();
  await saveStories(page, 'Vijest 2');
  await page.goto('/saved');
  await expectSaved(page, ['Vijest 2']);
});

test('offline, a link to a saved article never fails while the saves are being read', async ({
  page,
}) => {
  await page.goto('/');
  const ids = await storeSaves(page, 500);
  await cutOffBackend(page);
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.hasFailed ||= document.body?.textContent.includes("Couldn't load the article");
    }).observe(document, { childList: true, subtree: true });
  });

  await page.goto(`/article/${ids.at(-1)}`);

  await expect(heading(page, 'Stara 500')).toBeVisible();
  expect(await page.evaluate(() => window.hasFailed)).toBe(false);
});
