import { randomUUID } from 'node:crypto';
import type { DeviceSettings } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import { db } from '../../db/firestore';
import { refs } from '../../db/refs';
import { aDevice } from './builders';

/** Stores `count` devices far faster than they could register, and returns their tokens. */
export async function addDevices(
  count: number,
  settings: Partial<DeviceSettings> = {},
  now = Date.now(),
): Promise<string[]> {
  const devices = Array.from({ length: count }, () => aDevice(settings, now));
  for (const some of chunk(devices, 500)) {
    const batch = db.batch();
    for (const device of some) batch.set(refs.devices.doc(randomUUID()), device);
    await batch.commit();
  }
  return devices.map(({ token }) => token);
}
