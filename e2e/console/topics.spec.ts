import { DAY, MINUTE } from '@vrelo/core';
import { createTopic } from '../../backend/src/news/editTopics';
import { runUpkeep } from '../../backend/src/upkeep/runUpkeep';
import { expectAccessible } from '../support/axe';
import { expectToast, goTo, openConsole, rowOf } from '../support/console';
import { expect, test } from '../support/fixtures';
import { idsOf, publish, series } from '../support/newsroom';
import { button } from '../support/screen';

const DRAFT = 'Vlada utvrdila nacrt budžeta';
const UNIONS = 'Синдикати незадовољни буџетом';
const DERBY = 'Derbi završen bez golova';
const FLOOD = 'Rijeka se izlila kod Maglaja';

const rows = (page) => page.locator('tbody tr');

test('an editor makes a topic, renames it and takes its articles out', async ({ page }) => {
  await publish([{ title: DRAFT }, { title: UNIONS, sourceId: 'vrbas' }, { title: DERBY }]);
  await openConsole(page, '/topics');
  await expect(page.getByText('No topics yet.')).toBeVisible();
  const dialog = page.getByRole('dialog');

  await button(page, 'New topic').click();
  await dialog.getByLabel('Title').fill('Budžet');
  await button(dialog, 'Create topic').click();
  await expect(dialog.getByRole('alert')).toHaveText('Choose between 1 and 100 articles.');
  await dialog.getByRole('checkbox', { name: DRAFT }).check();
  await dialog.getByRole('searchbox').fill('sindikat');
  await page.keyboard.press('Enter');
  await expect(dialog.getByRole('checkbox')).toHaveCount(1);
  await dialog.getByRole('checkbox', { name: UNIONS }).check();
  await expectAccessible(page);
  await button(dialog, 'Create topic').click();
  await expect(page.getByText('2 articles · 2 sources')).toBeVisible();
  await expect(rows(page)).toHaveCount(2);
  await expectAccessible(page);

  await button(page, 'Rename').click();
  await dialog.getByLabel('Title').fill(' Budžet  <za> 2027.');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Budžet <za> 2027.');

  await button(rowOf(page, UNIONS), 'Take out of topic').click();
  await expect(page.getByText('1 article · 1 source')).toBeVisible();
  await expect(page.getByRole('link', { name: DRAFT })).toBeFocused();
  await button(rowOf(page, DRAFT), 'Take out of topic').click();
  await button(dialog, 'Take out and delete topic').click();
  await expect(page.getByText('This topic no longer exists.')).toBeVisible();
});

test("taking out the only article of a topic's last page turns back a page", async ({ page }) => {
  const ids = (await publish(series('Vodostaj', 21))).map(({ id }) => id);
  await createTopic({ id: 'floods', title: 'Poplave' }, ids, Date.now());
  await openConsole(page, '/topics/floods');
  await button(page, 'Next').click();
  await button(rowOf(page, 'Vodostaj 21'), 'Take out of topic').click();
  await expect(rows(page)).toHaveCount(20);
  await expect(button(page, 'Next')).toBeHidden();
});

