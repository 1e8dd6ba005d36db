import { FUNCTIONS_REGION } from '@vrelo/core';
import type { GlobalOptions } from 'firebase-functions/options';

/** With less than a whole CPU, an instance may serve only one request at a time. */
export const PLACEMENT = { region: FUNCTIONS_REGION, cpu: 1 };

/** The emulator hides the platform's small defaults, so every function states its own. */
export interface Sizing extends Pick<GlobalOptions, 'secrets'> {
  /** Every function loads the whole bundle, which alone takes nearly half of 256 MiB. */
  memory: '512MiB' | '1GiB';
  timeoutSeconds: number;
  concurrency: number;
  maxInstances: number;
}
