import { randomUUID } from 'node:crypto';
import { HOME_TIME_ZONE, type DeviceSettings } from '@vrelo/core';
import { deviceOf, type Device } from '../device';
import { ledgerOf } from '../ledger';

export function someSettings(fields: Partial<DeviceSettings> = {}): DeviceSettings {
  return {
    token: randomUUID(),
    timezone: HOME_TIME_ZONE,
    language: 'bs',
    pushBreaking: true,
    pushTopics: true,
    topicIds: [],
    hiddenSourceIds: [],
    userId: null,
    ...fields,
  };
}

export function aDevice(fields: Partial<DeviceSettings> = {}, registeredAt = 0): Device {
  const follows = (fields.topicIds ?? []).map((topicId) => ({ topicId, since: registeredAt }));
  const history = { ledger: ledgerOf([], registeredAt), follows };
  return deviceOf(someSettings(fields), history, registeredAt);
}
