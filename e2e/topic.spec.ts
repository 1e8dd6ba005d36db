import { DAY, HOUR, MINUTE, TOPIC_EVENTS_LISTED } from '@vrelo/core';
import { addToTopic, createTopic, mergeTopics } from '../backend/src/news/editTopics';
import { archiveQuietTopics } from '../backend/src/upkeep/runUpkeep';
import { expectAccessible } from './support/axe';
import { cutOffBackend, reachBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  END,
  headline,
  headlinesInView,
  OFFLINE,
  passAMinute,
  readDownTo,
  storePreferences,
} from './support/lists';
import { idsOf, publish, series, titlesOf } from './support/newsroom';
import { button, heading, openTab, shown } from './support/screen';

const SOURCES = ['miljacka', 'neretva', 'vrbas'];
const BUDGET = { id: 'budzet', title: 'Usvajanje budžeta' };

/** Its articles come from the three sources in turn, newest first. */
async function publishTopic(topic, name, count) {
  const articles = await publish(
    series(name, count).map((article, index) => ({ ...article, sourceId: SOURCES[index % 3] })),
  );
  await createTopic(topic, idsOf(articles), Date.now());
  return articles;
}

/** One event: the same headline from each source in turn, a minute apart. */
const reportsOf = (title, age, sourceIds = SOURCES) =>
  sourceIds.map((sourceId, index) => ({
    ...{ title, sourceId, summary: `${title}, javlja ${sourceId}.` },
    publishedAt: Date.now() - age + index * MINUTE,
  }));

const ADOPTED = 'Parlament usvojio budžet nakon cjelonoćne rasprave';
const reports = (page) => page.locator('[data-testid=report]:not([aria-hidden=true] *)');
const groups = (page) => page.getByRole('heading', { level: 2 });

