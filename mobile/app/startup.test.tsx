import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { SECOND } from '@vrelo/core';
import { AppState } from 'react-native';
import { savedServer } from '@/api/saved';
import { useAccount } from '@/store/account';
import { saved } from '@/saved/saved';
import { useNetwork } from '@/store/network';
import { checkAccount } from '@/saved/session';
import { renderScreen } from '../test/renderScreen';
import { useSavedSync } from './startup';

jest.mock('@/api/saved');
jest.mock('@/api/topics');
jest.mock('@/saved/session', () => ({ checkAccount: jest.fn() }));
jest.useFakeTimers();

const AMRA = { uid: 'amra', email: 'amra@example.com' };

function Root() {
  useSavedSync();
  return null;
}

async function after(change) {
  await act(async () => change());
  await act(() => jest.advanceTimersByTimeAsync(2 * SECOND));
}

async function syncsAfter(change) {
  savedServer.readTime.mockClear();
  await after(change);
  return savedServer.readTime.mock.calls.length;
}

function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

const setAccount = (account) => useAccount.setState({ account, isKnown: true });
const followCount = () => saved.follows.store.getState().entries.size;

beforeEach(() => {
  savedServer.readTime.mockRejectedValue(new Error('offline'));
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
  await saved.setAccount(AMRA.uid);
  await saved.follows.add('budzet', { title: 'Budžet' });
  await after(() => setAccount(null));
  expect(followCount()).toBe(0);

  await after(() => setAccount(AMRA));
  expect(followCount()).toBe(1);
});
