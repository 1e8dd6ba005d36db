import { expect } from '@playwright/test';
import { mailAfter } from '../../dev/test/inbox';

export const emailField = (page) => page.getByLabel(/^(E-mail address|Adresa e-pošte)$/);
export const codeField = (page) => page.getByLabel(/^(Six-digit code|Šestocifreni kod)$/);

/** Runs `action`, and gives the code that it has mailed. */
export async function codeAfter(email, action) {
  return (await mailAfter(email, action)).text.match(/\d{6}/)[0];
}

/** Signs in as a reader does, in either language, from any tab. It ends on Settings. */
export async function signIn(page, email = 'citalac@example.com') {
  if (page.url() === 'about:blank') await page.goto('/settings');
  else await page.getByRole('tab', { name: /Settings|Postavke/ }).click();
  await page
    .getByRole('button', { name: /^(Sign in|Prijavite se)/ })
    .first()
    .click();
  await emailField(page).fill(email);
  await codeField(page).fill(await codeAfter(email, () => emailField(page).press('Enter')));
  await expect(codeField(page)).toBeHidden({ timeout: 30_000 });
}