test("an archived topic is found and revived, and a merged one's link leads to its successor", async ({
  page,
}) => {
  const now = Date.now();
  const [draft, flood] = await publish([
    { title: DRAFT, publishedAt: now - 8 * DAY },
    { title: FLOOD, sourceId: 'una' },
    { title: UNIONS },
  ]);
  await createTopic({ id: 'budget', title: 'Javne finansije' }, [draft.id], now);
  await createTopic({ id: 'floods', title: 'Poplave' }, [flood.id], now);
  await runUpkeep(now);
  await openConsole(page, '/topics');
  const dialog = page.getByRole('dialog');
  await expect(rows(page)).toHaveText([/Poplave.*Active/, /Javne finansije.*Archived/]);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('maglaj');
  await expect(rows(page)).toHaveText([/Poplave/]);
  await page.getByRole('combobox', { name: 'Status' }).selectOption('Archived');
  await expect(page.getByText('Nothing matches.')).toBeVisible();
  await page.getByRole('searchbox').fill('финансије');
  await page.getByRole('link', { name: 'Javne finansije' }).click();

  await expect(page.getByText('This topic is archived')).toBeVisible();
  await button(page, 'Add articles').click();
  await expect(dialog.getByRole('checkbox', { name: DRAFT })).toBeDisabled();
  await dialog.getByRole('checkbox', { name: UNIONS }).check();
  await button(dialog, 'Add').click();
  await expect(page.getByText('This topic is archived')).toBeHidden();

  await button(page, 'Merge').click();
  await expect(dialog.getByRole('radio', { name: 'Javne finansije' })).toBeDisabled();
  await dialog.getByRole('radio', { name: 'Poplave' }).check();
  await expectAccessible(page);
  await button(dialog, 'Merge').click();
  await expect(page).toHaveURL(/topics\/floods$/);
  await expect(rows(page)).toHaveCount(3);

  await goTo(page, 'Topics');
  await page.getByText('Bosanski').click();
  await expect(rows(page)).toHaveText([/Poplave.*3 članka.*Aktivna/]);
});

test('topics sort by size, and the way back from one leads to its page of the list', async ({
  page,
}) => {
  const ids = idsOf(await publish(series('Vodostaj', 22)));
  const members = [...ids.slice(0, 20).map((id) => [id]), ids.slice(20)];
  for (const [index, articleIds] of members.entries())
    await createTopic({ id: `t${index}`, title: `Tema ${index + 1}.` }, articleIds, Date.now());
  await openConsole(page, '/topics');
  await expect(rows(page).first()).toContainText('Tema 1.');

  await page.getByRole('combobox', { name: 'Order' }).selectOption('Largest first');
  await expect(rows(page).first()).toContainText(/Tema 21\..*2 articles/);
  await button(page, 'Next').click();
  await expect(rows(page)).toHaveCount(1);
  await rows(page).getByRole('link').click();
  await expect(page.getByText('1 article · 1 source · 1 event')).toBeVisible();
  await page.reload();
  await page.getByRole('link', { name: 'All topics' }).click();

  await expect(page.getByText('Page 2')).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Order' })).toHaveValue('size');
});

test("a topic's page flags its articles, and offers a similar topic first to merge into", async ({
  page,
}) => {
  const titles = { budget: DRAFT, derby: DERBY, floods: FLOOD, vote: 'Nacrt budžeta pred vladom' };
  for (const [index, [id, title]] of Object.entries(titles).entries()) {
    const articles = await publish([{ title, summary: '', publishedAt: Date.now() - index * DAY }]);
    await createTopic({ id, title }, idsOf(articles), Date.now());
  }
  await openConsole(page, '/topics/budget');

  await button(rowOf(page, DRAFT), 'Top story').click();
  await expect(button(rowOf(page, DRAFT), 'Top story')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Merge').click();
  await expect(page.getByRole('dialog').locator('label:has([type=radio])')).toHaveText([
    /^Nacrt budžeta.*Similar$/,
    /^Vlada.*This topic/,
    /^Derbi/,
    /^Rijeka/,
  ]);
});

test("an event's reports stand together, and leave the topic as one card", async ({ page }) => {
  const drafts = [
    { title: FLOOD },
    { title: DERBY, summary: '' },
    { title: FLOOD, sourceId: 'una' },
  ];
  const articles = await publish(
    drafts.map((it, age) => ({ ...it, publishedAt: Date.now() - age * MINUTE })),
  );
  await createTopic({ id: 'week', title: 'Sedmica' }, idsOf(articles), Date.now());
  await openConsole(page, '/topics/week');
  await expect(rows(page)).toHaveText([/^Rijeka/, /^Rijeka/, /^Derbi/]);
  await expectAccessible(page);

  await button(page, 'Take the whole event out of topic').click();

  await expectToast(page, 'The event is taken out of the topic.');
  await expect(rows(page)).toHaveText([/^Derbi/]);
  await goTo(page, 'Articles');
  await expect(button(page, /^Event with 2 sources/)).toHaveCount(2);
});
