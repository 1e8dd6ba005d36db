import { SECOND } from '@vrelo/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK = 20 * SECOND;

const listeners = new Set<() => void>();
let now = Date.now();
let stopClock: (() => void) | undefined;

function tick() {
  now = Date.now();
  for (const listener of listeners) listener();
}

function startClock() {
  now = Date.now();
  const timer = setInterval(tick, TICK);
  // Timers sleep in the background.
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** The app's one clock. With `select`, the caller renders again only when its result changes. */
export function useNow(select = (time: number) => time): number {
  return useSyncExternalStore(subscribe, () => select(now));
}
