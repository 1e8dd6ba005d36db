import { CALL_DEADLINE } from '@vrelo/core';
import { createTopic, takeOutOfTopic } from '../../backend/src/news/editTopics';
import { expectAccessible } from '../support/axe';
import { cutOffBackend, reachBackend } from '../support/backend';
import { expectToast, goTo, openConsole, rowOf } from '../support/console';
import { expect, test } from '../support/fixtures';
import { publish } from '../support/newsroom';
import { button } from '../support/screen';

const FLOOD = 'Rijeka se izlila kod Maglaja';

async function publishTopic() {
  const [article] = await publish([{ title: FLOOD }]);
  await createTopic({ id: 'floods', title: 'Poplave' }, [article.id], Date.now());
  return article;
}

test('every page says when the backend is lost, and comes back on a retry', async ({ page }) => {
  await publishTopic();
  await openConsole(page, '/nowhere');

  async function expectRecovery(open, content) {
    await cutOffBackend(page);
    await open();
    await expect(page.getByText("Couldn't load this.")).toBeVisible();
    await reachBackend(page);
    await button(page, 'Try again').click();
    await expect(page.getByRole('main')).toContainText(content);
  }

  await expectRecovery(() => goTo(page, 'Desk'), `${FLOOD}Miljacka`);
  await expectRecovery(() => goTo(page, 'Articles'), `${FLOOD}Miljacka`);
  await expectRecovery(() => goTo(page, 'Topics'), 'PoplaveMiljacka');
  await expectRecovery(() => page.getByRole('link', { name: 'Poplave' }).click(), FLOOD);
  await expectRecovery(() => goTo(page, 'Sources'), 'Una press');
  await expectRecovery(() => goTo(page, 'Pushes'), 'No pushes yet.');
  await expectRecovery(() => goTo(page, 'Overview'), '1 active topic');
  await expectRecovery(() => page.reload(), '1 active topic');
});

test('without the backend a list stays, and a failed change is told and undone', async ({
  page,
}) => {
  await publishTopic();
  await openConsole(page, '/articles');
  await expect(rowOf(page, FLOOD)).toBeVisible();
  await goTo(page, 'Sources');
  const enabled = rowOf(page, 'Neretva').getByRole('switch');
  await expect(enabled).toBeChecked();

  await cutOffBackend(page);
  await enabled.click();
  await expectToast(page, "That didn't go through.");
  await expect(enabled).toBeChecked();

  await goTo(page, 'Articles');
  await button(page, 'Refresh').click();
  await expect(page.getByText("Couldn't refresh, so this may be out of date.")).toBeVisible();
  await expect(rowOf(page, FLOOD)).toBeVisible();
  await expectAccessible(page);
});

test('Sources gives up on a server that falls silent halfway', async ({ page }) => {
  const asksForSetups = (request) => request.postData()?.includes('sourceSetups');
  await page.clock.install();
  await openConsole(page, '/nowhere');
  await page.route(/:runQuery/, (route) => asksForSetups(route.request()) || route.continue());

  await Promise.all([
    page.waitForRequest(asksForSetups),
    page.waitForResponse(/:batchGet/),
    goTo(page, 'Sources'),
  ]);
  await page.clock.fastForward(CALL_DEADLINE);
  await expect(page.getByText("Couldn't load this.")).toBeVisible();
});

test('an editor is told that a colleague has deleted the topic', async ({ page }) => {
  const article = await publishTopic();
  await openConsole(page, '/topics');
  await button(page, 'Rename').click();
  await takeOutOfTopic('floods', article.id, Date.now());

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The topic has been merged or deleted in the meantime.',
  );
  await button(page, 'Cancel').click();
  await expect(page.getByText('No topics yet.')).toBeVisible();
});
