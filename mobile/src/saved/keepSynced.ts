import { MINUTE, SECOND } from '@vrelo/core';
import type { SavedStore } from './SavedStore';

/** Gathers a burst of actions into one sync. */
const ACTION_PAUSE = SECOND;
const RETRY_INTERVAL = MINUTE;

/** Syncs now, soon after each action and again after a failure, until the result is called. */
export function keepSynced(saved: SavedStore): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  const sync = () => {
    clearTimeout(pause);
    pause = undefined;
    void saved.sync();
  };
  const stopListening = saved.actionCount.subscribe(() => {
    pause ??= setTimeout(sync, ACTION_PAUSE);
  });
  const retries = setInterval(() => {
    if (saved.progress.getState().hasFailed) sync();
  }, RETRY_INTERVAL);
  sync();

  return () => {
    stopListening();
    clearInterval(retries);
    // Timers stop in the background, where an app that was just closed still has a few seconds.
    if (pause !== undefined) sync();
  };
}
