import type { DigestRecord, Profile } from '@vrelo/core';
import { localDay } from '../localDay';

/** The reader's date at `now`, and when its digest is due, which may still be ahead. */
export function morningOf(
  { timezone, digestHour }: Pick<Profile, 'timezone' | 'digestHour'>,
  now: number,
): Pick<DigestRecord, 'date' | 'dueAt' | 'endsAt'> {
  const { date, at } = localDay(now, timezone);
  return { date, dueAt: at(digestHour), endsAt: at(24) };
}
