import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@vrelo/core';
import { isProfileGone } from '@/api/account';
import { savedServer } from '@/api/saved';
import { accountRecord } from '@/store/account';
import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { stopAll } from '@/store/watch';
import { saved, watchSaved } from './saved';
import { restoreSession, watchSession } from './session';

jest.mock('@/api/account');
jest.mock('@/api/saved');
jest.mock('@/api/topics');
jest.useFakeTimers();

const AMRA = { uid: 'amra', email: 'amra@example.com' };

async function after(change) {
  await change();
  await jest.advanceTimersByTimeAsync(2 * SECOND);
}

async function syncsAfter(change) {
  savedServer.readTime.mockClear();
  await after(change);
  return savedServer.readTime.mock.calls.length;
}

const followCount = () => saved.follows.store.getState().entries.size;

let stop;
beforeEach(async () => {
  savedServer.readTime.mockRejectedValue(new Error('offline'));
  await accountRecord.write(AMRA);
  stop = stopAll(watchSession(), watchSaved());
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => stop());

it('leaves the launch alone, then syncs on reconnecting and in the foreground', async () => {
  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();

  expect(await syncsAfter(() => isProfileGone.mockClear())).toBe(1);
  expect(isProfileGone).toHaveBeenCalled();
  expect(await syncsAfter(() => useNetwork.setState({ isConnected: false }))).toBe(0);
  expect(await syncsAfter(() => useNetwork.setState({ isConnected: true }))).toBe(1);
  expect(await syncsAfter(() => useDevice.setState({ isInForeground: false }))).toBe(0);
  expect(await syncsAfter(() => useDevice.setState({ isInForeground: true }))).toBe(1);
});

it("hides an account's follows while nobody is signed in", async () => {
  await saved.follows.add('budzet', { title: 'Budžet' });
  await after(() => accountRecord.remove().then(restoreSession));
  expect(followCount()).toBe(0);

  await after(() => accountRecord.write(AMRA).then(restoreSession));
  expect(followCount()).toBe(1);
});
