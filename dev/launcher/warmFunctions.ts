import { functionsUrl, type StackAddress } from '../stack/environment';

/** A browser loads six pictures at once, and its other requests wait behind them. */
const FIRST_CALLS = [...Array<string>(6).fill('picture'), 'related', 'search'];

/** The emulator starts a process for each simultaneous call. Any answer, even a refusal, will do. */
export async function warmFunctions(stack: StackAddress): Promise<void> {
  await Promise.all(
    FIRST_CALLS.map((name) => fetch(`${functionsUrl(stack)}/${name}`, { method: 'OPTIONS' })),
  );
}
