import { SECOND, type Article } from '@vrelo/core';
import { create } from 'zustand';
import type { ListKey } from './listKey';

/** A list may still be gliding at the tap. Within this time, that does not count as reading on. */
const PROMPT_ANSWER = SECOND;

/** Where the reader is in a list, and what they have asked of it. */
export interface Reading {
  isAtTop: boolean;
  /** Set while the reader waits for it. */
  asked: { what: 'refresh' | 'newStories'; at: number; hasScrolled: boolean } | null;
  /** How many articles and cards the reader has asked for, and how many more pages that may cost. */
  wanted: { rows: number; cards: number; pages: number };
  /** The first card that the last tap for new stories brought. The list scrolls to it. */
  firstNew: Pick<Article, 'id'> | null;
}

const UNREAD: Reading = {
  isAtTop: true,
  asked: null,
  wanted: { rows: 0, cards: 0, pages: 0 },
  firstNew: null,
};

export const useReadings = create<Partial<Record<ListKey, Reading>>>(() => ({}));

export const readingOf = (key: ListKey) => useReadings.getState()[key] ?? UNREAD;

export function setReading(key: ListKey, changed: Partial<Reading>): void {
  useReadings.setState({ [key]: { ...readingOf(key), ...changed } });
}

export const forgetReading = (key: ListKey) => useReadings.setState({ [key]: undefined });

/** The reader has asked for other rows, and has not gone on reading these. */
export function isWaiting({ asked }: Reading): boolean {
  return asked !== null && (!asked.hasScrolled || Date.now() - asked.at < PROMPT_ANSWER);
}
