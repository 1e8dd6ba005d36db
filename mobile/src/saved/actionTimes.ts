import { instantSchema, MINUTE } from '@vrelo/core';
import * as z from 'zod';
import type { Entries, Entry, Guess } from './entry';

/** How far a slow answer can put a measured offset out. */
const OFFSET_ERROR = MINUTE;

export const clockReadingSchema = z.object({
  serverTime: instantSchema,
  /** What to add to the phone's clock to get the server's. */
  offset: z.int(),
});
export type ClockReading = z.infer<typeof clockReadingSchema>;

type Times = Pick<Entry<unknown>, 'actedAt' | 'addedAt' | 'guess'>;

/**
 * The times of an action that the reader makes at `deviceTime`: after every action that the phone
 * knows, whatever its clock says. An undo names the entry whose `place` it takes back.
 */
export function guessTimes(
  deviceTime: number,
  known: { entries: Entries<unknown>; clock: ClockReading | null },
  place?: Times,
): Times {
  let notBefore = (known.clock?.serverTime ?? 0) + 1;
  let actedAt = Math.max(notBefore, deviceTime + (known.clock?.offset ?? 0));
  for (const entry of known.entries.values()) {
    actedAt = Math.max(actedAt, entry.actedAt + 1);
    notBefore = Math.max(notBefore, entry.guess?.notBefore ?? entry.actedAt + 1);
  }
  const guessedPlace = place ? (place.guess?.addedAt ?? null) : deviceTime;
  return {
    actedAt,
    addedAt: place?.addedAt ?? actedAt,
    guess: { actedAt: deviceTime, addedAt: guessedPlace, notBefore },
  };
}

/** The entries whose times were guessed, moved onto the server's clock in the same order. */
export function withServerTimes<Content>(
  clock: ClockReading,
  entries: Entries<Content>,
): Entry<Content>[] {
  let lastAddedAt = Infinity;
  return [...entries.values()]
    .sort((a, b) => b.addedAt - a.addedAt)
    .flatMap((entry) => {
      if (!entry.guess) return [];
      const { actedAt, addedAt } = correctTimes(entry, entry.guess, clock);
      lastAddedAt = Math.min(addedAt, actedAt, lastAddedAt - 1);
      return { ...entry, actedAt, addedAt: lastAddedAt, guess: null };
    });
}

function correctTimes(times: Times, guess: Guess, { serverTime, offset }: ClockReading) {
  const correct = (deviceTime: number, guessed: number, notBefore: number) => {
    const corrected = deviceTime + offset;
    // An impossible time means that the clock was set after the action, so this offset is not its.
    const isPossible =
      corrected > notBefore - OFFSET_ERROR && corrected < serverTime + OFFSET_ERROR;
    return Math.max(notBefore, Math.min(isPossible ? corrected : guessed, serverTime));
  };
  const isUndo = times.addedAt !== times.actedAt;
  return {
    actedAt: correct(guess.actedAt, times.actedAt, guess.notBefore),
    addedAt:
      guess.addedAt === null
        ? times.addedAt
        : correct(guess.addedAt, times.addedAt, isUndo ? 0 : guess.notBefore),
  };
}
