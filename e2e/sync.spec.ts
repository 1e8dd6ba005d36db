import { DAY } from '@vrelo/core';
import { findAccount } from '../backend/src/accounts/ensureAccount';
import { profileRef } from '../backend/src/accounts/refs';
import { cutOffBackend, reachBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { shownList } from './support/lists';
import { publish, series } from './support/newsroom';
import { bookmarkOf, expectSaved, saveStories } from './support/saved';
import { openTab } from './support/screen';
import { signIn } from './support/signIn';

const EMAIL = 'amra@example.com';

async function expectInAccount(titles) {
  const saves = profileRef(await findAccount(EMAIL)).collection('saved');
  const stored = async () =>
    (await saves.get()).docs.flatMap((it) => it.get('article.title') ?? []).sort();
  await expect.poll(stored, { timeout: 40_000 }).toEqual(titles);
}

async function expectNothingStored(page) {
  const keys = () => page.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(keys).not.toContain('vrelo/library/');
}

test('acceptance check 10: three anonymous saves reach the account and a second device', async ({
  page,
  newDevice,
}) => {
  test.slow();
  await publish(series('Vijest', 4, { category: 'politics' }));
  await page.goto('/');
  await saveStories(page, 'Vijest 1', 'Vijest 2', 'Vijest 3');
  await signIn(page, EMAIL);
  await expectInAccount(['Vijest 1', 'Vijest 2', 'Vijest 3']);
  await openTab(page, 'Saved');
  await expectSaved(page, ['Vijest 3', 'Vijest 2', 'Vijest 1']);

  const second = await newDevice();
  await second.clock.install({ time: Date.now() + 1000 * DAY });
  await signIn(second, EMAIL);
  await openTab(second, 'Saved');
  await expectSaved(second, ['Vijest 3', 'Vijest 2', 'Vijest 1']);

  await test.step('offline changes wait through a restart, and the latest action wins', async () => {
    await cutOffBackend(second);
    await bookmarkOf(second, 'Vijest 1').click();
    await bookmarkOf(second, 'Vijest 2').click();
    await expectSaved(second, ['Vijest 3']);
    await second.reload();
    await expect(second.getByText('Not synced')).toBeVisible();
    await second.context().setOffline(true);

    await bookmarkOf(page, 'Vijest 2').click();
    await expectInAccount(['Vijest 1', 'Vijest 3']);
    await saveStories(page, 'Vijest 2');
    await expectInAccount(['Vijest 1', 'Vijest 2', 'Vijest 3']);

    await reachBackend(second);
    await second.context().setOffline(false);
    await expectSaved(second, ['Vijest 2', 'Vijest 3']);
    await expect(second.getByText('Not synced')).toBeHidden();
    await openTab(page, 'Saved');
    await expectSaved(page, ['Vijest 2', 'Vijest 3']);
  });

  await test.step('the next account receives nothing', async () => {
    await cutOffBackend(page);
    await saveStories(page, 'Vijest 4');
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Sign out anyway' }).click();
    await expectNothingStored(page);

    await reachBackend(page);
    await signIn(page, 'emir@example.com');
    await expect(page.getByText('Everything is synced')).toBeVisible();
    await openTab(page, 'Saved');
    await expect(page.getByText('Save articles to read them later.')).toBeVisible();
    await expectInAccount(['Vijest 2', 'Vijest 3']);
  });

  await test.step('a deleted account leaves its other device', async () => {
    await profileRef(await findAccount(EMAIL)).delete();
    await bookmarkOf(second, 'Vijest 3').click();
    await expect(second.getByText('Save articles to read them later.')).toBeVisible();
    await expectNothingStored(second);
  });
});

test('Saved is loading, and never empty, until a first sync has finished', async ({ page }) => {
  const pulls = /users\/[^/]+:runQuery/;
  const held = [];
  await page.route(pulls, (route) => held.push(route));
  await signIn(page, EMAIL);
  await openTab(page, 'Saved');
  await expect(shownList(page).getByTestId('article-skeleton').first()).toBeVisible();

  await page.route(pulls, (route) => route.abort());
  for (const route of held) await route.abort();
  await expect(page.getByText("Couldn't load your saved articles.")).toBeVisible();

  await page.unroute(pulls);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Save articles to read them later.')).toBeVisible();
});

test("a server's answer ends an offline state that the system never took back", async ({
  page,
}) => {
  await publish(series('Vijest', 1, { category: 'politics' }));
  await signIn(page, EMAIL);
  await page.addInitScript(() =>
    Object.defineProperty(navigator.connection, 'type', { value: 'none' }),
  );
  await page.reload();
  await saveStories(page, 'Vijest 1');
  await expectInAccount(['Vijest 1']);
});
