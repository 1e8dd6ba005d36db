import { bagOf, cosine, sharedWeight, weightOf, type KeyCode } from './bag';
import type { StoryProfile } from './StoryProfile';

/** These bound the work for one article, however many are published at once. */
const MOST_STORIES_PER_KEY = 64;
const NEAREST_IN_A_CROWD = 16;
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
  /** The last look-up that met this story, and the title weight that they were seen to share. */
  lookup: number;
  shared: number;
}

/** How many slots were published up to `time`. It gallops from the newest, as most times are. */
function countUpTo(slots: readonly Slot<unknown>[], time: number): number {
  let low = 0;
  let high = slots.length;
  for (let stride = 1; low < high; stride *= 2) {
    const probe = Math.max(high - stride, (low + high) >> 1);
    if ((slots[probe]?.publishedAt ?? Infinity) <= time) low = probe + 1;
    else high = probe;
  }
  return low;
}

function rangeAround(slots: readonly Slot<unknown>[], time: number, window: number) {
  const start = countUpTo(slots, time - window - 1);
  const end = countUpTo(slots, time + window);
  if (end - start <= MOST_STORIES_PER_KEY) return { start, end, isCrowded: false };
  const middle = countUpTo(slots, time);
  return {
    start: Math.max(start, middle - NEAREST_IN_A_CROWD),
    end: Math.min(end, middle + NEAREST_IN_A_CROWD),
    isCrowded: true,
  };
}

/** An inverted index from title words to stories, each list in time order. */
export class StoryIndex<Story extends IndexedStory> {
  readonly #slotsByKey = new Map<KeyCode, Slot<Story>[]>();
  #newestAt = -Infinity;
  #lookup = 0;

  add(story: Story): void {
    const slot = { story, publishedAt: story.publishedAt, lookup: 0, shared: 0 };
    const isNewest = story.publishedAt >= this.#newestAt;
    if (isNewest) this.#newestAt = story.publishedAt;
    for (const key of story.profile.title.codes) {
      const slots = this.#slotsByKey.get(key);
      if (!slots) this.#slotsByKey.set(key, [slot]);
      else if (isNewest) slots.push(slot);
      else slots.splice(countUpTo(slots, slot.publishedAt), 0, slot);
    }
  }

  /** The wanted stories within `window` of this one whose titles resemble its, closest first. */
  lookalikesOf(story: IndexedStory, window: number, isWanted: (other: Story) => boolean): Story[] {
    const { slots, crowdedKeys } = this.#slotsSharingAKey(story, window);
    const lookalikes = [];
    for (const { story: other, shared } of slots) {
      const { title } = other.profile;
      const closeness = cosine(
        story.profile.title,
        title,
        shared + sharedWeight(crowdedKeys, title),
      );
      if (closeness >= LEAST_TITLE_COSINE && isWanted(other)) {
        lookalikes.push({ story: other, closeness });
      }
    }
    return lookalikes
      .sort((a, b) => b.closeness - a.closeness)
      .slice(0, MOST_LOOKALIKES)
      .map((lookalike) => lookalike.story);
  }

  /** Only the nearest stories of a crowded key are visited, so its weight is left to the caller. */
  #slotsSharingAKey({ profile, publishedAt }: IndexedStory, window: number) {
    const lookup = ++this.#lookup;
    const found: Slot<Story>[] = [];
    const crowdedKeys: KeyCode[] = [];
    for (const key of profile.title.codes) {
      const slots = this.#slotsByKey.get(key) ?? [];
      const { start, end, isCrowded } = rangeAround(slots, publishedAt, window);
      if (isCrowded) crowdedKeys.push(key);
      for (let index = start; index < end; index++) {
        const slot = slots[index];
        if (!slot) break;
        if (slot.lookup !== lookup) {
          slot.lookup = lookup;
          slot.shared = 0;
          found.push(slot);
        }
        if (!isCrowded) slot.shared += weightOf(key);
      }
    }
    return { slots: found, crowdedKeys: bagOf(crowdedKeys) };
  }
}
