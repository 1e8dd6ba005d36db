import { deviceSecretSchema, instantSchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { deviceRecord } from '@/store/deviceRecord';
import { keepOnDevice } from '@/store/keepOnDevice';

/** Each field falls back by itself, so a damaged or newly added one resets no other. */
const pushStateSchema = z.object({
  /** `postponed` is "not now": the system's prompt has never been shown. */
  permission: z.enum(['unasked', 'postponed', 'allowed', 'denied']).catch('unasked'),
  pushToken: z.string().nullable().catch(null),
  pushBreaking: z.boolean().catch(true),
  pushTopics: z.boolean().catch(true),
  /** The key to this installation's record on the server. Null while it has none. */
  secret: deviceSecretSchema.nullable().catch(null),
  /** What that record holds, as JSON. Null when that is uncertain. */
  registered: z.object({ settings: z.string(), at: instantSchema }).nullable().catch(null),
});

const PUSH_TOGGLES = ['pushBreaking', 'pushTopics'] as const;
export type PushToggle = (typeof PUSH_TOGGLES)[number];

export const usePushState = create(() => pushStateSchema.parse({}));

export function restorePushState(): Promise<void> {
  return keepOnDevice(usePushState, deviceRecord('pushes', pushStateSchema), (state, before) =>
    PUSH_TOGGLES.some((toggle) => state[toggle] !== before[toggle]),
  );
}
