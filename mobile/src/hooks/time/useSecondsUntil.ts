import { SECOND } from '@vrelo/core';
import { useSyncExternalStore } from 'react';

/** Several looks a second, so that no figure is skipped. Only a change renders. */
function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND / 4);
  return () => clearInterval(timer);
}

export function useSecondsUntil(time: number): number {
  return useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((time - Date.now()) / SECOND)));
}
