import { registerDeviceContract, type DeviceSettings } from '@vrelo/core';
import { callFunction } from './backend';

export async function uploadDevice(secret: string, settings: DeviceSettings | null): Promise<void> {
  await callFunction(registerDeviceContract, { secret, settings });
}
