import { DAY, MINUTE, SECOND, type DeviceSettings } from '@vrelo/core';
import { getRandomValues } from 'expo-crypto';
import { uploadDevice } from '@/api/devices';
import { usePushState } from './pushState';

/** The server drops a device that stays silent for months. */
const RENEWAL_AGE = 7 * DAY;
const FIRST_RETRY_DELAY = 15 * SECOND;
const LONGEST_RETRY_DELAY = 15 * MINUTE;

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Brings the server's record to `settings`, retrying until the returned function is called. */
export function keepRegistered(settings: DeviceSettings | null): () => void {
  let isWanted = true;
  let timer: ReturnType<typeof setTimeout>;
  const attempt = (retryDelay: number) => {
    // One call at a time, so that an earlier one cannot overwrite a later.
    lastUpdate = lastUpdate
      .then(() => (isWanted ? updateRecord(settings) : undefined))
      .catch(() => {
        const nextDelay = Math.min(2 * retryDelay, LONGEST_RETRY_DELAY);
        if (isWanted) timer = setTimeout(() => attempt(nextDelay), retryDelay);
      });
  };
  attempt(FIRST_RETRY_DELAY);
  return () => {
    isWanted = false;
    clearTimeout(timer);
  };
}

function isUpToDate(settings: DeviceSettings | null): boolean {
  const { secret, registered } = usePushState.getState();
  if (secret === null) return settings === null;
  if (registered?.settings !== JSON.stringify(settings)) return false;
  return settings === null || Math.abs(Date.now() - registered.at) < RENEWAL_AGE;
}

async function updateRecord(settings: DeviceSettings | null): Promise<void> {
  if (isUpToDate(settings)) return;
  const secret = usePushState.getState().secret ?? randomSecret();
  // A call that fails may still have arrived.
  usePushState.setState({ secret, registered: null });
  await uploadDevice(secret, settings);
  usePushState.setState({ registered: { settings: JSON.stringify(settings), at: Date.now() } });
}

export function randomSecret(): string {
  const bytes = getRandomValues(new Uint8Array(32));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
