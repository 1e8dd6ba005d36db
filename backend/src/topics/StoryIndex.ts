import { cosine, weightOf, type KeyCode } from './bag';
import type { StoryProfile } from './StoryProfile';

/** These bound the work for one article, however many are published at once. */
const MOST_STORIES_PER_KEY = 48;
const MOST_LOOKALIKES = 8;
const LEAST_TITLE_COSINE = 0.25;

export interface IndexedStory {
  readonly sourceId: string;
  readonly publishedAt: number;
  readonly profile: StoryProfile;
}

interface Slot<Story> {
  readonly story: Story;
  readonly publishedAt: number;
  /** The title weight shared with the story being looked up; zero between look-ups. */
  shared: number;
}

/** How many of the slots, which are in time order, were published up to `time`. */
function countUpTo(slots: readonly Slot<unknown>[], time: number): number {
  let [low, high] = [0, slots.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((slots[middle]?.publishedAt ?? Infinity) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** An inverted index from title words to stories, each list in time order. */
export class StoryIndex<Story extends IndexedStory> {
  readonly #slotsByKey = new Map<KeyCode, Slot<Story>[]>();

  add(story: Story): void {
    const slot = { story, publishedAt: story.publishedAt, shared: 0 };
    for (const key of story.profile.title.codes) {
      const slots = this.#slotsByKey.get(key);
      if (slots) slots.splice(countUpTo(slots, slot.publishedAt), 0, slot);
      else this.#slotsByKey.set(key, [slot]);
    }
  }

  /** Other sources' stories within `window` of this one whose titles resemble its, closest first. */
  lookalikesOf(story: IndexedStory, window: number): Story[] {
    const lookalikes = [];
    for (const slot of this.#slotsSharingAKey(story, window)) {
      const closeness = cosine(story.profile.title, slot.story.profile.title, slot.shared);
      slot.shared = 0;
      if (closeness >= LEAST_TITLE_COSINE && slot.story.sourceId !== story.sourceId) {
        lookalikes.push({ story: slot.story, closeness });
      }
    }
    return lookalikes
      .sort((a, b) => b.closeness - a.closeness)
      .slice(0, MOST_LOOKALIKES)
      .map((lookalike) => lookalike.story);
  }

  #slotsSharingAKey({ profile, publishedAt }: IndexedStory, window: number): Slot<Story>[] {
    const found: Slot<Story>[] = [];
    for (const key of profile.title.codes) {
      const slots = this.#slotsByKey.get(key) ?? [];
      const position = countUpTo(slots, publishedAt);
      const start = Math.max(
        position - MOST_STORIES_PER_KEY,
        countUpTo(slots, publishedAt - window - 1),
      );
      for (const slot of slots.slice(start, position + MOST_STORIES_PER_KEY)) {
        if (slot.publishedAt > publishedAt + window) break;
        if (slot.shared === 0) found.push(slot);
        slot.shared += weightOf(key);
      }
    }
    return found;
  }
}
