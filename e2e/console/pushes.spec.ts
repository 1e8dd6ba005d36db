import { DAY, HOUR } from '@vrelo/core';
import { refs } from '../../backend/src/db/refs';
import { BATCH_SIZE } from '../../backend/src/push/deliver';
import { sendEditorPush } from '../../backend/src/push/editorPushes';
import { addDevices } from '../../backend/src/push/test/devices';
import { aSender } from '../../backend/src/push/test/sends';
import { zoneAt } from '../../dev/test/zoneAt';
import { expectAccessible } from '../support/axe';
import { calledName, expectToast, goTo, openConsole, rowOf } from '../support/console';
import { expect, test } from '../support/fixtures';
import { publish } from '../support/newsroom';
import { button } from '../support/screen';

const SNOW = 'Snijeg zatvorio prevoj';
const PRICES = 'Gorivo jeftinije od ponedjeljka';
const OLD = 'Održan sajam meda';

test('the dialog counts who will get a push, and its result and the history agree', async ({
  page,
}) => {
  await publish([{ title: SNOW }, { title: PRICES }]);
  await addDevices(19, { timezone: zoneAt(12) });
  await addDevices(2, { timezone: zoneAt(2) });
  await addDevices(1, { timezone: zoneAt(12), hiddenSourceIds: ['miljacka'] });
  await openConsole(page, '/pushes');
  await expect(page.getByText('No pushes yet.')).toBeVisible();
  await page.getByRole('link', { name: 'Go to Articles' }).click();
  const dialog = page.getByRole('dialog');
  const text = dialog.getByRole('textbox', { name: 'Push text' });

  const breaking = button(rowOf(page, SNOW), 'Breaking');
  await breaking.click();
  await expect(dialog.getByRole('checkbox', { name: 'Send a push' })).toBeChecked();
  await expect(text).toHaveValue(SNOW);
  await expect(dialog).toContainText('21 recipients');
  await text.fill(' ');
  await button(dialog, 'Mark and send').click();
  await expect(text).toHaveAccessibleDescription("Enter the push's text.");
  await text.fill('Prevoj je <b>zatvoren</b>');
  await expectAccessible(page);
  await page.route('**/sendPush', (route) => route.abort(), { times: 1 });
  await button(dialog, 'Mark and send').click();
  await expect(dialog).toContainText(/is marked as breaking.*didn't confirm the push/);
  const sends = [];
  page.on('request', (request) => request.url().endsWith('/sendPush') && sends.push(request));
  // A double click, faster than the page can redraw.
  await button(dialog, 'Mark and send').evaluate((send) => {
    send.click();
    send.click();
  });
  await expect(dialog).toContainText(/Sent to 21 devices.*from 1 deviceSource is hidden1/);
  expect(sends).toHaveLength(1);
  await expectAccessible(page);
  await button(dialog, 'Done').click();
  await expect(breaking).toHaveAttribute('aria-pressed', 'true');
  await expect(breaking).toBeFocused();

  await button(rowOf(page, PRICES), 'Send a push').click();
  await expect(dialog).toContainText('19 recipients');
  await button(dialog, 'Send').click();
  await expect(dialog).toContainText(
    /Sent to 19 devices.*from 3 devices.*Quiet hours, 23:00–07:002/,
  );
  await button(dialog, 'Done').click();
  await expect(button(rowOf(page, PRICES), 'Breaking')).toHaveAttribute('aria-pressed', 'false');

  await addDevices(1000);
  await goTo(page, 'Overview');
  await expect(page.getByRole('link', { name: 'Pushes today 2 40 messages sent' })).toBeVisible();
  await goTo(page, 'Pushes');
  await button(page, 'Bosanski').click();
  await expect(page.locator('tbody tr')).toHaveText([
    /^Gorivo.*19 uređajaZadržano za 3 uređaja/,
    /^Prevoj je <b>zatvoren<\/b>.*21 uređajZadržano za 1 uređajIzvor/,
  ]);
  await expect(page.getByText('1.022 uređaja primaju')).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 740 });
  expect((await page.getByRole('table').boundingBox()).width).toBeLessThan(290);
});

test('an article is marked without a push when that is unticked or impossible', async ({
  page,
}) => {
  await publish([
    { title: SNOW },
    { title: PRICES },
    { title: OLD, publishedAt: Date.now() - 4 * DAY },
  ]);
  await addDevices(1);
  await openConsole(page, '/articles');
  const dialog = page.getByRole('dialog');

  async function markOnly(title, inDialog) {
    const breaking = button(rowOf(page, title), 'Breaking');
    await breaking.click();
    await inDialog();
    await button(dialog, 'Mark as breaking').click();
    await expect(dialog).toBeHidden();
    await expect(breaking).toHaveAttribute('aria-pressed', 'true');
  }

  await markOnly(SNOW, () => dialog.getByRole('checkbox').uncheck());
  await markOnly(OLD, () => expect(dialog).toContainText(/over 6 hours old.*too old to be pushed/));

  // The local server has a channel, so these two answers are those of a release without one.
  await page.route('**/editorial', async (route) => {
    if (!['previewPush', 'pushReach'].includes(calledName(route.request())))
      return route.continue();
    const { result } = await (await route.fetch()).json();
    await route.fulfill({ json: { result: { ...result, hasChannel: false } } });
  });
  await markOnly(PRICES, () => expect(dialog).toContainText('No push channel is set up'));
  await button(rowOf(page, PRICES), 'Send a push').click();
  await expect(button(dialog, 'Send')).toBeDisabled();
  await button(dialog, 'Cancel').click();

  await button(rowOf(page, SNOW), 'Breaking').click();
  await expectToast(page, 'No longer marked as breaking.');
  await goTo(page, 'Pushes');
  await expect(page.getByText('No push channel is set up')).toBeVisible();
  await expect(page.getByText('No pushes yet.')).toBeVisible();
});

