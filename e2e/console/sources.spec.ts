import { DAY } from '@vrelo/core';
import { refs } from '../../backend/src/db/refs';
import { loadCatalogue } from '../../backend/src/sources/storedSources';
import { startSamplePortals } from '../../dev/portals/samplePortals';
import { currentStack, portalsOrigin } from '../../dev/stack/environment';
import { runJob } from '../../dev/stack/jobs';
import { expectAccessible } from '../support/axe';
import { expectToast, goTo, openConsole, rowOf } from '../support/console';
import { expect, test } from '../support/fixtures';
import { button } from '../support/screen';

const urlOf = (path) => `${portalsOrigin(currentStack())}/${path}`;

let portals;
test.beforeAll(async () => {
  const stack = currentStack();
  portals = await startSamplePortals({
    bindHost: '127.0.0.1',
    origin: portalsOrigin(stack),
    port: stack.ports.portals,
  });
});
test.afterAll(() => portals.close());

test('an editor tests a feed, adds its source and gives it a logo', async ({ page }) => {
  await openConsole(page, '/sources');
  await expect(page.getByText('No sources yet.')).toBeVisible();
  await button(page, 'Add source').click();
  const form = page.getByRole('dialog', { name: 'Add source' });
  const trial = page.getByRole('dialog', { name: 'Test feed' });

  await form.getByLabel('Home page').fill('una');
  await button(form, 'Save').click();
  await expect(form.getByLabel('Name')).toHaveAccessibleDescription('Fill this in.');
  await expect(form.getByLabel('Home page')).toHaveAccessibleDescription(/Enter one web address/);
  await expectAccessible(page);

  await form.getByLabel('Name').fill('Una <b>press</b>');
  await form.getByLabel('Home page').fill(urlOf('una'));
  await form.getByLabel('Address of feed 1').fill(urlOf('una'));
  await button(form, 'Test feed').click();
  await expect(trial).toContainText('This is a web page, not a feed.');
  await page.keyboard.press('Escape');

  await form.getByLabel('Address of feed 1').fill(`<${urlOf('una/feed')}>`);
  await button(form, 'Test feed').click();
  await expect(trial.getByRole('listitem').first()).toContainText('Would be added');
  const [, listed] = /lists (\d+ articles)/.exec(await trial.getByRole('status').innerText());
  await expectAccessible(page);
  await button(trial, 'Close').click();
  await button(form, 'Save').click();

  const row = rowOf(page, 'Una <b>press</b>');
  await expect(row).toContainText('Not read yet');
  await button(row, 'Edit Una <b>press</b>').click();
  await page.getByLabel('Logo address').fill(urlOf('drina/logo.png'));
  await button(page, 'Add another feed').click();
  await page.getByLabel('Address of feed 2').fill(urlOf('una/feed'));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This feed is already listed above.');
  await button(page, 'Remove feed 2').click();
  await button(page, 'Save').click();
  await expectToast(page, 'Una <b>press</b> is saved.');

  await runJob(currentStack(), 'ingest');
  await page.reload();
  await expect(row).toContainText(`Working${listed}`);
  await expect(row.locator('img')).toHaveAttribute('src', urlOf('drina/logo.png'));

  const [health] = (await refs.lastIngestion.get()).get('feeds');
  await refs.lastIngestion.update({ feeds: [{ ...health, newestItemAt: Date.now() - 6 * DAY }] });
  await page.reload();
  await expect(row).toContainText('its newest article was published 6 days ago.');
});

