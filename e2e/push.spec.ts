import { refs } from '../backend/src/db/refs';
import { addToTopic, createTopic } from '../backend/src/news/editTopics';
import { flushDueTopics } from '../backend/src/push/topicPushes';
import { pushSender } from '../dev/functions/pushSender';
import { zoneAt } from '../dev/test/zoneAt';
import { expectAccessible } from './support/axe';
import { openConsole, rowOf } from './support/console';
import { expect, test } from './support/fixtures';
import { publish } from './support/newsroom';
import { button, heading, openTab } from './support/screen';
import { signIn } from './support/signIn';

const DAYTIME_ZONE = zoneAt(12);

test.use({ showsExplainer: true, timezoneId: DAYTIME_ZONE });

const toggle = (page, name) => page.getByRole('switch', { name });
const notification = (page) => page.getByTestId('notification');
const devices = async () => (await refs.devices.get()).docs.map((doc) => doc.data());
const followedOnDevices = async () =>
  (await devices()).map(({ follows }) => follows.map(({ topicId }) => topicId).sort());

async function answerPrompt(page, answer) {
  await button(page, 'Turn on notifications').click();
  await button(page, answer).click();
}

function watchCalls(page, name) {
  const calls = [];
  page.on('request', (request) => name.test(request.url()) && calls.push(request.url()));
  return calls;
}

async function markBreaking(editor, title) {
  await rowOf(editor, title).getByRole('button', { name: 'Breaking' }).click();
  await button(editor, 'Mark and send').click();
  await expect(editor.getByText('Sent to 1 device')).toBeVisible();
  await button(editor, 'Done').click();
}

test('acceptance check 7: an editor flags an article, and a tap on its push opens it', async ({
  page,
  newDevice,
}) => {
  const [snow, bridge] = await publish([
    { title: 'Snijeg zatvorio prevoj' },
    { title: 'Otvoren novi most', sourceId: 'una' },
  ]);
  await page.goto('/category/sport');
  await expect(heading(page, 'All the news in one place')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);
  await answerPrompt(page, 'Allow');
  await expect.poll(devices).toMatchObject([{ pushBreaking: true, timezone: DAYTIME_ZONE }]);
  const editor = await openConsole(await newDevice(), '/articles');

  await markBreaking(editor, snow.title);

  await expect(notification(page)).toContainText(`Breaking · Miljacka${snow.title}`);
  await notification(page).click();
  await expect(heading(page, snow.title)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/category/sport');

  await test.step('from a cold start', async () => {
    await page.goto('about:blank');
    await markBreaking(editor, bridge.title);
    await page.goto('/');
    await notification(page).click();
    await expect(heading(page, bridge.title)).toBeVisible();
    await button(page, 'Back').click();
    await expect(heading(page, 'Latest')).toBeVisible();
  });
});

test('acceptance check 8: denied permission shows the system-settings hint and registers no token', async ({
  page,
}) => {
  const calls = watchCalls(page, /registerDevice|collectLocalPushes/);
  const hint = page.getByRole('button', { name: 'Enable in system settings' });
  await page.goto('/settings');

  await answerPrompt(page, "Don't allow");
  await expect(hint).toBeVisible();
  await page.reload();

  await expect(hint).toBeVisible();
  await expect(toggle(page, 'Breaking and important news')).not.toBeChecked();
  await expect(toggle(page, 'Followed topics')).not.toBeChecked();
  await expectAccessible(page);
  expect([calls, await devices()]).toEqual([[], []]);

  await test.step('allowed later in the system settings', async () => {
    await hint.click();
    await toggle(page, 'Allow notifications').click();
    await button(page, 'Close').click();
    await expect(toggle(page, 'Breaking and important news')).toBeChecked();
    await expect(hint).toBeHidden();
    await expect.poll(devices).toHaveLength(1);
  });
});

test('a reader who said "Not now" later hears of a followed topic', async ({ page }) => {
  const [first, second] = await publish([
    { title: 'Počela sjednica' },
    { title: 'Budžet usvojen' },
  ]);
  await createTopic({ id: 'budzet', title: 'Novi budžet' }, [first.id], Date.now());
  const calls = watchCalls(page, /registerDevice/);
  await page.goto('/topic/budzet');
  await button(page, 'Not now').click();
  await page.getByRole('button', { name: /^Follow/ }).click();
  await page.goto('/settings');
  await expect(toggle(page, 'Followed topics')).not.toBeChecked();
  expect(calls).toEqual([]);

  await toggle(page, 'Followed topics').click();
  await button(page, 'Allow').click();
  await expect
    .poll(devices)
    .toMatchObject([{ pushBreaking: false, follows: [{ topicId: 'budzet' }] }]);
  await page.getByRole('radio', { name: 'Bosanski' }).click();
  await expect.poll(devices).toMatchObject([{ language: 'bs' }]);

  await addToTopic('budzet', [second.id], Date.now());
  await flushDueTopics(Date.now(), pushSender);

  await expect(notification(page)).toContainText('Novi budžetMiljacka: Budžet usvojen');
  await notification(page).click();
  await expect(page).toHaveURL(`/article/${second.id}`);
  await page.reload();
  await expect(heading(page, second.title)).toBeVisible();
  expect(calls).toHaveLength(2);
});

test("a closed phone's record loses what its account unfollows, and all when that is deleted", async ({
  page,
  newDevice,
}) => {
  const articles = await publish([{ title: 'Počela sjednica' }, { title: 'Otvoren novi most' }]);
  const closed = await newDevice({ timezoneId: DAYTIME_ZONE });
  await closed.goto('/');
  await answerPrompt(closed, 'Allow');
  await signIn(closed);
  for (const [index, id] of ['budzet', 'most'].entries()) {
    await createTopic({ id, title: `Tema ${id}` }, [articles[index].id], Date.now());
    await closed.goto(`/topic/${id}`);
    await button(closed, 'Follow topic').click();
    await expect(closed.getByText('Following topic')).toBeVisible();
  }
  await closed.goto('/settings');
  await expect(closed.getByText('Everything is synced')).toBeVisible();
  await expect.poll(followedOnDevices).toEqual([['budzet', 'most']]);
  await closed.close();

  await page.goto('/');
  await button(page, 'Not now').click();
  await signIn(page);
  await openTab(page, 'Saved');
  await button(page, 'Unfollow Tema most').click();
  const afterSweep = () => flushDueTopics(Date.now(), pushSender).then(followedOnDevices);
  await expect.poll(afterSweep).toEqual([['budzet']]);

  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect.poll(devices).toMatchObject([{ userId: null, follows: [] }]);
});

test('a damaged push record and "Not now" leave no token on the server', async ({ page }) => {
  const tokens = async () => (await devices()).flatMap(({ token }) => token ?? []);
  await page.goto('/');
  await answerPrompt(page, 'Allow');
  await expect.poll(tokens).toHaveLength(1);

  await page.addInitScript(() => localStorage.setItem('vrelo/pushes', '{"vers'));
  await page.reload();
  await button(page, 'Not now').click();

  await expect.poll(tokens).toEqual([]);
});
