import {
  DAY,
  DEVICE_LIST_LIMIT,
  MINUTE,
  refusalOf,
  SECOND,
  type DeviceSettings,
} from '@vrelo/core';
import { noop, retry } from 'es-toolkit/function';
import { limitAsync } from 'es-toolkit/promise';
import { uploadDevice } from '@/api/devices';
import { pushChannel } from '@/config/pushChannel';
import { randomSecret } from '@/platform/randomSecret';
import { keptIn } from '@/saved/entry';
import { saved } from '@/saved/saved';
import { useAccount } from '@/store/account';
import { readerLanguage, useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';
import { watch, type Stop } from '@/store/watch';
import { usePushState, useRegistration } from './pushState';

/** The server drops a device that stays silent for months. */
const RENEWAL_AGE = 7 * DAY;

const retryDelay = (attempts: number) => Math.min(15 * SECOND * 2 ** attempts, 15 * MINUTE);
const shouldRetry = (error: unknown) => refusalOf(error) !== 'noChannel';

/** Keeps the server's record of this installation in step with the reader's choices. */
export function keepRegistered(): Stop {
  return watch(
    [usePushState, usePreferences, saved.follows.store, useAccount, useDevice, useNetwork],
    () => [
      JSON.stringify(wantedSettings()),
      useNetwork.getState().isConnected,
      useDevice.getState().isInForeground,
    ],
    () => {
      if (!useNetwork.getState().isConnected) return;
      const retries = new AbortController();
      // It rejects when a later change has taken over, or the server cannot send pushes.
      retry(updateRecord, { delay: retryDelay, shouldRetry, signal: retries.signal }).catch(noop);
      return () => retries.abort();
    },
  );
}

/** Sorted, so that a new order alone costs no call. */
const asDeviceList = (ids: string[]) => ids.slice(0, DEVICE_LIST_LIMIT).sort();

/** What the server should hold: null without a token, and undefined until the follows are read. */
function wantedSettings(): DeviceSettings | null | undefined {
  const { pushToken: token, pushBreaking, pushTopics } = usePushState.getState();
  const follows = saved.follows.store.getState();
  const { account, isKnown } = useAccount.getState();
  if (token === null || !pushChannel) return null;
  if (!follows.isRestored || !isKnown) return undefined;
  return {
    token,
    timezone: useDevice.getState().timezone,
    language: readerLanguage(),
    pushBreaking,
    pushTopics,
    topicIds: pushTopics ? asDeviceList(keptIn(follows.entries).map(({ id }) => id)) : [],
    hiddenSourceIds: asDeviceList(usePreferences.getState().hiddenSourceIds),
    userId: account?.uid ?? null,
  };
}

function isUpToDate(settings: DeviceSettings | null): boolean {
  const { secret, registered } = useRegistration.getState();
  if (secret === null) return settings === null;
  if (registered?.settings !== JSON.stringify(settings)) return false;
  return settings === null || Math.abs(Date.now() - registered.at) < RENEWAL_AGE;
}

/** One call at a time, so that an earlier one cannot overwrite a later. */
const updateRecord = limitAsync(async () => {
  const settings = wantedSettings();
  if (settings === undefined || isUpToDate(settings)) return;
  const secret = useRegistration.getState().secret ?? randomSecret();
  // A call that fails may still have arrived.
  useRegistration.setState({ secret, registered: null });
  await uploadDevice(secret, settings);
  useRegistration.setState({ registered: { settings: JSON.stringify(settings), at: Date.now() } });
}, 1);
