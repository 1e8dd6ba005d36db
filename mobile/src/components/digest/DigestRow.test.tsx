import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient, READ_DEADLINE } from '@/api/queryClient';
import { fetchProfileSettings, saveProfileSettings } from '@/api/account';
import { useAccount } from '@/store/account';
import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { setPreferences } from '@/store/preferences';
import { renderScreen } from '../../../test/renderScreen';
import { DigestLocaleKeeper } from './DigestLocaleKeeper';
import { DigestRow } from './DigestRow';

jest.mock('@/api/account');
jest.mock('@/saved/session');
jest.useFakeTimers();

let onServer;
const pass = (time = 50) => act(() => jest.advanceTimersByTimeAsync(time));
const toggle = () => screen.getByRole('switch');
const hour = (name) => screen.getByRole('radio', { name });

const saveAfter = (time) => async (_, change) => {
  await new Promise((resolve) => setTimeout(resolve, time));
  onServer = { ...onServer, ...change };
};

async function open() {
  const { navigation } = renderScreen(
    <QueryClientProvider client={queryClient}>
      <DigestRow />
      <DigestLocaleKeeper />
    </QueryClientProvider>,
  );
  await pass();
  return navigation;
}

async function leaveAndReturn() {
  for (const isInForeground of [false, true]) {
    act(() => useDevice.setState({ isInForeground }));
    await pass();
  }
}

beforeEach(() => {
  queryClient.clear();
  onServer = { digestEnabled: true, digestHour: 7, timezone: 'Europe/Sarajevo', language: 'en' };
  fetchProfileSettings.mockReset().mockImplementation(async () => onServer);
  saveProfileSettings.mockReset().mockImplementation(saveAfter(0));
  act(() => useDevice.setState({ timezone: 'Europe/Sarajevo' }));
  setPreferences({ language: null });
  useAccount.setState({ account: { uid: 'amra', email: 'amra@example.com' }, isKnown: true });
});

it('leads a signed-out reader to sign in', async () => {
  useAccount.setState({ account: null });
  const navigation = await open();
  fireEvent.press(toggle());
  expect(navigation.getCurrentRoute().name).toBe('SignIn');
  expect(fetchProfileSettings).not.toHaveBeenCalled();
});

it('shows a change at once, and lets the last of several stand', async () => {
  await open();
  saveProfileSettings.mockImplementationOnce(saveAfter(1000));
  fireEvent.press(hour('06:00'));
  fireEvent.press(hour('10:00'));
  await pass();
  expect(hour('10:00')).toBeChecked();
  expect(onServer.digestHour).toBe(7);
  await pass(2000);
  expect(hour('10:00')).toBeChecked();
  expect(onServer.digestHour).toBe(10);
});

it('takes back a change that fails, and says so until one succeeds', async () => {
  await open();
  saveProfileSettings.mockRejectedValueOnce(new Error('offline'));
  fireEvent.press(toggle());
  await pass();
  expect(toggle()).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save the change/);

  fireEvent.press(toggle());
  await pass();
  expect(toggle()).not.toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows an overdue change as made if it still arrives', async () => {
  await open();
  saveProfileSettings.mockImplementationOnce(saveAfter(2 * READ_DEADLINE));
  fireEvent.press(toggle());
  await pass(1.5 * READ_DEADLINE);
  expect(toggle()).toBeChecked();
  await pass(READ_DEADLINE);
  expect(toggle()).not.toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows an unsubscribe made by e-mail on return', async () => {
  await open();
  expect(toggle()).toBeChecked();
  onServer = { ...onServer, digestEnabled: false };
  await leaveAndReturn();
  expect(toggle()).not.toBeChecked();
});

it('offers a retry instead of guessing a setting that it could not read', async () => {
  fetchProfileSettings.mockRejectedValueOnce(new Error('offline'));
  await open();
  expect(screen.queryByRole('switch')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await pass();
  expect(toggle()).toBeChecked();
});

it('follows the device into another time zone, and writes nothing otherwise', async () => {
  await open();
  await leaveAndReturn();
  expect(saveProfileSettings).not.toHaveBeenCalled();
  act(() => useDevice.setState({ timezone: 'America/New_York' }));
  await leaveAndReturn();
  expect(screen.getByText('Time zone: America/New York')).toBeOnTheScreen();
  expect(onServer.timezone).toBe('America/New_York');
});

it('sends a language that was chosen offline on reconnecting', async () => {
  await open();
  act(() => useNetwork.setState({ isConnected: false }));
  act(() => setPreferences({ language: 'bs' }));
  await pass();
  expect(onServer.language).toBe('en');
  act(() => useNetwork.setState({ isConnected: true }));
  await pass();
  expect(onServer.language).toBe('bs');
});
