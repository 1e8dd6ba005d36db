import { act, render, screen, userEvent, within } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { fetchArticle, fetchPage } from '@/api/articles';
import { fetchChangeList, fetchFrontPage } from '@/api/publicDocuments';
import { fetchTopic } from '@/api/topics';
import * as articlePage from '@/components/article/ArticlePage';
import * as masthead from '@/components/home/Masthead';
import { showToast } from '@/store/toast';
import { useDevice } from '@/store/device';
import { setPreferences } from '@/store/preferences';
import { anArticle, aSource, aTopic, NOW } from '../../core/test/builders';
import { App } from './App';
import * as firstLaunch from './FirstLaunch';

jest.mock('@/api/articles');
jest.mock('@/api/publicDocuments');
jest.mock('@/api/topics');
jest.mock('expo-linking', () => ({ createURL: () => 'vrelo://', getLinkingURL: jest.fn() }));
jest.useFakeTimers({ now: NOW });

const story = anArticle({ title: 'Otvorena nova staza', category: 'sport' });
const topic = aTopic([story], { id: 'staze', title: 'Nove staze' });

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const heading = (name) => screen.findByRole('heading', { name });

function openApp(link = null) {
  // A slow start, in which React Native's own answer never comes in time.
  Linking.getInitialURL.mockReturnValue(new Promise(() => {}));
  getLinkingURL.mockReturnValue(link);
  render(<App />);
}

beforeEach(() => {
  const versions = { builtAt: NOW, frontPageBuiltAt: NOW, frontPageUrgentAt: 0, latestChange: 0 };
  fetchFrontPage.mockResolvedValue({ ...versions, sources: [aSource()], candidates: [] });
  fetchChangeList.mockResolvedValue({ ...versions, changes: [] });
  fetchPage.mockResolvedValue({ articles: [story], next: null });
  fetchArticle.mockImplementation(async (id) => ({ ...story, id }));
  useDevice.setState({ language: 'en' });
  setPreferences({ language: null });
});

it("speaks the device's language until the reader chooses one", async () => {
  useDevice.setState({ language: 'bs' });
  openApp();
  expect(await heading('Najnovije')).toBeOnTheScreen();

  act(() => setPreferences({ language: 'en' }));

  expect(await heading('Latest')).toBeOnTheScreen();
});

it('leads from a card to its article, and on to the portal', async () => {
  openApp();
  await press(/^Otvorena nova staza/);
  expect(await screen.findByText(story.summary)).toBeOnTheScreen();

  await press('Read full story at Miljacka');
  expect(await screen.findByTestId('web-page')).toHaveProp('source', { uri: story.url });
  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toEqual([]);

  await press('Close');
  expect(await heading(story.title)).toBeOnTheScreen();
});

it("opens a plain http page, which a web view would refuse, in the phone's browser", async () => {
  const url = 'http://miljacka.example/staza';
  fetchArticle.mockResolvedValue({ ...story, id: 'stara', url });
  Linking.openURL.mockResolvedValue();
  openApp('vrelo://article/stara');

  await press('Read full story at Miljacka');

  expect(Linking.openURL).toHaveBeenCalledWith(url);
  expect(screen.queryByTestId('web-page')).toBeNull();
});

it('shows a toast over a sheet', async () => {
  openApp('vrelo://sign-in');
  await screen.findByRole('button', { name: 'Close' });

  act(() => showToast({ message: 'Link copied' }));

  // iOS presents a sheet above the app's root view, so the toast must be inside the sheet.
  const sheet = screen.UNSAFE_getAllByProps({ stackPresentation: 'modal' })[0];
  const topmost = Platform.OS === 'ios' ? within(sheet) : screen;
  expect(topmost.getByText('Link copied')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(3000));
});

it.each([
  ['article', story],
  ['topic', topic],
])('goes back to Home from the %s that a link opened', async (path, { id, title }) => {
  fetchTopic.mockResolvedValue(topic);
  openApp(`vrelo://${path}/${id}`);
  expect(await heading(title)).toBeOnTheScreen();

  await press('Back');

  expect(await heading('Latest')).toBeOnTheScreen();
});

it('opens an article that is lower in the stack on top, once, and moves no screen', async () => {
  fetchArticle.mockImplementation(async (id) => ({ ...story, id, title: id }));
  openApp('vrelo://article/prva');
  await heading('prva');
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  for (const id of ['druga', 'prva', 'prva']) {
    act(() => onLink({ url: `vrelo://article/${id}` }));
    await heading(id);
  }

  for (const title of ['druga', 'prva', 'Latest']) {
    await press('Back');
    expect(await heading(title)).toBeOnTheScreen();
  }
});

it('offers to retry an article that could not be loaded', async () => {
  fetchArticle.mockRejectedValue(new Error('Offline'));
  openApp('vrelo://article/daleko');
  await screen.findByText(/Couldn't load the article/, {}, { timeout: 20_000 });

  fetchArticle.mockResolvedValue({ ...story, id: 'daleko' });
  await press('Retry');

  expect(await heading(story.title)).toBeOnTheScreen();
});

/** Opens the app while one component throws, and then mends it. */
async function openWithCrashIn(module, name, link) {
  const spies = [
    jest.spyOn(console, 'error').mockReturnValue(),
    jest.spyOn(module, name).mockImplementation(() => {
      throw new Error('A bug');
    }),
  ];
  openApp(link);
  expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
  for (const spy of spies) spy.mockRestore();
  // Elements that were made before still hold the spy.
  screen.rerender(<App />);
}

it('keeps a crash inside its screen, with a way back', async () => {
  await openWithCrashIn(articlePage, 'ArticlePage', `vrelo://article/${story.id}`);
  await press('Back');
  expect(await heading('Latest')).toBeOnTheScreen();
});

it('keeps the tab bar when a tab crashes, and tries the tab again', async () => {
  await openWithCrashIn(masthead, 'Masthead');
  expect(screen.getByText('Settings')).toBeOnTheScreen();
  await press('Retry');
  expect(await heading('Latest')).toBeOnTheScreen();
});

it('starts again after a crash outside every screen', async () => {
  await openWithCrashIn(firstLaunch, 'FirstLaunch');
  await press('Retry');
  expect(await heading('Latest')).toBeOnTheScreen();
});
