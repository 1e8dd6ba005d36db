import { deviceSettingsSchema, instantSchema, type DeviceSettings } from '@vrelo/core';
import * as z from 'zod';
import { ledgerSchema } from './ledger';

/** All that is kept of a device without a token, so that a new token starts no new allowance. */
export const dormantDeviceSchema = z.object({ ledger: ledgerSchema, seenAt: instantSchema });

export const deviceSchema = z.object({
  ...deviceSettingsSchema.omit({ topicIds: true }).shape,
  ...dormantDeviceSchema.shape,
  /** Each topic with the time from which its articles are news to this device. */
  follows: z.array(z.object({ topicId: z.string(), since: instantSchema })),
  /** By followed topic, when its pause or the night ends, so that a query can skip those who wait. */
  readyAt: z.record(z.string(), instantSchema).default({}),
});
export type Device = z.infer<typeof deviceSchema>;
export type DeviceFollow = Device['follows'][number];

/** The `readyAt` of a follow that has just been written. The next send works out the real time. */
export const UNJUDGED = 0;

export const followFields = (follows: DeviceFollow[]) => ({
  follows,
  readyAt: Object.fromEntries(follows.map(({ topicId }) => [topicId, UNJUDGED])),
});

export function deviceOf(
  { topicIds, ...settings }: DeviceSettings,
  { ledger, follows }: Pick<Device, 'ledger' | 'follows'>,
  now: number,
): Device {
  return { ...settings, ...followFields(settings.pushTopics ? follows : []), ledger, seenAt: now };
}
