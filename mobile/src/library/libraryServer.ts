import type { Follow, Save } from '@vrelo/core';

/** The latest thing that a reader did to one article or topic. */
export interface Action<Content> {
  id: string;
  actedAt: number;
  /** Gives the place in the list. It is earlier than `actedAt` once a removal is undone. */
  addedAt: number;
  /** Null for a removal. */
  content: Content | null;
}

export interface ActionPage<Content> {
  actions: Action<Content>[];
  next: (() => Promise<ActionPage<Content>>) | null;
}

/** One shelf of every account. Each call rejects when the server is not reached in time. */
export interface ShelfServer<Content> {
  /** What reached the account after `since`, by the server's clock. */
  pull(uid: string, since: number): Promise<ActionPage<Content>>;
  find(uid: string, id: string): Promise<Action<Content> | null>;
  /** Stores all or none. False when the server refuses one of them. */
  upload(uid: string, actions: Action<Content>[]): Promise<boolean>;
}

export interface LibraryServer {
  readTime(): Promise<number>;
  saved: ShelfServer<Save>;
  followed: ShelfServer<Follow>;
}

/** The later action wins, and a removal wins a tie. The security rules say the same. */
export function supersedes(action: Action<unknown>, other: Action<unknown>): boolean {
  if (action.actedAt !== other.actedAt) return action.actedAt > other.actedAt;
  return action.content === null && other.content !== null;
}
