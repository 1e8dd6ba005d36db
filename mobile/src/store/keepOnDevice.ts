import { createStore, type StoreApi } from 'zustand';
import type { DeviceRecord } from './deviceRecord';

/** Counts the reader's choices that could not be stored, and so will not outlast the app. */
export const unstoredChoices = createStore(() => 0);

export const reportUnstoredChoice = () => unstoredChoices.setState((count) => count + 1);

/**
 * Fills the store from the record, and from then on saves each change. A change that is not saved
 * still acts, and is reported if `isChoice` says that the reader would miss it.
 */
export async function keepOnDevice<T>(
  store: StoreApi<T>,
  record: DeviceRecord<T>,
  isChoice?: (state: T, before: T) => boolean,
): Promise<void> {
  const reading = await record.read();
  if (reading.status === 'found') store.setState(reading.data, true);

  async function save(state: T, before: T) {
    // Without a reading the store holds defaults, which must not replace the reader's own values.
    const isStored = reading.status !== 'unreadable' && (await record.write(state));
    if (!isStored && isChoice?.(state, before)) reportUnstoredChoice();
  }
  store.subscribe((state, before) => void save(state, before));
}
