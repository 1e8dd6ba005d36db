import { HOUR } from '@vrelo/core';
import type { StoryTerms } from './storyTerms';

/** How far apart in time two articles may be and still link. */
export const LINK_WINDOW = 2 * HOUR;

export interface StoryEntry {
  readonly id: string;
  readonly sourceId: string;
  readonly publishedAt: number;
  readonly topicId: string | null;
  readonly terms: StoryTerms;
}

export class StoryMatcher {
  readonly #byTitle = new Map<string, StoryEntry[]>();

  add(entry: StoryEntry): void {
    this.#byTitle.set(entry.terms.title, [...(this.#byTitle.get(entry.terms.title) ?? []), entry]);
  }

  match(entry: StoryEntry): StoryEntry | null {
    const isNear = (other: StoryEntry) =>
      other.sourceId !== entry.sourceId &&
      Math.abs(other.publishedAt - entry.publishedAt) <= LINK_WINDOW;
    return this.#byTitle.get(entry.terms.title)?.find(isNear) ?? null;
  }
}
