import { deviceSettingsSchema, instantSchema, type DeviceSettings } from '@vrelo/core';
import * as z from 'zod';
import { ledgerSchema } from './ledger';

/** All that is kept of a device without a token, so that a new token starts no new allowance. */
export const dormantDeviceSchema = z.object({ ledger: ledgerSchema, seenAt: instantSchema });

export const deviceSchema = z.object({
  ...deviceSettingsSchema.shape,
  ...dormantDeviceSchema.shape,
  /** `topicIds` again, each with the time from which its articles are news to this device. */
  follows: z.array(z.object({ topicId: z.string(), since: instantSchema })),
});
export type Device = z.infer<typeof deviceSchema>;
export type DeviceFollow = Device['follows'][number];

export const followFields = (follows: DeviceFollow[]) => ({
  follows,
  topicIds: follows.map(({ topicId }) => topicId),
});

export function deviceOf(
  settings: DeviceSettings,
  { ledger, follows }: Pick<Device, 'ledger' | 'follows'>,
  now: number,
): Device {
  return { ...settings, ...followFields(settings.pushTopics ? follows : []), ledger, seenAt: now };
}
