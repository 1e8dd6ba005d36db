import { DAY, MINUTE } from '@vrelo/core';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { uploadDevice } from '@/api/devices';
import { PushBannerHost } from '@/components/push/PushBanner';
import { PushRows } from '@/components/push/PushRows';
import { TopicPushHint } from '@/components/push/TopicPushHint';
import { usePushState, useRegistration } from '@/push/pushState';
import { watchPushes } from '@/push/watchPushes';
import { saved } from '@/saved/saved';
import { useAccount } from '@/store/account';
import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { setPreferences } from '@/store/preferences';
import { renderScreen } from '../test/renderScreen';
import { FirstLaunch } from './FirstLaunch';

let mockChannel;
jest.mock('@/config/pushChannel', () => ({
  get pushChannel() {
    return mockChannel;
  },
}));
jest.mock('@/api/devices');
jest.useFakeTimers();

const handlers = { onReceive: jest.fn(), onOpen: jest.fn() };
const settle = (change = () => undefined, wait = 0) =>
  act(async () => {
    change();
    await jest.advanceTimersByTimeAsync(wait);
  });
const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));
const toggles = () =>
  screen.getAllByRole('switch').map(({ props }) => props.accessibilityState.checked);
const uploads = () => uploadDevice.mock.calls.map(([, settings]) => settings);

function Root() {
  useEffect(() => watchPushes(handlers), []);
  return (
    <FirstLaunch>
      <PushRows />
      <PushBannerHost />
    </FirstLaunch>
  );
}

async function launch(state = {}) {
  usePushState.setState(state);
  renderScreen(<Root />);
  await settle(() => saved.restore());
}

async function leaveAndReturn() {
  for (const isInForeground of [false, true])
    await settle(() => useDevice.setState({ isInForeground }));
}

function forgetInMemory() {
  for (const store of [usePushState, useRegistration]) store.setState(store.getInitialState());
}

const receive = (push) => settle(() => mockChannel.onReceive.mock.lastCall[0](push));

beforeEach(() => {
  mockChannel = {
    register: jest.fn(async () => 'token'),
    onReceive: jest.fn(() => jest.fn()),
    onOpen: () => jest.fn(),
  };
  uploadDevice.mockReset();
  useAccount.setState({ account: null, isKnown: true });
  useDevice.setState({ timezone: 'Europe/Sarajevo' });
  forgetInMemory();
  handlers.onOpen.mockClear();
  setPreferences({ language: null, hiddenSourceIds: [] });
});

it('explains before it prompts, and then registers', async () => {
  await launch();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(mockChannel.register).not.toHaveBeenCalled();

  await press('Turn on notifications');

  expect(toggles()).toEqual([true, true]);
  expect(uploads()).toMatchObject([
    { token: 'token', timezone: 'Europe/Sarajevo', language: 'en' },
  ]);
});

it('respects "Not now" until the reader turns a toggle on', async () => {
  await launch();
  await press('Not now');
  await leaveAndReturn();
  expect(toggles()).toEqual([false, false]);
  expect(mockChannel.register).not.toHaveBeenCalled();

  await press(/Followed topics/, 'switch');

  expect(uploads()).toMatchObject([{ pushBreaking: false, pushTopics: true }]);
});

it('leads to the system settings when denied, and notices each change on return', async () => {
  mockChannel.register.mockResolvedValue(null);
  Linking.openSettings.mockResolvedValue();
  await launch();
  await press('Turn on notifications');
  await press(/Enable in system settings/);
  expect(Linking.openSettings).toHaveBeenCalled();
  expect([toggles(), uploads()]).toEqual([[false, false], []]);

  mockChannel.register.mockResolvedValueOnce('token');
  await leaveAndReturn();
  expect(toggles()).toEqual([true, true]);

  await leaveAndReturn();
  expect(uploads()).toMatchObject([{ token: 'token' }, null]);
  expect(usePushState.getState().pushToken).toBeNull();
});

it('does not take a token that could not be fetched for a refusal', async () => {
  mockChannel.register.mockRejectedValueOnce(new Error('Offline'));
  useNetwork.setState({ isConnected: false });
  await launch();
  await press('Turn on notifications');
  expect([toggles(), uploads()]).toEqual([[true, true], []]);

  await settle(() => useNetwork.setState({ isConnected: true }));

  expect(uploads()).toMatchObject([{ token: 'token' }]);
});

