import { deviceSettingsSchema, pushContentSchema, type Callable } from '@vrelo/core';
import * as z from 'zod';

/** How the local app asks for the pushes that the local sender has left for it. */
export const collectLocalPushesContract = {
  name: 'collectLocalPushes',
  request: deviceSettingsSchema.pick({ token: true }),
  /** Oldest first. Each is handed out once. */
  response: z.array(pushContentSchema),
} satisfies Callable;
