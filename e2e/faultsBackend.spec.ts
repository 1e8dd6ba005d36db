import { CALL_DEADLINE } from '@vrelo/core';
import { createTopic } from '../backend/src/news/editTopics';
import { cutOffBackend, FAULTS, reachBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { NO_NEWS } from './support/lists';
import { idsOf, publish, series } from './support/newsroom';
import { expectSaved, saveStories } from './support/saved';
import { button, openTab, shown } from './support/screen';
import { codeField, emailField, signIn } from './support/signIn';

const SCREENS = {
  Home: { path: '/', complaint: NO_NEWS },
  Categories: { path: '/category/politics', complaint: NO_NEWS },
  Article: { path: '/article/:id', complaint: /^Couldn't load the article/ },
  Topic: { path: '/topic/budzet', complaint: /^Couldn't load the topic/ },
  Sources: { path: '/sources', complaint: /^Couldn't load the sources/, content: 'Una press' },
  Search: {
    path: '/search',
    act: (page) => page.getByRole('searchbox').fill('sjednica'),
    complaint: /^Couldn't search/,
  },
};

let articleIds;
test.beforeEach(async ({ page }) => {
  articleIds = idsOf(await publish(series('Sjednica', 2, { category: 'politics' })));
  await createTopic({ id: 'budzet', title: 'Usvajanje budžeta' }, articleIds, Date.now());
  await page.clock.install();
});

for (const fault of Object.keys(FAULTS)) {
  async function expectComplaint(page, complaint) {
    await expect(async () => {
      if (fault === 'silent') await page.clock.fastForward(CALL_DEADLINE);
      await expect(shown(page, complaint)).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  }

  /** The minute's own retry may come first, and take the button away. */
  async function retryUntil(page, expectRecovery) {
    await reachBackend(page);
    await expect(async () => {
      // Ends any request that the silent backend still holds.
      if (fault === 'silent') await page.clock.fastForward(CALL_DEADLINE);
      await button(page, 'Retry').evaluateAll(([first]) => first?.click());
      await expectRecovery({ timeout: 10_000 });
    }).toPass({ timeout: 45_000 });
  }

  test.describe(`with a ${fault} backend`, () => {
    for (const [name, screen] of Object.entries(SCREENS)) {
      test(`${name} says so, and recovers`, async ({ page }) => {
        const { path, act, complaint, content = 'Sjednica 1' } = screen;
        await cutOffBackend(page, fault);
        await page.goto(path.replace(':id', articleIds[0]));
        await act?.(page);
        await expectComplaint(page, complaint);
        await expect(button(page, 'Retry')).toBeVisible();

        await retryUntil(page, (wait) => expect(shown(page, content).first()).toBeVisible(wait));
        await expect(shown(page, complaint)).toBeHidden();
      });
    }

    test('Sign-in keeps the address, and works at the next try', async ({ page }) => {
      await cutOffBackend(page, fault);
      await page.goto('/sign-in');
      await emailField(page).fill('amra@example.com');
      await button(page, 'Send code').click();
      await expectComplaint(page, /try again/i);

      await reachBackend(page);
      await button(page, 'Send code').click();
      await expect(codeField(page)).toBeVisible();
    });

    test('Saved and Settings keep a save, say what waits, and recover', async ({ page }) => {
      await signIn(page);
      await openTab(page, 'Categories');
      await expect(shown(page, 'Sjednica 1')).toBeVisible();
      await cutOffBackend(page, fault);
      // An Auth server that refuses ends the session, which the account's tests cover.
      if (fault === 'refusing') await page.route(/googleapis/, (route) => route.continue());
      await page.reload();

      await saveStories(page, 'Sjednica 1');
      await openTab(page, 'Saved');
      await expectComplaint(page, 'Not synced yet');
      await expectSaved(page, ['Sjednica 1']);
      await openTab(page, 'Settings');
      await expectComplaint(page, /^Couldn't load this setting/);
      await button(page, 'Sign out').click();
      await expectComplaint(page, "Some changes haven't synced");
      await button(page, 'Cancel').click();

      await retryUntil(page, (wait) =>
        expect(page.getByRole('switch', { name: /digest/ })).toBeVisible(wait),
      );
      await openTab(page, 'Saved');
      await retryUntil(page, (wait) => expect(shown(page, 'Not synced yet')).toBeHidden(wait));
      await expectSaved(page, ['Sjednica 1']);
    });
  });
}