test('acceptance check 11: up to 5 related stories, and Topic lists them newest first', async ({
  page,
}) => {
  const articles = await publishTopic(BUDGET, 'Sjednica', 25);
  await publish([{ title: 'Otvorena nova staza', summary: '' }]);
  await page.goto(`/article/${articles[1].id}`);

  const related = page.getByTestId('related-stories').getByTestId('article-title');
  await expect(related).toHaveText(titlesOf(articles.toSpliced(1, 1).slice(0, 5)));
  await expectAccessible(page);
  await button(page, 'Follow').click();
  await page.getByRole('button', { name: BUDGET.title }).click();

  await expect(page).toHaveURL('/topic/budzet');
  await expect(page.getByText('25 articles · 3 sources')).toBeVisible();
  await expect(button(page, 'Following topic')).toBeVisible();
  await expect(headline(page, 'Sjednica 1')).toBeVisible();
  await expectAccessible(page);
  expect(await readDownTo(page, END)).toEqual(titlesOf(articles));

  await headline(page, 'Sjednica 25').click();
  await expect(page.getByRole('heading', { name: 'Sjednica 25' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(headline(page, 'Sjednica 25')).toBeInViewport();
});

test('Back from the article that led to a topic returns to the timeline', async ({ page }) => {
  await publishTopic(BUDGET, 'Sjednica', 2);
  await page.goto('/category/bih');
  await headline(page, 'Sjednica 1').click();
  await page.getByRole('button', { name: BUDGET.title }).click();
  await expect(heading(page, BUDGET.title)).toBeVisible();
  await headline(page, 'Sjednica 1').click();
  await expect(heading(page, 'Sjednica 1')).toBeVisible();

  await button(page, 'Back').click();

  await expect(heading(page, BUDGET.title)).toBeVisible();
});

test('the sheet waits for a reader who opens a report, and a topic of one event is unfolded', async ({
  page,
}) => {
  await publish(reportsOf(ADOPTED, HOUR));
  await page.goto('/');
  await page.getByRole('button', { name: /^\+2/ }).last().click();
  const sheet = page.getByRole('dialog', { name: 'How portals report it' });
  await expect(reports(sheet)).toHaveText([/javlja vrbas/, /javlja neretva/, /First to report/]);
  await expectAccessible(page);

  await reports(sheet).last().click();
  await expect(button(page, 'Read full story at Miljacka')).toBeVisible();
  await expect(page.getByRole('button', { name: /^How portals.*3 sources/ })).toBeVisible();
  await button(page, 'Back').click();
  await sheet.getByRole('button', { name: /^Topic · 3 sources/ }).click();

  await expect(page.getByTestId('scrim')).toHaveCount(0);
  await expect(shown(page, `${ADOPTED}, javlja vrbas.`)).toBeVisible();
  await expect(reports(page)).toHaveText([/javlja neretva/, /javlja miljacka/]);
});

test('a link to the first report leads to the later ones, which no list has loaded', async ({
  page,
}) => {
  const [first] = await publish([...reportsOf(ADOPTED, 2 * DAY), ...series('Vijest', 45)]);
  await page.goto(`/article/${first.id}`);

  await page.getByRole('button', { name: /^How portals.*3 sources/ }).click();

  await expect(reports(page)).toHaveText([/javlja vrbas/, /javlja neretva/, /First to report/]);
});

test('a timeline groups its events by day, and each opens in place', async ({ page }) => {
  const articles = await publish([
    ...reportsOf('Opozicija najavila žalbu', 0, ['una']),
    ...reportsOf(ADOPTED, 3 * DAY),
  ]);
  await createTopic(BUDGET, idsOf(articles), Date.now());
  await page.goto('/topic/budzet');
  await expect(page.getByText(/^4 articles · 4 sources · since \w+day$/)).toBeVisible();
  await expect(groups(page)).toHaveText(['TODAY', /DAY, \d+/]);
  await expect(reports(page)).toHaveCount(0);

  await headline(page, ADOPTED).click();
  await expect(reports(page)).toHaveText([/Neretva/, /Miljacka.*First to report/]);
  await expect(page).toHaveURL('/topic/budzet');
  await expectAccessible(page);

  await page.getByRole('button', { expanded: true }).click();
  await expect(reports(page)).toHaveCount(0);
});

test("Saved counts a topic's new events as they come, and one visit marks and clears them", async ({
  page,
}) => {
  await publishTopic(BUDGET, 'Sjednica', 2);
  await storePreferences(page, { hiddenSourceIds: ['vrbas'] });
  await page.clock.install();
  await page.goto('/topic/budzet');
  await expect(headline(page, 'Sjednica 1')).toBeVisible();
  await button(page, 'Follow topic').click();
  await button(page, 'Back').click();
  await openTab(page, 'Saved');
  const tile = page.getByTestId('topic-tile');
  await expect(tile).toContainText('2 articles');

  const later = await publish([
    { title: 'Opozicija najavila žalbu', summary: '', sourceId: 'una' },
    { title: 'Sindikati traže sastanak', summary: '', sourceId: 'vrbas' },
  ]);
  await addToTopic(BUDGET.id, idsOf(later), Date.now());
  await passAMinute(page);
  await expect(tile).toContainText(/3 articles.*1 new event$/);

  await page.reload();
  await tile.getByText('1 new event').click();
  await expect(groups(page)).toContainText(['NEW SINCE YOUR LAST VISIT', /TODAY|YESTERDAY/]);
  await button(page, 'Back').click();
  await expect(tile).not.toContainText('new event');
  await tile.click();
  await expect(groups(page).first()).toHaveText(/TODAY|YESTERDAY/);
});

test('a hidden source leaves the timeline, its counts and the related stories', async ({
  page,
}) => {
  await publishTopic(BUDGET, 'Sjednica', 5);
  await storePreferences(page, { hiddenSourceIds: ['neretva'] });
  await page.goto('/topic/budzet');

  await expect(page.getByText('3 articles · 2 sources')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Miljacka, Vrbas info' })).toBeVisible();
  expect(await readDownTo(page, END)).toEqual(['Sjednica 1', 'Sjednica 3', 'Sjednica 4']);

  await headline(page, 'Sjednica 1').click();
  const related = page.getByTestId('related-stories').getByTestId('article-title');
  await expect(related).toHaveText(['Sjednica 3', 'Sjednica 4']);
});

test('an open topic gains articles, follows a merge, and is archived in the end', async ({
  page,
}) => {
  await publishTopic(BUDGET, 'Sjednica', 2);
  await publishTopic({ id: 'amandmani', title: 'Rasprava o amandmanima' }, 'Prijedlog', 1);
  await page.clock.install();
  await page.goto('/topic/amandmani');
  await button(page, 'Follow topic').click();
  await expect(page.getByText(END)).toBeVisible();

  const [late] = await publish([
    { title: 'Glasanje odgođeno', sourceId: 'una' },
    { title: 'Snijeg' },
  ]);
  await addToTopic('amandmani', [late.id], Date.now());
  await passAMinute(page);
  await button(page, '1 new story').click();
  await expect(page.getByText('2 articles · 2 sources')).toBeVisible();
  expect(titlesOf(await headlinesInView(page))).toEqual([late.title, 'Prijedlog 1']);

  await mergeTopics('amandmani', BUDGET.id, Date.now());
  await passAMinute(page);
  await expect(page.getByRole('heading', { name: BUDGET.title })).toBeVisible();
  await expect(page.getByText('4 articles · 3 sources')).toBeVisible();

  await archiveQuietTopics(Date.now() + 8 * DAY);
  await page.reload();
  await expect(page.getByText('This topic is archived')).toBeVisible();
  await button(page, 'Following topic').click();
  await expect(page.getByRole('button', { name: /^Follow/ })).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('after a restart offline, a topic shows what the device holds until Retry brings the rest', async ({
  page,
}) => {
  const [recent, old] = await publish([
    ...reportsOf('Opozicija najavila žalbu', 0, ['una']),
    ...reportsOf(ADOPTED, 2 * DAY, ['vrbas']),
    ...series('Vijest', 45),
  ]);
  await createTopic(BUDGET, idsOf([recent, old]), Date.now());
  await page.goto('/topic/budzet');
  await button(page, 'Follow topic').click();
  await button(page, 'Back').click();
  await expect(headline(page, 'Vijest 1').last()).toBeVisible();

  await cutOffBackend(page);
  await page.goto('/saved');
  await page.getByTestId('topic-tile').click();
  await expect(heading(page, BUDGET.title)).toBeVisible();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(headline(page, recent.title)).toBeVisible();
  await expect(page.getByText(/^1 article · 1 source/)).toBeVisible();

  await reachBackend(page);
  await button(page, 'Retry').first().click();
  await expect(headline(page, old.title)).toBeVisible();
  await expect(page.getByText(/^2 articles · 2 sources/)).toBeVisible();
});

test('a topic that is out of reach can be retried, and a missing one says so', async ({ page }) => {
  await publishTopic(BUDGET, 'Sjednica', 2);
  await page.route(/\/documents/, (route) => route.abort());
  await page.goto('/topic/budzet');
  await expect(page.getByText("Couldn't load the topic.")).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(headline(page, 'Sjednica 1')).toBeVisible();

  for (const id of ['nepostojeca', '__a%2Fb']) {
    await page.goto(`/topic/${id}`);
    await expect(page.getByText('This topic is no longer available.')).toBeVisible();
  }
});

test('a topic with more events than it lists still says when it began', async ({ page }) => {
  const articles = await publish([
    ...series('Sjednica', TOPIC_EVENTS_LISTED),
    ...reportsOf(ADOPTED, 3 * DAY),
  ]);
  await createTopic(BUDGET, idsOf(articles), Date.now());
  await page.goto('/topic/budzet');
  await expect(page.getByText(/^33 articles · 3 sources · since (?!yester)\w+day$/)).toBeVisible();
});
