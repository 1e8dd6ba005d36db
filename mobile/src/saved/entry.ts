import { instantSchema } from '@vrelo/core';
import * as z from 'zod';
import type { Action } from '@/api/saved';

/** What the phone knew about the time of an action, until the server's clock corrects it. */
const guessSchema = z.object({
  /** The phone's own clock at the action. */
  actedAt: instantSchema,
  /** Null if the entry's place has been dated already. */
  addedAt: instantSchema.nullable(),
  /** A time on the server's clock that had certainly been reached. */
  notBefore: instantSchema,
});
export type Guess = z.infer<typeof guessSchema>;

/** An action as the device keeps it. The entries that are not synced are the outbox. */
export interface Entry<Content> extends Action<Content> {
  /** Null until an account takes it. */
  owner: string | null;
  guess: Guess | null;
  isSynced: boolean;
}

export function entrySchemaOf<Content>(content: z.ZodType<Content>): z.ZodType<Entry<Content>> {
  return z.object({
    id: z.string(),
    actedAt: instantSchema,
    addedAt: instantSchema,
    content: content.nullable(),
    owner: z.string().nullable(),
    guess: guessSchema.nullable(),
    isSynced: z.boolean(),
  });
}

export type Entries<Content> = ReadonlyMap<string, Entry<Content>>;

export type KeptEntry<Content> = Entry<Content> & { content: Content };

export function isKept<Content>(entry: Entry<Content> | undefined): entry is KeptEntry<Content> {
  return entry !== undefined && entry.content !== null;
}

/** What the reader sees, newest first. */
export function keptIn<Content>(entries: Entries<Content>): KeptEntry<Content>[] {
  return [...entries.values()]
    .filter((entry) => isKept(entry))
    .sort((a, b) => b.addedAt - a.addedAt || (a.id < b.id ? 1 : -1));
}

export function outboxIn<Content>(entries: Entries<Content>): Entry<Content>[] {
  return [...entries.values()].filter((entry) => !entry.isSynced);
}

/** The later action wins, and a removal wins a tie. The security rules say the same. */
export function supersedes(action: Action<unknown>, other: Action<unknown>): boolean {
  if (action.actedAt !== other.actedAt) return action.actedAt > other.actedAt;
  return action.content === null && other.content !== null;
}
