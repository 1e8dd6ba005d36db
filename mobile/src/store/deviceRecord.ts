import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type { StoreApi } from 'zustand';

const FORMAT_VERSION = 1;

/** One value on the device, under its own key, so that a damaged one costs no other. */
export interface DeviceRecord<T> {
  /** Null when the record is absent, damaged or in an unknown format. */
  read(): Promise<T | null>;
  /** False when the device refused, as a full one does. The earlier value then remains. */
  write(data: T): Promise<boolean>;
  remove(): Promise<boolean>;
}

const succeeds = (work: Promise<void>) =>
  work.then(
    () => true,
    () => false,
  );

/** Keep every record bounded: Android cannot read a value of more than about 2 MB. */
export function deviceRecord<T>(name: string, schema: z.ZodType<T>): DeviceRecord<T> {
  const key = `vrelo/${name}`;
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  return {
    async read() {
      try {
        const text = await AsyncStorage.getItem(key);
        return text === null ? null : envelopeSchema.parse(JSON.parse(text)).data;
      } catch {
        return null;
      }
    },
    write: (data) =>
      succeeds(AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }))),
    remove: () => succeeds(AsyncStorage.removeItem(key)),
  };
}

/** Fills the store from the record, and from then on saves each change. */
export async function keepOnDevice<T>(store: StoreApi<T>, record: DeviceRecord<T>): Promise<void> {
  const saved = await record.read();
  if (saved) store.setState(saved, true);
  store.subscribe((state) => void record.write(state));
}
