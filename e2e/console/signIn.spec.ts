import { MINUTE } from '@vrelo/core';
import { sendCode } from '../../backend/src/accounts/signIn';
import { grantEditor, revokeEditor } from '../../backend/src/editorial/roles';
import { expectAccessible } from '../support/axe';
import { askForCode, EDITOR, enterCode, goTo, openConsole, rowOf } from '../support/console';
import { expect, test } from '../support/fixtures';
import { publish } from '../support/newsroom';
import { button } from '../support/screen';

const title = (page) => page.getByRole('heading', { level: 1 });

test('each sign-in fault is told beside its field, and a reader has no access', async ({
  page,
}) => {
  const email = 'citalac@vrelo.test';
  const address = page.getByLabel('E-mail address');
  await page.goto('/console/pushes');
  await address.fill('citalac@');
  await address.press('Enter');
  await expect(address).toHaveAccessibleDescription(/Enter one address/);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await address.fill(email);
  await address.press('Enter');
  await expect(address).toHaveAccessibleDescription(/can't be reached/);
  await page.context().setOffline(false);

  const code = await askForCode(page, email);
  const codeField = page.getByLabel('Code', { exact: true });
  await expect(codeField).toBeFocused();
  await expect(button(page, /^New code in \d+ s$/)).toBeDisabled();
  await enterCode(page, '123');
  await expect(codeField).toHaveAccessibleDescription('Enter all six digits.');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(codeField).toHaveAccessibleDescription(/isn't right/);
  await expectAccessible(page);

  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(title(page)).toHaveText('You have no access');
  await expect(page.getByText(email)).toBeVisible();
  await expectAccessible(page);

  await grantEditor(email, Date.now());
  await button(page, 'Check again').click();
  await expect(title(page)).toHaveText('Pushes');
});

test('the session and the language outlast a reload, and a revoked role ends at once', async ({
  page,
}) => {
  await publish([{ title: 'Most je otvoren' }]);
  await openConsole(page, '/nowhere');
  await expect(page.getByText("This page doesn't exist.")).toBeVisible();

  await button(page, 'Bosanski').click();
  await page.reload();
  await goTo(page, 'Članci');
  await expect(page).toHaveTitle('Članci · Vrelo redakcija');
  await expect(page.locator('html')).toHaveAttribute('lang', 'bs');

  const top = button(rowOf(page, 'Most je otvoren'), 'Glavna vijest');
  await expect(top).toBeVisible();
  await revokeEditor(EDITOR);
  await top.click();
  await expect(title(page)).toHaveText('Nemate pristup');

  await grantEditor(EDITOR, Date.now());
  await button(page, 'Provjeri ponovo').click();
  await page.reload();
  await expect(top).toHaveAttribute('aria-pressed', 'false');

  await button(page, 'Odjava').click();
  await expect(title(page)).toHaveText('Prijava');
  await page.reload();
  await expect(title(page)).toHaveText('Prijava');
});

test('a right code whose answer was lost works at the second try', async ({ page }) => {
  await grantEditor(EDITOR, Date.now());
  await page.goto('/console/');
  const code = await askForCode(page, EDITOR);
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route('**/verifyCode', loseAnswer, { times: 1 });

  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await enterCode(page, code);

  await expect(title(page)).toHaveText('Desk');
});

test('too many codes are refused with the time to wait', async ({ page }) => {
  let refusal;
  for (let step = 0; !refusal; step++) {
    const call = {
      email: EDITOR,
      caller: `caller ${step}`,
      now: Date.now() - (50 - step) * MINUTE,
    };
    await sendCode(call, 'en').catch((error) => (refusal = error));
  }
  await page.clock.setFixedTime(refusal.details.retryAt - 7 * MINUTE);
  await page.goto('/console/');
  await page.getByLabel('E-mail address').fill(EDITOR);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Too many tries. Try again in 7 min.');
});
