import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { showToast } from '@/store/toast';
import { useIsInForeground } from '@/hooks/device';
import { useNetwork } from '@/store/network';
import { setPreferences } from '@/store/preferences';
import { players } from '../../../test/expoVideo';
import { renderScreen } from '../../../test/renderScreen';
import { ArticleVideo } from './ArticleVideo';

jest.mock('@/store/toast');
jest.mock('@/hooks/device');
jest.useFakeTimers();

const video = (isInView = true) => (
  <ArticleVideo url="https://miljacka.example/1.mp4" isInView={isInView} />
);
const player = () => [...players][0];
const playButton = () => screen.queryByRole('button', { name: 'Play video' });
const report = (status) => act(() => player().emit('statusChange', { status }));
const setNetwork = (type) =>
  act(() => useNetwork.setState({ isConnected: type !== 'none', isMetered: type !== 'wifi' }));

function open(autoplay, network) {
  useIsInForeground.mockReturnValue(true);
  setPreferences({ autoplay });
  setNetwork(network);
  return renderScreen(video());
}

function openPlaying(autoplay = 'wifi') {
  const view = open(autoplay, 'wifi');
  report('readyToPlay');
  expect(player().playing).toBe(true);
  return view;
}

function goToBackground() {
  useIsInForeground.mockReturnValue(false);
  screen.rerender(video());
}

beforeEach(() => showToast.mockClear());

it.each([
  ['always', 'wifi'],
  ['always', 'cellular'],
  ['wifi', 'wifi'],
])('under "%s" on %s, starts muted, and leaves other sound playing', (autoplay, network) => {
  open(autoplay, network);
  report('readyToPlay');
  expect(player()).toMatchObject({ playing: true, muted: true, audioMixingMode: 'auto' });
  expect(screen.getByTestId('video')).toBeVisible();
});

it.each([
  ['wifi', 'cellular'],
  ['never', 'wifi'],
  ['never', 'cellular'],
])('under "%s" on %s, loads nothing before a tap', async (autoplay, network) => {
  open(autoplay, network);
  expect(players.size).toBe(0);

  await userEvent.press(playButton());
  report('readyToPlay');

  expect(player().playing).toBe(true);
});

it('stops loading when Wi-Fi is lost, and a tap carries on from there', async () => {
  openPlaying();
  player().currentTime = 12;

  setNetwork('cellular');
  expect(players.size).toBe(0);

  await userEvent.press(playButton());
  report('readyToPlay');
  expect(player()).toMatchObject({ playing: true, currentTime: 12 });
});

it('plays on without Wi-Fi under "always"', () => {
  openPlaying('always');
  setNetwork('cellular');
  expect(player().playing).toBe(true);
});

it.each([
  ['is scrolled away', () => screen.rerender(video(false))],
  ['is covered', ({ navigation }) => act(() => navigation.navigate('Article'))],
  ['goes to the background', goToBackground],
])('stops when it %s, and buffering does not restart it', (_, leave) => {
  leave(openPlaying());
  report('loading');
  report('readyToPlay');
  expect(player().playing).toBe(false);
});

it('does not start out of view, when Wi-Fi comes or the file is ready', () => {
  open('wifi', 'cellular');
  screen.rerender(video(false));
  setNetwork('wifi');
  expect(players.size).toBe(0);

  screen.rerender(video());
  screen.rerender(video(false));
  report('readyToPlay');
  expect(player().playing).toBe(false);
});

it("plays on in Android's full screen, behind which the app is in the background", () => {
  openPlaying();
  fireEvent(screen.getByTestId('video'), 'fullscreenEnter');
  goToBackground();
  expect(player().playing).toBe(true);
});

it('shows no player after a failed request, and allows another try', async () => {
  open('always', 'wifi');
  expect(screen.getByTestId('video', { includeHiddenElements: true })).not.toBeVisible();

  report('error');

  expect(players.size).toBe(0);
  expect(showToast).not.toHaveBeenCalled();

  await userEvent.press(playButton());
  report('readyToPlay');
  expect(player().playing).toBe(true);
});

it('offers to carry on with a video that broke off', async () => {
  openPlaying('always');
  player().currentTime = 7;
  report('error');
  expect(players.size).toBe(0);

  await userEvent.press(playButton());
  report('readyToPlay');

  expect(player()).toMatchObject({ playing: true, currentTime: 7 });
});

it('asks for a connection when tapped offline, and waits for another tap', async () => {
  open('wifi', 'none');
  await userEvent.press(playButton());
  expect(showToast).toHaveBeenCalledWith({ message: 'Video needs a connection.' });

  setNetwork('cellular');

  expect(players.size).toBe(0);
  expect(playButton()).toBeOnTheScreen();
});
