import { HOUR, MINUTE } from '@vrelo/core';
import { keepSuggestedLinks } from '../../backend/src/news/suggestedLinks';
import { createTopic } from '../../backend/src/news/editTopics';
import { addDevices } from '../../backend/src/push/test/devices';
import { expectAccessible } from '../support/axe';
import { calledName, expectToast, goTo, openConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { publish } from '../support/newsroom';
import { button } from '../support/screen';

const SNOW = 'Snijeg zatvorio prevoj Karaula za sav saobraćaj';
const DERBY = 'Derbi završen bez golova';
const FAIR = 'Održan <u>sajam</u> meda';

const reportsOf = (title, sourceIds) =>
  sourceIds.map((sourceId, index) => ({
    title,
    sourceId,
    publishedAt: Date.now() - (index + 1) * MINUTE,
  }));

const itemsOf = (page, name) => page.getByRole('list', { name }).getByRole('listitem');
const banner = (page) => page.getByRole('region', { name: 'Breaking banner' });

function watchCalls(page) {
  const names = [];
  page.on('request', (request) => calledName(request) && names.push(calledName(request)));
  return names;
}

test("from signing in, two clicks flag and push the day's biggest story", async ({ page }) => {
  await publish([
    ...reportsOf(SNOW, ['una', 'vrbas', 'neretva']),
    { title: DERBY, publishedAt: Date.now() - 3.5 * HOUR },
  ]);
  await addDevices(2);
  await openConsole(page);
  const stories = itemsOf(page, 'Top stories');
  await expect(stories).toHaveText([
    /^1Snijeg.*25 points: 15 for 3 sources \+ 10 for freshness/,
    /^2Derbi.*12 points: 5 for 1 source \+ 7 for freshness/,
  ]);
  await expect(itemsOf(page, 'Rising')).toHaveText([/^Snijeg.*\+3 sources in an hour/]);
  await expect(banner(page)).toContainText('Readers see none.');
  await expectAccessible(page);

  await button(stories.first(), 'Breaking').click();
  await button(page, 'Mark and send').click();

  await expect(page.getByRole('dialog')).toContainText('Sent to 2 devices');
  await button(page, 'Done').click();
  await expect(banner(page)).toContainText(new RegExp(`${SNOW}.*Pushed just now`));
  await expect(stories).toHaveText([/^1Derbi/, /^2Snijeg.*65 points.*not to repeat the banner/]);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 740 });
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('the desk keeps itself current, and a flag reloads nothing else', async ({ page }) => {
  await page.clock.install();
  await openConsole(page);
  await expect(page.getByText('No articles from the last 24 hours.')).toBeVisible();
  await expect(page.getByText('Nothing to decide.')).toBeVisible();

  await publish([{ title: DERBY }]);
  await page.clock.fastForward(MINUTE);
  const stories = itemsOf(page, 'Top stories');
  await expect(stories).toHaveText([/Derbi/]);

  const calls = watchCalls(page);
  await button(stories, 'Top story').click();
  await expect(stories).toContainText('45 points: 30 as a top story');
  expect(calls).toEqual(['changeArticle', 'readDesk']);
});

test('the digest is previewed as it would go out, or said to be too short', async ({ page }) => {
  await publish([{ title: DERBY }, { title: FAIR }]);
  await openConsole(page);
  const dialog = page.getByRole('dialog');
  await button(page, 'Preview the digest').click();
  await expect(dialog).toContainText('No digest would go out now.');
  await button(dialog, 'Close').click();

  await publish(reportsOf(SNOW, ['una', 'vrbas']));
  await button(page, 'Preview the digest').click();

  await expect(dialog).toContainText(`Subject: Daily digest · ${SNOW}`);
  const headlines = dialog.frameLocator('iframe').getByRole('heading', { level: 2 });
  await expect(headlines).toHaveCount(3);
  await expect(headlines.filter({ hasText: FAIR })).toBeAttached();
});

test('one click accepts a suggestion, or dismisses it for good', async ({ page }) => {
  const [snow, derby, fair] = await publish([{ title: SNOW }, { title: DERBY }, { title: FAIR }]);
  await createTopic({ id: 'winter', title: 'Zima' }, [snow.id], Date.now());
  await createTopic({ id: 'league', title: 'Liga' }, [derby.id], Date.now());
  const suggestedLinks = [
    { kind: 'merge', id: 'league', topicId: 'winter', likelihood: 0.6 },
    { kind: 'join', id: fair.id, topicId: 'winter', likelihood: 0.5 },
  ];
  await keepSuggestedLinks(suggestedLinks);
  await openConsole(page);
  const suggestions = itemsOf(page, 'Suggestions');
  await expect(suggestions).toHaveText([/^One topic\?Liga.*Zima/, /^Part of.*sajam.*Zima/]);
  await expectAccessible(page);

  await button(suggestions.first(), 'Dismiss').click();
  await expect(suggestions).toHaveCount(1);
  await button(suggestions, 'Add to the topic').click();
  await expectToast(page, 'Added to the topic.');

  await keepSuggestedLinks(suggestedLinks);
  await page.reload();
  await expect(page.getByText('Nothing to decide.')).toBeVisible();
  await goTo(page, 'Topics');
  await expect(page.getByRole('row', { name: 'Zima' })).toContainText('2 articles');
  await expect(page.getByRole('row', { name: 'Liga' })).toContainText('1 article');
});

test('a report is parted from its event, and the two events are joined again', async ({ page }) => {
  await publish([...reportsOf(SNOW, ['una', 'vrbas', 'neretva']), { title: DERBY, summary: '' }]);
  await openConsole(page);
  const dialog = page.getByRole('dialog');
  const story = itemsOf(page, 'Top stories').first();

  await button(story, /^Event with 3 sources/).click();
  await button(dialog.getByRole('listitem').filter({ hasText: 'Vrbas info' }), 'Part').click();
  await expect(dialog.getByRole('listitem')).toHaveText([/Una press/, /Neretva/]);
  await expectAccessible(page);
  await button(dialog, 'Close').click();

  await button(story, /^Event with 2 sources/).click();
  await button(dialog, 'Join another event').click();
  await expect(dialog.getByRole('radio').first()).toHaveAccessibleName(/Vrbas info.*Similar/);
  await dialog.getByRole('radio').first().check();
  await expectAccessible(page);
  await button(dialog, 'Join').click();
  await expect(button(story, /^Event with 3 sources/)).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("the console gives Sarajevo's date and time", async ({ page }) => {
    const evening = new Date(Date.now() - 24 * HOUR).setUTCHours(23, 30, 0, 0);
    const inSarajevo = (parts) =>
      new Date(evening).toLocaleString('en-GB', { timeZone: 'Europe/Sarajevo', ...parts });
    const weekday = inSarajevo({ weekday: 'long' });
    await publish([{ title: DERBY, publishedAt: evening }]);
    await openConsole(page, '/articles');
    await expect(page.locator('time')).toHaveAttribute(
      'title',
      new RegExp(`^${weekday},.*${inSarajevo({ timeStyle: 'short' })}$`),
    );

    await page.clock.setFixedTime(evening);
    for (const name of ['Desk', 'Overview']) {
      await goTo(page, name);
      await expect(page.getByRole('main')).toContainText(`${name}${weekday},`);
    }
  });
});
