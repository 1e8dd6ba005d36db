import CookieManager from '@preeternal/react-native-cookie-manager';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '@vrelo/core';
import { useEffect } from 'react';
import { closeSession, deleteOnServer, isProfileGone, watchUser } from '@/api/account';
import { watchSession } from '@/saved/session';
import { showToast } from '@/store/toast';
import { useSyncStatus } from '@/hooks/saved';
import { accountRecord, useAccount } from '@/store/account';
import { useOwnChips } from '@/store/chips';
import { flushSaved } from '@/saved/saved';
import { useNetwork } from '@/store/network';
import { NOW } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow } from './DeleteAccountRow';

jest.mock('@/api/account', () => ({
  closeSession: jest.fn(),
  deleteOnServer: jest.fn(),
  isProfileGone: jest.fn(),
  watchUser: jest.fn(),
}));
jest.mock('@/store/toast', () => ({ showToast: jest.fn() }));
jest.mock('@/hooks/saved', () => ({ useSyncStatus: jest.fn() }));
jest.mock('@/saved/saved', () => ({
  ...jest.requireActual('@/saved/saved'),
  flushSaved: jest.fn(),
}));

const ACCOUNT = { uid: 'uid1', email: 'amra@example.com' };
const settle = () => act(() => jest.advanceTimersByTimeAsync(1));
const invitation = () => screen.getByRole('button', { name: /Sign in/ });

function Settings() {
  useEffect(() => watchSession(), []);
  return (
    <>
      <AccountCard />
      <DeleteAccountRow />
    </>
  );
}

async function launch(options) {
  const rendered = renderScreen(<Settings />, options);
  await settle();
  return rendered;
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  isProfileGone.mockResolvedValue(false);
  useSyncStatus.mockReturnValue({ waitingCount: 0 });
  useAccount.setState(useAccount.getInitialState());
  useOwnChips.setState({ pins: [] });
  await accountRecord.write(ACCOUNT);
});

test('an anonymous reader is invited to sign in, and Auth is never started', async () => {
  await accountRecord.remove();
  const { navigation } = await launch();
  expect(screen.queryByText('Delete account')).toBeNull();
  expect(watchUser).not.toHaveBeenCalled();

  await press(/Sign in/);
  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

test.each([
  [{ syncedAt: NOW - 2 * MINUTE }, 0, /^Sve je sinhronizovano · prije 2.min/],
  [{ problem: 'refused' }, 1, 'Server je odbio neke izmjene'],
  [{ isRunning: true }, 1, 'Sinhronizacija…'],
  [{ problem: 'failed' }, 0, 'Sinhronizacija čeka vezu'],
  [{ problem: 'failed' }, 3, '3 izmjene čekaju sinhronizaciju'],
])('the card shows the address and %j with %i changes', async (status, waitingCount, text) => {
  useSyncStatus.mockReturnValue({ ...status, waitingCount });
  await launch({ language: 'bs' });
  for (const half of ['amra', '@example.com'])
    expect(screen.getByText(half)).toHaveProp('numberOfLines', 1);
  expect(screen.getByText(text)).toBeVisible();
});

test('signing out asks nothing when everything has synced', async () => {
  flushSaved.mockResolvedValue(true);
  await launch();
  await press('Sign out');
  expect(invitation()).toBeVisible();
  expect(closeSession).toHaveBeenCalled();
  expect(await accountRecord.read()).toEqual({ status: 'absent' });
  expect(showToast).not.toHaveBeenCalled();
});

test("signing out clears the portals' cookies, and finishes on a phone that refuses to", async () => {
  CookieManager.clearAllStores.mockRejectedValueOnce(new Error('No WebView installed'));
  flushSaved.mockResolvedValue(true);
  await launch();
  expect(CookieManager.clearAllStores).not.toHaveBeenCalled();

  await press('Sign out');
  expect(CookieManager.clearAllStores).toHaveBeenCalledTimes(1);
  expect(invitation()).toBeVisible();
});

test.each([
  [1, "Some changes haven't synced"],
  [0, "Vrelo can't be reached"],
])('signing out offline with %i waiting asks first', async (waitingCount, question) => {
  useSyncStatus.mockReturnValue({ waitingCount });
  flushSaved.mockResolvedValue(false);
  await launch();
  await press('Sign out');
  await press('Cancel');
  expect(closeSession).not.toHaveBeenCalled();

  await press('Sign out');
  expect(screen.getByText(question)).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(invitation()).toBeVisible();
});

test("signing out asks before it takes the reader's own chips", async () => {
  useOwnChips.setState({ pins: [{ chip: 'search/tuzla', name: 'Tuzla', place: 0 }] });
  flushSaved.mockResolvedValue(true);
  await launch();
  await press('Sign out');
  expect(screen.getByText('Your own categories will go')).toBeOnTheScreen();
  expect(closeSession).not.toHaveBeenCalled();
});

test('a deletion is confirmed first, and can be tried again after it fails', async () => {
  deleteOnServer.mockRejectedValueOnce(new Error('internal'));
  await launch();
  await press('Delete account');
  expect(deleteOnServer).not.toHaveBeenCalled();

  await press('Delete for good');
  expect(screen.getByRole('alert')).toHaveTextContent(/didn't finish/);
  expect(useAccount.getState().account).toEqual(ACCOUNT);

  await press('Delete for good');
  expect(invitation()).toBeVisible();
  expect(showToast.mock.calls).toEqual([[{ message: 'Your account has been deleted.' }]]);
});

test.each([
  ['Auth drops its user', () => act(() => watchUser.mock.lastCall[0](null))],
  [
    'the profile is gone on reconnecting',
    () => {
      isProfileGone.mockResolvedValue(true);
      for (const isConnected of [false, true]) act(() => useNetwork.setState({ isConnected }));
    },
  ],
])('the reader is signed out and told so when %s', async (_when, happen) => {
  await launch();
  happen();
  await settle();
  expect(invitation()).toBeVisible();
  expect(showToast.mock.calls).toEqual([[{ message: "You've been signed out." }]]);
});
