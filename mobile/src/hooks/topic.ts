import { queryOptions, useQuery } from '@tanstack/react-query';
import { topicAsShown, topicSummaryOf, type Article, type Topic } from '@vrelo/core';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { hasFailed, onAnswer, onNewData, queryClient, readInTime } from '@/api/queryClient';
import { fetchTopic } from '@/api/topics';
import { changeLogQuery, freshChangesOf, getLog } from '@/lists/changeLog';
import { heldArticles } from '@/lists/listQuery';
import { useKnownSources } from '@/lists/sources';
import { saved } from '@/saved/saved';
import { noteTopicVisit, seenUpToIn, useTopicVisits } from '@/store/topicVisits';

/** Without hidden and disabled sources. */
export function useShownTopic<Read extends Topic | null | undefined>(topic: Read): Read | Topic {
  const filter = useKnownSources((state) => state.filter);
  return useMemo(
    () => (topic && filter ? topicAsShown(topic, (id) => filter.shown.has(id)) : topic),
    [topic, filter],
  );
}

const topicQuery = (id: string) =>
  queryOptions({ queryKey: ['topic', id], queryFn: readInTime(() => fetchTopic(id)) });

type TopicRead = { retry: () => void } & (
  | { status: 'ready'; topic: Topic }
  | { status: 'loading' | 'missing' | 'unavailable'; topic?: undefined }
);

/** The topic as shown, kept current. For a merged topic this is its successor, whose id differs. */
export function useTopic(id: string): TopicRead {
  const { data, isError, refetch } = useQuery(topicQuery(id));
  const topic = useShownTopic(data);
  const retry = () => void refetch();

  if (topic) return { status: 'ready', topic, retry };
  if (topic === null) return { status: 'missing', retry };
  return { status: isError ? 'unavailable' : 'loading', retry };
}

/** A topic made of the device's articles. It lists no events, so a visit clears no count of new ones. */
function heldTopicOf(id: string): Topic | undefined {
  const articles = heldArticles(({ topicId }) => topicId === id);
  const oldest = articles.at(-1);
  if (!oldest) return undefined;
  const { title } = saved.follows.store.getState().entries.get(id)?.content ?? oldest;
  const summary = { ...topicSummaryOf(articles), events: [], createdAt: oldest.publishedAt };
  return { id, title, status: 'active', mergedInto: null, ...summary };
}

/** Stands in for a topic that could not be read, also while it is tried again. */
export function useHeldTopic(id: string): Topic | undefined {
  const { data, errorUpdateCount } = useQuery({ ...topicQuery(id), enabled: false });
  const isNeeded = data === undefined && errorUpdateCount > 0;
  return useShownTopic(useMemo(() => (isNeeded ? heldTopicOf(id) : undefined), [id, isNeeded]));
}

/** The sources of an article's event as its topic lists them, the later ones too. */
export function useListedSourceIds({ topicId, eventId }: Article): string[] {
  const { data } = useQuery({ ...topicQuery(topicId ?? ''), enabled: topicId !== null });
  return data?.events.find(({ id }) => id === eventId)?.sourceIds ?? [];
}

// A check for news that succeeds shows that the server is back.
onAnswer(changeLogQuery, () => {
  void queryClient.invalidateQueries({ queryKey: ['topic'], predicate: hasFailed });
});

// Otherwise a topic is read again only when it gains or loses an article, or changes were missed.
onNewData(changeLogQuery, () => {
  const log = getLog();
  const changes = freshChangesOf(log);
  const hasChanged = ({ id, events }: Topic) =>
    log.completeSince === log.version ||
    changes.some(({ topicId, eventId }) => topicId === id || events.some((e) => e.id === eventId));
  for (const [queryKey, topic] of queryClient.getQueriesData<Topic>({ queryKey: ['topic'] })) {
    if (topic && hasChanged(topic)) void queryClient.invalidateQueries({ queryKey });
  }
});

const eventsAfter = ({ events }: Topic, time = Infinity) =>
  events.filter(({ firstAt }) => firstAt > time);

/** A topic that this device never opened counts from when it was followed, if it was. */
function useSeenUpTo(topicId: string): number | undefined {
  const followedAt = useStore(saved.follows.store, ({ entries }) => entries.get(topicId)?.addedAt);
  return useTopicVisits((state) => seenUpToIn(state, topicId)) ?? followedAt;
}

/** How many of its events began since the reader's last visit. */
export function useNewEventCount(topic: Topic | undefined): number {
  const seenUpTo = useSeenUpTo(topic?.id ?? '');
  return topic ? eventsAfter(topic, seenUpTo).length : 0;
}

/** Records a visit to the events in `cards`, and returns the ids of those that stay marked during it. */
export function useTopicVisit(topic: Topic, cards: readonly Article[]): ReadonlySet<string> {
  const newestShown = topic.events.find(({ id }) =>
    cards.some(({ eventId }) => eventId === id),
  )?.firstAt;
  const [seenBefore] = useState(useSeenUpTo(topic.id));

  useEffect(() => {
    if (newestShown !== undefined) noteTopicVisit(topic.id, newestShown);
  }, [topic.id, newestShown]);

  return useMemo(
    () => new Set(eventsAfter(topic, seenBefore).map(({ id }) => id)),
    [topic, seenBefore],
  );
}
