import { changeSchema, type Change, type ChangeList } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { validItemsOf } from '@/api/schemas';
import { getOwnChips, ownChipSchema, type Chip, type OwnChip } from '@/store/chips';
import { deviceRecord, keepOnDevice } from '@/store/deviceRecord';
import type { Arrival } from './contents';
import { chipList, type ListKey } from './listKey';
import { savedRowsOf } from './savedCopies';
import { getFilter, onlyShown, type Filter } from './sources';

/** One would light the dot. A few more keep it lit when an editor removes the newest. */
const KEPT_PER_SOURCE_AND_CHIP = 3;

/** It lights the dot of `ownChip`, or else that of its category. */
const unseenSchema = changeSchema
  .partial()
  .required({ id: true, sourceId: true })
  .extend({ ownChip: ownChipSchema.optional() })
  .loose();
type Unseen = z.infer<typeof unseenSchema>;

const unseenNewsSchema = z.object({
  /** The last change that was applied. Null on a first launch, when nothing counts as new yet. */
  latestChange: z.int().nullable(),
  /** The events that came to each chip since the reader last looked at it, oldest first. */
  arrivals: validItemsOf(unseenSchema),
  /** The pinned searches were checked up to this change, and for all that is dated before `time`. */
  matchedUpTo: z.object({ change: z.int(), time: z.int() }).nullable().default(null),
});
type UnseenNews = z.infer<typeof unseenNewsSchema>;

export const useUnseenNews = create<UnseenNews>(() => ({
  latestChange: null,
  arrivals: [],
  matchedUpTo: null,
}));

export function restoreUnseenNews(): Promise<void> {
  return keepOnDevice(useUnseenNews, deviceRecord('unseenNews', unseenNewsSchema));
}

const chipOf = ({ ownChip, category = 'other' }: Unseen): Chip => ownChip ?? category;

function withArrival(arrivals: Unseen[], arrival: Unseen): Unseen[] {
  const alike = arrivals.filter(
    (other) => other.sourceId === arrival.sourceId && chipOf(other) === chipOf(arrival),
  );
  const oldest = alike.at(-KEPT_PER_SOURCE_AND_CHIP);
  return [...arrivals.filter((other) => other !== oldest), arrival];
}

/** No source that the reader sees had reported it before. */
function isNewEvent({ id, eventId, sourceId, eventSourceIds }: Change): boolean {
  // A source that is first among an earlier event's is repeating itself.
  const earlier = eventSourceIds.slice(0, Math.max(1, eventSourceIds.indexOf(sourceId)));
  return id === eventId || !earlier.some((it) => getFilter()?.shown.has(it));
}

/** An own chip lacks most reports, so an event is new to it unless its page has that event. */
function withOwnArrival(arrivals: Unseen[], arrival: Arrival, ownChip: OwnChip): Unseen[] {
  if (!getOwnChips().includes(ownChip)) return arrivals;
  const isListed = savedRowsOf(ownChip).some(({ eventId }) => eventId === arrival.eventId);
  return isListed ? arrivals : withArrival(arrivals, { ...arrival, ownChip });
}

function withChange(arrivals: Unseen[], change: Change): Unseen[] {
  if (change.kind === 'removed') return arrivals.filter(({ id }) => id !== change.id);
  if (change.kind === 'updated')
    return arrivals.map((it) => (it.id === change.id ? { ...it, ...change } : it));
  const inCategories = isNewEvent(change) ? withArrival(arrivals, change) : arrivals;
  return withOwnArrival(inCategories, change, `source/${change.sourceId}`);
}

export function noteArrivals({ changes, latestChange }: ChangeList): void {
  const unseen = useUnseenNews.getState();
  if (unseen.latestChange === latestChange) return;
  const fresh = changes.filter(({ number }) => number > (unseen.latestChange ?? latestChange));
  const { arrivals, matchedUpTo } = unseen;
  // A late arrival is dated before articles that have been checked already.
  const times = fresh.flatMap(({ kind, publishedAt }) => (kind === 'added' ? publishedAt : []));
  useUnseenNews.setState({
    latestChange,
    arrivals: fresh.reduce(withChange, arrivals),
    matchedUpTo: matchedUpTo && { ...matchedUpTo, time: Math.min(matchedUpTo.time, ...times) },
  });
}

export function noteMatches(chip: OwnChip, matches: readonly Arrival[]): void {
  const before = useUnseenNews.getState().arrivals;
  const arrivals = matches.reduceRight((all, match) => withOwnArrival(all, match, chip), before);
  if (arrivals !== before) useUnseenNews.setState({ arrivals });
}

export function markSeen(key: ListKey): void {
  const before = useUnseenNews.getState().arrivals;
  const arrivals = before.filter((arrival) => chipList(chipOf(arrival)) !== key);
  if (arrivals.length < before.length) useUnseenNews.setState({ arrivals });
}

export function unseenChipsOf({ arrivals }: UnseenNews, filter: Filter | null): Set<Chip> {
  return new Set(onlyShown(arrivals, filter).map(chipOf));
}