it('shows no explainer and says so plainly in a build with no channel', async () => {
  mockChannel = null;
  await launch({ pushToken: 'of an earlier build' });
  expect(screen.getByText('Notifications are unavailable')).toBeOnTheScreen();
  expect([screen.queryByRole('switch'), screen.queryByRole('button'), uploads()]).toEqual([
    null,
    null,
    [],
  ]);
});

it('keeps the record in step under one secret, and calls only for a change or once a week', async () => {
  for (const id of ['budzet', 'izbori']) await saved.follows.add(id, { title: id });
  await launch({ permission: 'allowed' });
  await settle(() => setPreferences({ hiddenSourceIds: ['una'], language: 'bs' }));
  await press(/Breaking and important news/, 'switch');
  await settle(() => useDevice.setState({ timezone: 'Europe/Vienna' }));
  await leaveAndReturn();

  expect(uploads()).toMatchObject([
    { topicIds: ['budzet', 'izbori'] },
    { hiddenSourceIds: ['una'], language: 'bs' },
    { pushBreaking: false },
    { timezone: 'Europe/Vienna' },
  ]);

  jest.setSystemTime(Date.now() + 7 * DAY);
  await leaveAndReturn();
  expect(uploads()).toHaveLength(5);
  expect(new Set(uploadDevice.mock.calls.map(([secret]) => secret)).size).toBe(1);
});

it('corrects a call whose answer was lost, until it succeeds', async () => {
  await launch({ permission: 'allowed' });
  uploadDevice
    .mockRejectedValueOnce(new Error('Timeout'))
    .mockRejectedValueOnce(new Error('Timeout'));

  await press(/Breaking and important news/, 'switch');
  await press(/Breaking and important news/, 'switch');
  await settle(undefined, 30 * MINUTE);

  expect(uploads().map(({ pushBreaking }) => pushBreaking)).toEqual([true, false, true, true]);
});

it('tells the server who signs in and out', async () => {
  await launch({ permission: 'allowed' });
  for (const account of [{ uid: 'amra' }, null])
    await settle(() => useAccount.setState({ account }));
  expect(uploads().map(({ userId }) => userId)).toEqual([null, 'amra', null]);
});

it('does not keep calling a server that has no transport', async () => {
  uploadDevice.mockRejectedValue({ details: { reason: 'noChannel' } });
  await launch({ permission: 'allowed', pushToken: 'token' });
  uploadDevice.mockClear();
  await settle(undefined, 30 * MINUTE);
  expect(uploads()).toEqual([]);
});

it('shows each push that arrives while the app is open, until it is opened or dismissed', async () => {
  const [snow, bridge] = ['Snijeg', 'Most'].map((body) => ({
    articleId: body,
    title: 'Una',
    body,
  }));
  await launch({ permission: 'allowed' });
  for (const push of [snow, bridge]) await receive(push);
  expect(screen.getByTestId('notification')).toHaveTextContent('UnaMostand 1 more');

  await press('Dismiss notification');
  await press(/Snijeg/);

  expect(handlers.onOpen.mock.calls).toEqual([[snow]]);
  expect(screen.queryByTestId('notification')).toBeNull();
});

it('silences the record of an earlier installation when it still sends after "Not now"', async () => {
  await launch();
  await press('Not now');
  await receive({ articleId: 'a1', title: 'Una', body: 'Most' });
  await press('Dismiss notification');
  expect(uploads()).toMatchObject([{ token: 'token', pushBreaking: false, pushTopics: false }]);
});

it('hands over the tap that launched the app', async () => {
  mockChannel.onOpen = (handler) => {
    handler({ articleId: 'a1' });
    return jest.fn();
  };
  await launch({ permission: 'allowed' });
  expect(handlers.onOpen.mock.calls).toEqual([[{ articleId: 'a1' }]]);
});

it("offers a topic's follower to turn its pushes on", async () => {
  usePushState.setState({ permission: 'postponed', pushTopics: false });
  renderScreen(<TopicPushHint />, { language: 'bs' });

  await press('Uključi');

  expect(usePushState.getState()).toMatchObject({ pushToken: 'token', pushTopics: true });
  expect(screen.queryByRole('button')).toBeNull();
});
