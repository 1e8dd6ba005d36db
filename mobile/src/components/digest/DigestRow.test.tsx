import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient, READ_DEADLINE } from '@/api/queryClient';
import { fetchProfileSettings, saveProfileSettings } from '@/api/account';
import { LanguageRow } from '@/components/settings/PreferenceRows';
import { useAccount } from '@/store/account';
import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { setPreferences } from '@/store/preferences';
import { renderScreen } from '../../../test/renderScreen';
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
  if (change.changedAt < onServer.changedAt) throw new Error('permission-denied');
  onServer = { ...onServer, ...change };
};

async function open() {
  const { navigation } = renderScreen(
    <QueryClientProvider client={queryClient}>
      <DigestRow />
      <LanguageRow />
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

it.each([0, 2 * READ_DEADLINE])(
  'lets no overdue change undo a later one that takes %i ms',
  async (time) => {
    await open();
    saveProfileSettings
      .mockImplementationOnce(saveAfter(5 * READ_DEADLINE))
      .mockImplementationOnce(saveAfter(time));
    fireEvent.press(hour('08:00'));
    fireEvent.press(hour('09:00'));
    await pass(6 * READ_DEADLINE);
    expect(onServer.digestHour).toBe(9);
    expect(hour('09:00')).toBeChecked();
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

it('follows a change made by a phone whose clock is years ahead', async () => {
  onServer.changedAt = 2 * Date.now();
  await open();
  fireEvent.press(hour('09:00'));
  await pass();
  expect(onServer.digestHour).toBe(9);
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

it("keeps the digest's zone and language on another device, and offers that device's", async () => {
  onServer.language = 'bs';
  useDevice.setState({ timezone: 'America/New_York' });
  await open();
  await leaveAndReturn();
  expect(saveProfileSettings).not.toHaveBeenCalled();
  expect(screen.getByText('Time zone: Europe/Sarajevo')).toBeOnTheScreen();

  for (const name of ['Use America/New York', 'Send it in English'])
    fireEvent.press(screen.getByRole('button', { name }));
  await pass();
  expect(screen.getByText('Time zone: America/New York')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
  expect(onServer).toMatchObject({ timezone: 'America/New_York', language: 'en' });
});

it('sends a language that was chosen offline on reconnecting', async () => {
  await open();
  act(() => useNetwork.setState({ isConnected: false }));
  fireEvent.press(screen.getByRole('radio', { name: 'Bosanski' }));
  await pass();
  expect(onServer.language).toBe('en');
  act(() => useNetwork.setState({ isConnected: true }));
  await pass();
  expect(onServer.language).toBe('bs');
});
