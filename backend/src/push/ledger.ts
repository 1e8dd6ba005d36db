import { DAY, HOUR, instantSchema, PUSHABLE_AGE } from '@vrelo/core';
import { differenceWith, isEqual } from 'es-toolkit';
import * as z from 'zod';

/** Longer than any local day, and than the pause between a topic's pushes. */
const PUSH_MEMORY = 2 * DAY;
/** The hour covers a send that began just before its article grew too old. */
const ARTICLE_MEMORY = PUSHABLE_AGE + HOUR;

/** What a device has been sent lately. */
export const ledgerSchema = z.object({
  /** `dayEnd` is by the zone that the device was in at the time. */
  editorPushes: z.array(
    z.object({
      at: instantSchema,
      dayEnd: instantSchema,
      articleId: z.string(),
      pushId: z.string().default(''),
    }),
  ),
  topicPushes: z.array(z.object({ at: instantSchema, topicId: z.string() })),
  /** An article that is not `isShown` was only counted, as one of "3 new articles". */
  articles: z.array(z.object({ id: z.string(), publishedAt: instantSchema, isShown: z.boolean() })),
});
export type Ledger = z.infer<typeof ledgerSchema>;

/** One ledger with the entries of all the parts, less those that no rule needs any more. */
export function ledgerOf(parts: readonly Partial<Ledger>[], now: number): Ledger {
  const isRecent = ({ at }: { at: number }) => now - at < PUSH_MEMORY;
  return {
    editorPushes: parts.flatMap((part) => part.editorPushes ?? []).filter(isRecent),
    topicPushes: parts.flatMap((part) => part.topicPushes ?? []).filter(isRecent),
    articles: parts
      .flatMap((part) => part.articles ?? [])
      .filter(({ publishedAt }) => now - publishedAt < ARTICLE_MEMORY),
  };
}

export function ledgerWithout(ledger: Ledger, entries: Partial<Ledger>): Ledger {
  return {
    editorPushes: differenceWith(ledger.editorPushes, entries.editorPushes ?? [], isEqual),
    topicPushes: differenceWith(ledger.topicPushes, entries.topicPushes ?? [], isEqual),
    articles: differenceWith(ledger.articles, entries.articles ?? [], isEqual),
  };
}
