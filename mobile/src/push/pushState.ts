import { deviceSecretSchema, instantSchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { pushChannel } from '@/config/pushChannel';
import { deviceRecord, keepSettings } from '@/store/deviceRecord';

/** Each field falls back by itself, so a damaged or newly added one resets no other. */
const pushStateSchema = z.object({
  /** `postponed` is "not now": the system's prompt has never been shown. */
  permission: z.enum(['unasked', 'postponed', 'allowed', 'denied']).catch('unasked'),
  pushToken: z.string().nullable().catch(null),
  pushBreaking: z.boolean().catch(true),
  pushTopics: z.boolean().catch(true),
});

const registrationSchema = z.object({
  /** The key to this installation's record on the server. Null while it has none. */
  secret: deviceSecretSchema.nullable().catch(null),
  /** What that record holds, as JSON. Null when that is uncertain. */
  registered: z.object({ settings: z.string(), at: instantSchema }).nullable().catch(null),
});

const PUSH_TOGGLES = ['pushBreaking', 'pushTopics'] as const;
export type PushToggle = (typeof PUSH_TOGGLES)[number];

export const usePushState = create(() => pushStateSchema.parse({}));

/** Stored apart from the choices, so that damage to those leaves the server's record in reach. */
export const useRegistration = create(() => registrationSchema.parse({}));

export async function restorePushState(): Promise<void> {
  await keepSettings(useRegistration, deviceRecord('pushRegistration', registrationSchema));
  if (useRegistration.getState().secret === null) {
    // Release 1.0 kept both in one record.
    const { data } = await deviceRecord('pushes', registrationSchema).read();
    if (data?.secret) useRegistration.setState(data);
  }
  await keepSettings(usePushState, deviceRecord('pushes', pushStateSchema), (state, before) =>
    PUSH_TOGGLES.some((toggle) => state[toggle] !== before[toggle]),
  );
}

/** Shows the system's prompt the first time, and after that learns what the system allows. */
export async function askForPushes(): Promise<void> {
  if (!pushChannel) return;
  try {
    const pushToken = await pushChannel.register();
    usePushState.setState({ pushToken, permission: pushToken === null ? 'denied' : 'allowed' });
  } catch {
    // Fetching a token fails offline, which is no refusal. The next check fetches one.
    usePushState.setState({ permission: 'allowed' });
  }
}

/** Never prompts a reader who has not agreed to be asked. */
export async function recheckPermission(): Promise<void> {
  const { permission } = usePushState.getState();
  if (permission === 'allowed' || permission === 'denied') await askForPushes();
}

export function postponePushes(): void {
  usePushState.setState({ permission: 'postponed', pushBreaking: false, pushTopics: false });
}

export async function setPushToggle(toggle: PushToggle, isOn: boolean): Promise<void> {
  usePushState.setState({ [toggle]: isOn });
  if (isOn && usePushState.getState().pushToken === null) await askForPushes();
}
