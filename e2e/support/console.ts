import { grantEditor } from '../../backend/src/editorial/roles';
import { mailAfter } from '../../dev/test/inbox';
import { expect } from './fixtures';

export const EDITOR = 'urednica@vrelo.test';

/** Asks for a code on the console's sign-in page, and gives the one that is mailed. */
export async function askForCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  const send = () => page.getByRole('button', { name: 'Send code' }).click();
  return /\b\d{6}\b/.exec((await mailAfter(email, send)).text)[0];
}

export async function enterCode(page, code) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Turns `page` into an editor's desktop window, signed in at one of the console's paths. */
export async function openConsole(page, path = '/', email = EDITOR) {
  await grantEditor(email, Date.now());
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto(`/console${path}`);
  await enterCode(page, await askForCode(page, email));
  await expect(page.getByRole('navigation', { name: 'Menu' })).toBeVisible();
  return page;
}

export const goTo = (page, name) => page.getByRole('banner').getByRole('link', { name }).click();

export const rowOf = (page, text) =>
  page.getByRole('row').filter({ has: page.getByText(text, { exact: true }) });

export const expectToast = (page, text) =>
  expect(page.getByRole('status').filter({ hasText: text }).first()).toBeVisible();

/** Which of the editors' callables a request is for, if any. */
export const calledName = (request) =>
  request.url().endsWith('/editorial') ? request.postDataJSON().data.name : undefined;