/** Answers the console's next send with the real code, on a transport of the test's own. */
function sendNextThrough(page, sender) {
  const answer = async (route) => {
    const result = await sendEditorPush(route.request().postDataJSON().data, Date.now(), sender);
    await route.fulfill({ json: { result } });
  };
  return page.route('**/sendPush', answer, { times: 1 });
}

test('the banner goes to the story just pushed, although a newer one is breaking', async ({
  page,
  newDevice,
}) => {
  await publish([{ title: SNOW }, { title: PRICES, publishedAt: Date.now() - HOUR }]);
  await addDevices(1);
  await openConsole(page, '/articles');
  const dialog = page.getByRole('dialog');

  await button(rowOf(page, SNOW), 'Breaking').click();
  await dialog.getByRole('checkbox').uncheck();
  await button(dialog, 'Mark as breaking').click();
  await button(rowOf(page, PRICES), 'Breaking').click();
  await button(dialog, 'Mark and send').click();
  await button(dialog, 'Done').click();

  await goTo(page, 'Desk');
  await expect(page.getByRole('region', { name: 'Breaking banner' })).toContainText(PRICES);
  const phone = await newDevice();
  await phone.goto('/');
  await expect(phone.getByRole('button', { name: /^BREAKING/ })).toContainText(PRICES);
});

test('a push that the transport never answered is unconfirmed, and can be sent again', async ({
  page,
}) => {
  await publish([{ title: SNOW }]);
  await addDevices(3, { timezone: zoneAt(12) });
  await openConsole(page, '/articles');
  const dialog = page.getByRole('dialog');
  await sendNextThrough(page, aSender({ afterBatch: () => Promise.reject(new Error('Reset')) }));

  await button(rowOf(page, SNOW), 'Send a push').click();
  await button(dialog, 'Send').click();
  await expect(dialog).toContainText(/Unconfirmed.*didn't answer for 3 devices/);
  await button(dialog, 'Done').click();

  await goTo(page, 'Pushes');
  await expect(rowOf(page, SNOW)).toContainText('0 devicesUnconfirmed: 3');
  await button(page, 'Send again').click();
  await expect(dialog).toContainText(/0 recipients.*Earlier push unconfirmed3/);
  await expect(button(dialog, 'Send')).toBeDisabled();
  await dialog.getByRole('checkbox', { name: 'Also send to 3 unconfirmed devices' }).check();
  await expect(dialog).toContainText('3 recipients');
  await expectAccessible(page);
  await button(dialog, 'Send').click();
  await expect(dialog).toContainText('Sent to 3 devices');
});

test('a push that would reach nobody is refused with the reason, and not recorded', async ({
  page,
}) => {
  await publish([{ title: SNOW }]);
  await addDevices(1, { timezone: zoneAt(12) });
  await openConsole(page, '/articles');
  const dialog = page.getByRole('dialog');

  await button(rowOf(page, SNOW), 'Send a push').click();
  await expect(dialog).toContainText('1 recipient');
  const [device] = await refs.devices.listDocuments();
  await device.update({ timezone: zoneAt(2) });
  await button(dialog, 'Send').click();
  await expect(dialog.getByRole('alert')).toContainText('Nothing was sent: from 23:00 to 07:00');
  await button(dialog, 'Cancel').click();

  await button(rowOf(page, SNOW), 'Send a push').click();
  await expect(dialog).toContainText(/0 recipients.*won't be sent.*Quiet hours/);
  await expect(button(dialog, 'Send')).toBeDisabled();
  await button(dialog, 'Cancel').click();
  await goTo(page, 'Pushes');
  await expect(page.getByText('No pushes yet.')).toBeVisible();
});

test('while the transport hangs, the dialog closes and the history shows the progress', async ({
  page,
}) => {
  const [article] = await publish([{ title: SNOW }]);
  await addDevices(BATCH_SIZE + 10, { timezone: zoneAt(12) });
  await openConsole(page, '/articles');
  let answer;
  const hanging = new Promise((resolve) => (answer = resolve));
  await sendNextThrough(page, aSender({ afterBatch: (batch) => batch === 2 && hanging }));

  await button(rowOf(page, SNOW), 'Send a push').click();
  await button(page.getByRole('dialog'), 'Send').click();
  await expectToast(page, 'The push is going out.');
  await goTo(page, 'Pushes');

  const row = rowOf(page, SNOW);
  await expect(row).toContainText(/Still sending.*250 of 260 done/);
  await expect(row.getByRole('link')).toHaveAttribute('href', article.url);
  answer();
  await expectToast(page, 'Sent to 260 devices');
  await expect(row.getByRole('progressbar')).toBeHidden();
});
