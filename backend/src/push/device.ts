import { deviceSettingsSchema, instantSchema, type DeviceSettings } from '@vrelo/core';
import * as z from 'zod';
import { ledgerSchema, type Ledger } from './ledger';

/** All that is kept of a device without a token, so that a new token starts no new allowance. */
export const dormantDeviceSchema = z.object({ ledger: ledgerSchema, seenAt: instantSchema });

export const deviceSchema = z.object({
  ...deviceSettingsSchema.shape,
  ...dormantDeviceSchema.shape,
  /** `topicIds` again, each with the time from which its articles are news to this device. */
  follows: z.array(z.object({ topicId: z.string(), since: instantSchema })),
});
export type Device = z.infer<typeof deviceSchema>;

interface History {
  ledger: Ledger;
  follows: Device['follows'];
}

export function deviceOf(settings: DeviceSettings, history: History, now: number): Device {
  const topicIds = settings.pushTopics ? settings.topicIds : [];
  const sinceById = new Map(history.follows.map(({ topicId, since }) => [topicId, since]));
  const follows = topicIds.map((topicId) => ({ topicId, since: sinceById.get(topicId) ?? now }));
  return { ...settings, topicIds, follows, ledger: history.ledger, seenAt: now };
}
