import { addDevices } from '../../backend/src/push/test/devices';
import { expectToast, goTo, openConsole, rowOf } from '../support/console';
import { expect, test } from '../support/fixtures';
import { publish } from '../support/newsroom';
import { button, heading } from '../support/screen';

// Each also holds something that the translation library would read as its own syntax.
const TITLE = '<u>Budžet</u> &amp; <img src=x> {{count}} $&';
const TOPIC = '<u>Finansije</u> {{title}} $t(all)';
const SOURCE = '<u>Una</u> {{name}} $t(add)';

test("markup in a title, a topic and a source's name stays text", async ({ page, newDevice }) => {
  await publish([{ title: TITLE, sourceId: 'una' }]);
  await addDevices(1);
  await openConsole(page, '/sources');
  const main = page.getByRole('main');
  const dialog = page.getByRole('dialog');

  async function expectAsText(place, ...texts) {
    for (const text of texts) await expect(place).toContainText(text);
    await expect(place.page().locator('u, img[src=x]')).toHaveCount(0);
  }

  await button(page, 'Edit Una press').click();
  await dialog.getByLabel('Name').fill(SOURCE);
  await button(dialog, 'Save').click();
  await expectToast(page, `${SOURCE} is saved.`);
  await button(page, `Edit ${SOURCE}`).click();
  await expectAsText(dialog, `Edit ${SOURCE}`);
  await button(dialog, 'Cancel').click();

  await goTo(page, 'Articles');
  await button(rowOf(page, TITLE), 'Breaking').click();
  await expectAsText(dialog, TITLE, SOURCE);
  await button(dialog, 'Mark and send').click();
  await expectAsText(dialog, `Sent to 1 device${TITLE}`);
  await button(dialog, 'Done').click();

  await page.getByRole('checkbox', { name: `Choose: ${TITLE}` }).check();
  await button(page, 'New topic').click();
  await dialog.getByRole('textbox', { name: 'Title' }).fill(TOPIC);
  await button(dialog, 'Create topic').click();
  await page.getByRole('link', { name: `Topic: ${TOPIC}` }).click();
  await expect(heading(page, TOPIC)).toBeVisible();
  await expect(page).toHaveTitle(`${TOPIC} · Vrelo Newsroom`);
  await expectAsText(main, TITLE, SOURCE);
  await button(page, 'Merge').click();
  await expectAsText(dialog, `“${TOPIC}”`);
  await button(dialog, 'Cancel').click();
  const topicId = page.url().split('/').at(-1);

  await goTo(page, 'Pushes');
  await expectAsText(main, 'History', TITLE);
  await goTo(page, 'Overview');
  await expectAsText(main, 'Latest pushes', TITLE);
  await goTo(page, 'Desk');
  await expectAsText(main, 'Top stories', TITLE, SOURCE);

  const phone = await newDevice();
  await phone.goto(`/topic/${topicId}`);
  await expectAsText(phone.locator('body'), TOPIC, TITLE, SOURCE);
});
