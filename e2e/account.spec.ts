import { MINUTE } from '@vrelo/core';
import { findAccount } from '../backend/src/accounts/ensureAccount';
import { profileRef } from '../backend/src/accounts/refs';
import { otherThan } from '../backend/src/accounts/test/signingIn';
import { allowanceRef } from '../backend/src/limits/allowances';
import { createTopic } from '../backend/src/news/editTopics';
import { expectAccessible } from './support/axe';
import { cutOffBackend, reachBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { chips, choose, headline } from './support/lists';
import { publish } from './support/newsroom';
import { expectSaved, saveStories } from './support/saved';
import { button, openTab } from './support/screen';
import { codeAfter, codeField, emailField, signIn } from './support/signIn';

const EMAIL = 'amra@example.com';
const ABOVE_THE_KEYBOARD = { width: 320, height: 280 };

const ownAddress = (page) => page.getByText(EMAIL, { exact: true });
const invitation = (page) => page.getByText('Saved articles on every device');
const expectAlert = (page, text) => expect(page.getByRole('alert')).toContainText(text);

test('a reader signs in past every mistake, stays signed in offline, and signs out', async ({
  page,
}) => {
  await page.goto('/settings');
  await invitation(page).click();
  await expect(emailField(page)).toBeFocused();
  await emailField(page).fill('amra@example');
  await button(page, 'Send code').click();
  await expectAlert(page, 'Enter one address');
  await expectAccessible(page);

  await page.route(/requestCode/, (route) => route.abort(), { times: 1 });
  await emailField(page).fill('Amra@Example.com');
  await button(page, 'Send code').click();
  await expectAlert(page, "Vrelo can't be reached");
  const first = await codeAfter(EMAIL, () => button(page, 'Send code').click());
  await expect(page.getByRole('timer')).toHaveText(/new code in 0:\d\d/);

  // The system closes the app while its reader looks at the mail.
  await page.setViewportSize(ABOVE_THE_KEYBOARD);
  await page.reload();
  await expect(codeField(page)).toBeFocused();
  for (const step of [1, 2, 3, 4, 5]) {
    await page.keyboard.type(otherThan(first, step));
    await expectAlert(page, step < 5 ? "That code isn't right" : 'Too many wrong tries');
  }
  for (const part of [codeField(page), page.getByRole('alert')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  await expectAccessible(page);

  const second = await codeAfter(EMAIL, () => button(page, 'Send a new code').click());
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await page.keyboard.insertText(`${second.slice(0, 3)} ${second.slice(3)}`);
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  const profile = await profileRef(await findAccount(EMAIL)).get();
  expect(profile.data()).toMatchObject({ emailVerified: true, language: 'en' });

  await cutOffBackend(page);
  await page.reload();
  await expect(page.getByText('Will sync when connected')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByText("Vrelo can't be reached")).toBeVisible();
  await button(page, 'Cancel').click();
  await reachBackend(page);
  await page.reload();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expect(ownAddress(page)).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(invitation(page)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${EMAIL}|${profile.id}`));
});

test('a silent Auth server holds up no news, and a failing one signs nobody out', async ({
  page,
}) => {
  await signIn(page, EMAIL);
  await publish([{ title: 'Otvoren novi most', category: 'politics' }]);
  await page.route(/googleapis/, () => {});

  await page.goto('/');
  await expect(headline(page, 'Otvoren novi most').first()).toBeVisible();
  await saveStories(page, 'Otvoren novi most');
  await openTab(page, 'Settings');
  await expect(ownAddress(page)).toBeVisible();

  await page.route(/googleapis/, (route) =>
    route.fulfill({ status: 503, json: { error: { message: 'UNAVAILABLE' } } }),
  );
  await page.reload();
  // The stored token is still good, so even the waiting save goes through.
  await expect(page.getByText('Everything is synced · just now')).toBeVisible();
  await openTab(page, 'Saved');
  await expectSaved(page, ['Otvoren novi most']);
});

test('a reader who came for the digest gets it, although the network drops after the right code', async ({
  page,
}) => {
  const digest = page.getByRole('switch', { name: 'Daily e-mail digest' });
  await page.goto('/settings');
  await digest.click();
  await emailField(page).fill(EMAIL);
  const code = await codeAfter(EMAIL, () => button(page, 'Send code').click());
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route(/verifyCode/, loseAnswer, { times: 1 });

  await codeField(page).fill(code);
  await expectAlert(page, "Vrelo can't be reached");
  await button(page, 'Sign in').click();

  await expectAlert(page, 'The daily digest is on.');
  await expect(digest).toBeChecked();
});

const SETTINGS_AND_NEWS =
  /^vrelo\/(preferences|pushes|pushRegistration|frontPage|unseenNews|lists\/(latest|category\/\w+))$/;

for (const steps of [
  ['Sign out', 'Sign out anyway'],
  ['Delete account', 'Delete for good'],
]) {
  test(`"${steps[0]}" leaves nothing of what the reader read, pinned or searched for`, async ({
    page,
  }) => {
    const [{ id }] = await publish([{ title: 'Otvoren novi most' }]);
    await createTopic({ id: 'obnova', title: 'Obnova' }, [id], Date.now());
    const personalRecords = async () =>
      (await page.evaluate(() => Object.keys(localStorage))).filter(
        (key) => !SETTINGS_AND_NEWS.test(key),
      );
    await page.goto('/topic/obnova');
    await button(page, 'Follow topic').click();
    await expect(headline(page, 'Otvoren novi most')).toBeVisible();
    await button(page, 'Back').click();
    await signIn(page, EMAIL);
    await openTab(page, 'Categories');
    await button(page, 'Edit categories').click();
    await page.getByLabel('Add a town, club or portal').fill('mostovima');
    await page.keyboard.press('Enter');
    await button(page, 'Close').click();
    await choose(page, 'Mostovima');
    await expect(headline(page, 'Otvoren novi most')).toBeVisible();
    await openTab(page, 'Search');
    await page.getByRole('searchbox').fill('mostovima');
    await headline(page, 'Otvoren novi most').click();
    for (const name of ['readMarks', 'recentQueries', 'topicVisits', 'lists/search/mostovima'])
      await expect.poll(personalRecords).toContain(`vrelo/${name}`);
    await button(page, 'Back').click();

    await openTab(page, 'Settings');
    for (const name of steps) await button(page, name).click();
    await expect(invitation(page)).toBeVisible();

    await openTab(page, 'Search');
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await openTab(page, 'Categories');
    await expect(chips(page)).toHaveCount(8);
    const traces = await page.evaluate(() => JSON.stringify([localStorage, location.href]));
    expect(traces + (await page.content())).not.toMatch(/mostovima/i);
    expect(await personalRecords()).toEqual([]);
  });
}

test('a refusal for too many codes says how long to wait', async ({ page }) => {
  const usedAt = Array(10).fill(Date.now() - 20 * MINUTE);
  await allowanceRef('codesToInbox', EMAIL).set({ usedAt });
  await page.goto('/settings');
  await invitation(page).click();
  await emailField(page).fill(EMAIL);
  await button(page, 'Send code').click();
  await expectAlert(page, /Too many codes\. Try again in (39|40|41) minutes\./);
});

test('deleting the account asks first, survives a failure, and signs out the other devices', async ({
  page,
  newDevice,
}) => {
  const [open, restarted] = [await newDevice(), await newDevice()];
  for (const device of [page, open, restarted]) await signIn(device, EMAIL);
  await expect(open.getByText('Everything is synced')).toBeVisible();
  await open.context().setOffline(true);

  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Delete account').click();
  await page.route(/deleteAccount/, (route) => route.abort(), { times: 1 });
  await button(page, 'Delete for good').click();
  await expectAlert(page, "The deletion didn't finish");
  expect(await findAccount(EMAIL)).not.toBeNull();

  await button(page, 'Delete for good').click();
  await expectAlert(page, 'Your account has been deleted');
  expect(await findAccount(EMAIL)).toBeNull();

  await open.context().setOffline(false);
  await expectAlert(open, "You've been signed out");
  await restarted.reload();
  for (const device of [page, open, restarted]) await expect(invitation(device)).toBeVisible();
});
