import { DAY, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { startOfDay } from 'date-fns/startOfDay';
import {
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDebounce } from 'use-debounce';
import { formatAge, formatClockTime } from '@/i18n/dates';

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

/** The last moment at which the wording of an age could change, so that most ticks render nothing. */
function lastChangeOfAge(time: number, now: number): number {
  const age = now - time;
  if (age >= DAY) return Math.max(startOfDay(now).getTime(), time + DAY);
  return now - (age % (age < HOUR ? MINUTE : HOUR));
}

export function useRelativeTime(time: number): string {
  const { t, i18n } = useTranslation('news');
  const now = useNow((now) => lastChangeOfAge(time, now));
  return now - time < MINUTE ? t('justNow') : formatAge(time, now, i18n.language);
}

/** The start of the reader's present day. */
export const useToday = () => useNow((now) => startOfDay(now).getTime());

export function useClockTime(time: number): string {
  return formatClockTime(time, useToday(), useTranslation().i18n.language);
}

/** Checks four times a second, so that no second is skipped. Only a change renders. */
function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND / 4);
  return () => clearInterval(timer);
}

export function useSecondsUntil(time: number): number {
  return useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((time - Date.now()) / SECOND)));
}

const SETTLING_MS = 300;

/** Follows `value` once it has stopped changing, for work that should not delay the change. */
export function useSettled<Value>(value: Value): Value {
  const [settled] = useDebounce(value, SETTLING_MS);
  return useDeferredValue(settled);
}

/** Follows `value` once the frame that shows it is out. `useDeferredValue` often runs before it. */
export function useAfterPaint<Value>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setPainted(value)));
    });
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
