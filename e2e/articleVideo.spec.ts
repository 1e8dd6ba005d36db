import { expectAccessible } from './support/axe';
import { FAULTS } from './support/backend';
import { expect, test } from './support/fixtures';
import { storePreferences } from './support/lists';
import { publish } from './support/newsroom';

const VIDEO_URL = 'https://miljacka.example/panorama.mp4';
const VIDEO_FILE = { path: 'dev/portals/media/panorama.mp4' };

const playButton = (page) => page.getByRole('button', { name: 'Play video' });
const video = (page) => page.locator('video');

async function switchNetwork(page, connectionType) {
  const browser = await page.context().newCDPSession(page);
  const unthrottled = { offline: false, latency: 1, downloadThroughput: -1, uploadThroughput: -1 };
  await browser.send('Network.emulateNetworkConditions', { ...unthrottled, connectionType });
}

async function publishVideo(page, file = VIDEO_FILE) {
  const requests = [];
  await page.route(VIDEO_URL, (route) => {
    requests.push(route.request());
    return route.fulfill(file);
  });
  const summary = 'Snimak prikazuje grad i okolna brda. '.repeat(13);
  const [{ id }] = await publish([{ title: 'Grad iz zraka', summary, videoUrl: VIDEO_URL }]);
  return { id, requests };
}

async function expectPlaying(page) {
  await expect(video(page)).toHaveJSProperty('paused', false);
  // The clip is short, and must not end by itself while a test waits for it to be stopped.
  await video(page).evaluate((element) => (element.loop = true));
  await expect.poll(() => video(page).evaluate((it) => it.currentTime)).toBeGreaterThan(0);
}

test('acceptance check 6: under "Wi-Fi only", a video does not start on cellular', async ({
  page,
}) => {
  const { requests } = await publishVideo(page);
  await storePreferences(page, { autoplay: 'always' });
  await page.goto('/settings');
  await switchNetwork(page, 'wifi');
  await page.getByRole('radio', { name: 'Wi-Fi only' }).click();
  await switchNetwork(page, 'cellular4g');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByTestId('article-card').first().click();

  await expect(playButton(page)).toBeVisible();
  await expectAccessible(page);
  await expect(video(page)).toHaveCount(0);
  expect(requests).toEqual([]);

  await playButton(page).click();
  await expectPlaying(page);
});

test('data saver is offered on the first cellular connection, and never again', async ({
  page,
}) => {
  const offer = page.getByText('Save mobile data?');
  await page.goto('/settings');
  const dataSaver = page.getByRole('switch', { name: /Data saver/ });
  await expect(dataSaver).toBeVisible();
  await switchNetwork(page, 'cellular4g');
  await expect(offer).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(dataSaver).not.toBeChecked();
  await expect(offer).toHaveCount(0);
});

test('on Wi-Fi a video starts muted, and stops out of view or when Wi-Fi is lost', async ({
  page,
}) => {
  const { id } = await publishVideo(page);
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto(`/article/${id}`);
  await switchNetwork(page, 'wifi');
  await expectPlaying(page);
  await expect(video(page)).toHaveJSProperty('muted', true);

  await switchNetwork(page, 'cellular4g');
  await expect(video(page)).toHaveCount(0);
  await playButton(page).click();
  await expectPlaying(page);

  await page.getByTestId('article-page').evaluate((scroller) => scroller.scrollBy({ top: 300 }));
  await expect(video(page)).toHaveJSProperty('paused', true);
});

test('a link that is no video leaves the picture, and no player', async ({ page }) => {
  const { id } = await publishVideo(page, { contentType: 'text/html', body: '<p>Plejer</p>' });
  await storePreferences(page, { autoplay: 'never' });
  await page.goto(`/article/${id}`);

  await playButton(page).click();

  await expect(page.getByRole('alert')).toContainText("Couldn't play the video.");
  await expect(video(page)).toHaveCount(0);
});

test('a video whose request fails once plays at the next tap', async ({ page }) => {
  const { id } = await publishVideo(page);
  await page.route(VIDEO_URL, FAULTS.lost);
  await storePreferences(page, { autoplay: 'never' });
  await page.goto(`/article/${id}`);
  await playButton(page).click();
  await expect(page.getByRole('alert')).toContainText("Couldn't play the video.");

  await page.unroute(VIDEO_URL, FAULTS.lost);
  await playButton(page).click();

  await expectPlaying(page);
});
