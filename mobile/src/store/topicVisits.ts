import { idSchema, instantSchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { validItemsOf } from '@/api/schemas';
import { deviceRecord, keepOnDevice } from './deviceRecord';

const MAX_VISITS = 500;

const topicVisitsSchema = z.object({
  /** `seenUpTo` is when the newest event that the reader saw began, so the device's clock plays no part. */
  visits: validItemsOf(z.object({ topicId: idSchema, seenUpTo: instantSchema })),
});
type TopicVisits = z.infer<typeof topicVisitsSchema>;

/** The reader's last visit to each topic, oldest first. */
export const useTopicVisits = create<TopicVisits>(() => ({ visits: [] }));

export function restoreTopicVisits(): Promise<void> {
  return keepOnDevice(useTopicVisits, deviceRecord('topicVisits', topicVisitsSchema));
}

export const seenUpToIn = ({ visits }: TopicVisits, topicId: string) =>
  visits.find((visit) => visit.topicId === topicId)?.seenUpTo;

export function noteTopicVisit(topicId: string, seenUpTo: number): void {
  const state = useTopicVisits.getState();
  if (seenUpTo <= (seenUpToIn(state, topicId) ?? 0)) return;
  const others = state.visits.filter((visit) => visit.topicId !== topicId);
  useTopicVisits.setState({ visits: [...others, { topicId, seenUpTo }].slice(-MAX_VISITS) });
}

/** A visit to a merged topic counts for its successor. */
export function carryVisitOver(mergedId: string, successorId: string): void {
  noteTopicVisit(successorId, seenUpToIn(useTopicVisits.getState(), mergedId) ?? 0);
}
