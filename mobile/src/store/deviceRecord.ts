import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type { StoreApi } from 'zustand';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

const keyOf = (name: string) => `vrelo/${name}`;

/** One value on the device, under its own key, so that a damaged one costs no other. */
export interface DeviceRecord<T> {
  /** Null when the record is absent, damaged or in an unknown format. */
  read(): Promise<T | null>;
  /** Tells a record that cannot be read from one that is absent. */
  isUnreadable(): Promise<boolean>;
  /** False when the device refused, as a full one does. The earlier value then remains. */
  write(data: T): Promise<boolean>;
  remove(): Promise<boolean>;
}

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/** Keep every record bounded: Android cannot read a value of more than about 2 MB. */
export function deviceRecord<T>(name: string, schema: z.ZodType<T>): DeviceRecord<T> {
  const key = keyOf(name);
  async function parse() {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  }
  return {
    read: () => parse().catch(() => null),
    isUnreadable: async () => !(await succeeds(parse())),
    write: (data) =>
      succeeds(AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }))),
    remove: () => succeeds(AsyncStorage.removeItem(key)),
  };
}

/** What follows `folder/` in the names of the records there. Null if the device cannot say. */
export async function recordsIn(folder: string): Promise<string[] | null> {
  const prefix = keyOf(`${folder}/`);
  const keys = await AsyncStorage.getAllKeys().catch(() => null);
  return keys?.flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])) ?? null;
}

/** Fills the store from the record, and from then on saves each change. */
export async function keepOnDevice<T>(store: StoreApi<T>, record: DeviceRecord<T>): Promise<void> {
  const saved = await record.read();
  if (saved) store.setState(saved, true);
  store.subscribe((state) => void record.write(state));
}