test('a failing feed is explained in both languages, and its source can be disabled', async ({
  page,
}) => {
  const [working, moved] = portals.catalogue;
  const feeds = [{ url: urlOf(`${moved.id}/rss`), section: null }];
  await loadCatalogue([working, { ...moved, feeds }], Date.now());
  await runJob(currentStack(), 'ingest');
  await openConsole(page, '/sources');
  const row = rowOf(page, moved.name);

  await expect(row).toContainText('The portal has no feed at this address. (HTTP 404)');
  await expectAccessible(page);
  await button(rowOf(page, working.name), 'Test feed').click();
  await expect(page.getByRole('dialog').getByRole('listitem').last()).toContainText(
    'Already stored',
  );
  await button(page, 'Close').click();

  await button(page, 'Failing 1').click();
  await page.reload();
  await expect(row).toBeVisible();
  await expect(rowOf(page, working.name)).toBeHidden();
  await button(row, `Edit ${moved.name}`).click();
  await page.getByLabel('Address of feed 1').fill(working.feeds[0].url);
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Another source already reads one of these feeds.',
  );
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();

  await row.getByRole('switch').click();
  await expect(page.getByText('No feed is failing.')).toBeVisible();
  await goTo(page, 'Overview');
  await page.getByRole('link', { name: 'Working feeds 1 of 1' }).click();
  await button(page, 'Disabled 1').click();
  await expect(row).toContainText('Paused');
  await row.getByRole('switch', { checked: false }).click();
  await expectToast(page, `${moved.name} is enabled.`);

  await button(page, 'All 2').click();
  await page.getByText('Bosanski').click();
  await expect(row).toContainText('Portal nema feed na ovoj adresi.');
});

test("a home page leads to its portal's sitemap, and a failing feed to one that works", async ({
  page,
}) => {
  const [miljacka] = portals.catalogue;
  const feeds = [{ url: urlOf('miljacka/rss'), section: null }];
  await loadCatalogue([{ ...miljacka, feeds }], Date.now());
  await runJob(currentStack(), 'ingest');
  await openConsole(page, '/sources');

  await button(rowOf(page, 'Miljacka'), 'Find feeds').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText('miljacka/feed');
  await expectAccessible(page);
  await button(page, 'Use this feed').click();
  await expect(rowOf(page, 'Miljacka')).toContainText('Working');

  await button(page, 'Add source').click();
  const form = page.getByRole('dialog', { name: 'Add source' });
  await form.getByLabel('Name').fill('Sana');
  await form.getByLabel('Home page').fill(urlOf('sana'));
  await form.getByLabel('City').fill('Prijedor');
  await button(form, 'Test feed').click();
  await button(page, 'Use this feed').click();
  await expect(form.getByLabel('Address of feed 1')).toHaveValue(urlOf('sana/news-sitemap.xml'));
  await button(form, 'Save').click();
  await expect(rowOf(page, 'Sana')).toContainText('Prijedor');
});

test("another portal's feed gets a warning, and a colleague's change outlasts a later save", async ({
  page,
}) => {
  const [miljacka, neretva] = portals.catalogue;
  await loadCatalogue([miljacka, neretva], Date.now());
  await openConsole(page, '/sources');
  await button(page, 'Edit Miljacka').click();

  await page.getByLabel('Address of feed 1').fill(urlOf('neretva/sport/feed'));
  await button(page, 'Save').click();
  const warning = page.getByRole('dialog', { name: "Is this another portal's feed?" });
  await expect(warning).toContainText('belongs to Neretva.');
  await expectAccessible(page);
  await button(warning, 'Cancel').click();
  await page.getByLabel('Address of feed 1').fill(miljacka.feeds[0].url);

  const setup = refs.sourceSetups.doc('miljacka');
  const added = { url: urlOf('miljacka/sport/feed'), section: 'sport' };
  await setup.update({ feeds: [...miljacka.feeds, added] });
  await page.getByLabel('Encoding').selectOption('windows-1250');
  await button(page, 'Add a section').click();
  await page.getByLabel('Section 1', { exact: true }).fill('Globus');
  await page.getByLabel('Category 1').selectOption('World');
  await button(page, 'Save').click();
  await expectToast(page, 'Miljacka is saved.');
  expect((await setup.get()).data()).toMatchObject({
    feeds: [{ encoding: 'windows-1250' }, added],
    sectionMap: { globus: 'world' },
  });
});
