import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

const keyOf = (name: string) => `vrelo/${name}`;

/**
 * A `damaged` record is lost. An `unreadable` one may be perfectly good: the device failed to read
 * it, or a later release wrote it.
 */
type Reading<T> =
  { status: 'found'; data: T } | { status: 'absent' | 'damaged' | 'unreadable'; data?: undefined };

/** One value on the device, under its own key, so that a damaged one costs no other. */
export interface DeviceRecord<T> {
  read(): Promise<Reading<T>>;
  /** False when the device refused, as a full one does. The earlier value then remains. */
  write(data: T): Promise<boolean>;
  remove(): Promise<boolean>;
}

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

const tryTwice = <T>(read: () => Promise<T>) => read().catch(read);

function decode<T>(text: string, schema: z.ZodType<T>): Reading<T> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'unreadable' };
    return { status: 'found', data: schema.parse(data) };
  } catch {
    return { status: 'damaged' };
  }
}

/** Keep every record bounded: Android cannot read a value of more than about 2 MB. */
export function deviceRecord<T>(name: string, schema: z.ZodType<T>): DeviceRecord<T> {
  const key = keyOf(name);
  return {
    read: () =>
      tryTwice(() => AsyncStorage.getItem(key)).then(
        (text) => (text === null ? { status: 'absent' } : decode(text, schema)),
        () => ({ status: 'unreadable' }),
      ),
    write: (data) =>
      succeeds(AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }))),
    remove: () => succeeds(AsyncStorage.removeItem(key)),
  };
}

/** What follows `folder/` in the names of the records there. Null if the device cannot say. */
export async function recordsIn(folder: string): Promise<string[] | null> {
  const prefix = keyOf(`${folder}/`);
  const keys = await tryTwice(() => AsyncStorage.getAllKeys()).catch(() => null);
  return keys?.flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])) ?? null;
}

/** Counts the reader's choices that could not be stored, and so will not outlast the app. */
export const unstoredChoices = createStore(() => 0);

export const reportUnstoredChoice = () => unstoredChoices.setState((count) => count + 1);

/**
 * Fills the store from the record, and from then on saves each change. A change that is not saved
 * still acts, and is reported if `isChoice` says that the reader would miss it.
 */
export async function keepSettings<T>(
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

const personalData = new Map<object, () => Promise<unknown>>();

/** Declares that a store, and its record if it has one, must not pass to the next reader. */
export function forgetAtSignOut<T>(store: StoreApi<T>, record?: DeviceRecord<T>): void {
  personalData.set(store, async () => {
    store.setState(store.getInitialState(), true);
    await record?.remove();
  });
}

export const forgetPersonalData = () =>
  Promise.all([...personalData.values()].map((forget) => forget()));

/** As `keepSettings`, until the reader signs out. Use it for all but the device's settings. */
export const keepOnDevice: typeof keepSettings = (store, record, isChoice) => {
  forgetAtSignOut(store, record);
  return keepSettings(store, record, isChoice);
};
