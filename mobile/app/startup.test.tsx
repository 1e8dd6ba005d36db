import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { SECOND } from '@vrelo/core';
import { AppState } from 'react-native';
import { libraryServer } from '@/api/library';
import { useAccount } from '@/store/account';
import { library } from '@/store/library';
import { useNetwork } from '@/store/network';
import { checkAccount } from '@/store/session';
import { renderScreen } from '../test/renderScreen';
import { useLibrarySync } from './startup';

jest.mock('@/api/library');
jest.mock('@/api/topics');
jest.mock('@/store/session', () => ({ checkAccount: jest.fn() }));
jest.useFakeTimers();

const AMRA = { uid: 'amra', email: 'amra@example.com' };

function Root() {
  useLibrarySync();
  return null;
}

async function after(change) {
  await act(async () => change());
  await act(() => jest.advanceTimersByTimeAsync(2 * SECOND));
}

async function syncsAfter(change) {
  libraryServer.readTime.mockClear();
  await after(change);
  return libraryServer.readTime.mock.calls.length;
}

function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

const setAccount = (account) => useAccount.setState({ account, isKnown: true });
const followCount = () => library.followed.store.getState().entries.size;

beforeEach(() => {
  libraryServer.readTime.mockRejectedValue(new Error('offline'));
  useAccount.setState({ account: null, isKnown: false });
  renderScreen(<Root />);
});

it('leaves the launch alone, then syncs on reconnecting and in the foreground', async () => {
  await act(async () => setAccount(AMRA));
  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();

  expect(await syncsAfter(() => undefined)).toBe(1);
  expect(checkAccount).toHaveBeenCalled();
  expect(await syncsAfter(() => useNetwork.setState({ isConnected: false }))).toBe(0);
  expect(await syncsAfter(() => useNetwork.setState({ isConnected: true }))).toBe(1);
  expect(await syncsAfter(() => setAppState('background'))).toBe(0);
  expect(await syncsAfter(() => setAppState('active'))).toBe(1);
});

it("hides an account's follows while nobody is signed in", async () => {
  await library.setAccount(AMRA.uid);
  await library.followed.add('budzet', { title: 'Budžet' });
  await after(() => setAccount(null));
  expect(followCount()).toBe(0);

  await after(() => setAccount(AMRA));
  expect(followCount()).toBe(1);
});
