import { HOME_TIME_ZONE, MINUTE } from '@vrelo/core';
import { findAccount } from '../backend/src/accounts/ensureAccount';
import { profileRef } from '../backend/src/accounts/refs';
import { sendDueDigests } from '../backend/src/digest/sendDueDigests';
import { addReaders, aSubscriber } from '../backend/src/digest/test/readers';
import { localDay } from '../backend/src/localDay';
import { currentStack } from '../dev/stack/environment';
import { runJob } from '../dev/stack/jobs';
import { mailAfter, mailTo } from '../dev/test/inbox';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { publish, series } from './support/newsroom';
import { signIn } from './support/signIn';

const WRITES = /documents:commit/;

test('acceptance check 9: the digest arrives at 07:00, and its link turns it off', async ({
  page,
  newDevice,
}) => {
  const email = 'jutarnji@example.com';
  const toggle = page.getByRole('switch', { name: 'Daily e-mail digest' });
  const hour = (name) => page.getByRole('radio', { name });
  await signIn(page, email);
  const profile = profileRef(await findAccount(email));
  await toggle.click();
  await hour('09:00').click();
  await expect.poll(async () => (await profile.get()).get('digestHour')).toBe(9);
  await hour('07:00').click();
  await expect.poll(async () => (await profile.get()).get('digestHour')).toBe(7);
  await expect(page.getByText('Time zone: Europe/Sarajevo')).toBeVisible();

  await page.route(WRITES, (route) => route.abort());
  await hour('10:00').click();
  await expect(page.getByText("Couldn't save the change.")).toBeVisible();
  await expect(hour('07:00')).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Home' }).click();

  const seven = localDay(Date.now(), HOME_TIME_ZONE).at(24 + 7);
  await publish(series('Jutarnja vijest', 12, { publishedAt: seven - 30 * MINUTE }));
  const earlier = (await mailTo(email)).length;
  await sendDueDigests(seven - 15 * MINUTE);
  expect(await mailTo(email)).toHaveLength(earlier);
  const mail = await mailAfter(email, () => sendDueDigests(seven));

  const inbox = await newDevice();
  await inbox.setContent(mail.html);
  await expect(inbox.getByRole('heading', { name: 'Jutarnja vijest' })).toHaveCount(10);
  await expect(inbox.getByRole('link', { name: 'Read full story at Miljacka' })).toHaveCount(10);
  await expectAccessible(inbox);
  await inbox.getByRole('link', { name: 'Unsubscribe' }).click();
  // A mail scanner goes this far, and runs the page's scripts.
  await inbox.waitForLoadState('networkidle');
  expect((await profile.get()).get('digestEnabled')).toBe(true);
  await inbox.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(inbox.getByRole('heading', { name: 'The daily digest is off' })).toBeVisible();
  await expectAccessible(inbox);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(toggle).not.toBeChecked();
});

test('the digest keeps the last hour tapped, and what a device abroad only offers to change', async ({
  page,
  newDevice,
}) => {
  const email = 'putnik@example.com';
  const hour = (name) => page.getByRole('radio', { name });
  await signIn(page, email);
  const profile = profileRef(await findAccount(email));
  const expectStored = (fields) =>
    expect.poll(async () => (await profile.get()).data()).toMatchObject(fields);
  await page.getByRole('switch', { name: 'Daily e-mail digest' }).click();
  await expectStored({ digestEnabled: true });

  const slowWrite = new Promise((hold) => page.route(WRITES, hold, { times: 1 }));
  await hour('08:00').click();
  await hour('09:00').click();
  await expectStored({ digestHour: 9 });
  const overtaken = await slowWrite;
  await overtaken.fulfill({ response: await overtaken.fetch() });
  await expect(hour('09:00')).toBeChecked();
  await expect(page.getByText("Couldn't save the change.")).toBeHidden();

  const abroad = await newDevice({ locale: 'bs-BA', timezoneId: 'America/New_York' });
  await signIn(abroad, email);
  await abroad.reload();
  await expect(abroad.getByText('Stiže na engleskom')).toBeVisible();
  await expectStored({ digestHour: 9, timezone: HOME_TIME_ZONE, language: 'en' });
  await abroad.getByRole('button', { name: 'Koristi America/New York' }).click();
  await expectStored({ digestHour: 9, timezone: 'America/New_York', language: 'en' });
});

test('the scheduled function sends, and a button unsubscribes where scripts are off', async ({
  newDevice,
}) => {
  const isPastSeven = (zone) => [8, 9, 10].includes(localDay(Date.now(), zone).hour);
  const reader = aSubscriber('amra', {
    timezone: Intl.supportedValuesOf('timeZone').find(isPastSeven),
  });
  const isSubscribed = async () => (await profileRef('amra').get()).get('digestEnabled');
  await addReaders([reader]);
  await publish(series('Vijest', 3));
  const mail = await mailAfter(reader.email, () => runJob(currentStack(), 'sendDigests'));

  const inbox = await newDevice({ javaScriptEnabled: false });
  await inbox.goto(mail.text.trim().split(' ').at(-1));
  expect(await isSubscribed()).toBe(true);
  await inbox.getByRole('button', { name: 'Odjavi me' }).click();
  await expect(inbox.getByRole('heading', { name: 'Dnevni pregled je isključen' })).toBeVisible();
  expect(await isSubscribed()).toBe(false);
});
