import * as z from 'zod';
import { newestFirst, oldestFirst, type Article } from './article';
import { countSchema, idSchema } from './fields';
import { TITLE_MAX_LENGTH } from './limits';
import { instantSchema } from './time';

/** A topic lists this many of its events, so that a long one stays a small download. */
export const TOPIC_EVENTS_LISTED = 30;

const topicEventSchema = z.object({
  id: idSchema,
  /** The first to report first. */
  sourceIds: z.array(idSchema),
  firstAt: instantSchema,
  lastAt: instantSchema,
});
export type TopicEvent = z.infer<typeof topicEventSchema>;

export const topicSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(TITLE_MAX_LENGTH),
  createdAt: instantSchema,
  /** Often before `createdAt`, since a topic takes earlier events. Release 1.0 did not store it. */
  firstArticleAt: instantSchema.optional(),
  lastArticleAt: instantSchema,
  articleCount: countSchema,
  /** By source id. */
  articleCounts: z.record(z.string(), countSchema).default({}),
  sourceIds: z.array(idSchema),
  eventCount: countSchema.default(0),
  /** The newest by `firstAt`, newest first. */
  events: z.array(topicEventSchema).default([]),
  status: z.enum(['active', 'archived']),
  /** The topic that took this one's articles, so that follows and links carry over. */
  mergedInto: idSchema.nullable(),
});
export type Topic = z.infer<typeof topicSchema>;

type Member = Pick<Article, 'id' | 'eventId' | 'sourceId' | 'publishedAt'>;

/** The events that a topic lists, in its order. */
export function listedAmong(events: readonly TopicEvent[]): TopicEvent[] {
  const placeOf = ({ id, firstAt }: TopicEvent) => ({ id, publishedAt: firstAt });
  return [...events]
    .sort((a, b) => newestFirst(placeOf(a), placeOf(b)))
    .slice(0, TOPIC_EVENTS_LISTED);
}

/** The fields of a topic that follow from its articles. */
export function topicSummaryOf(members: readonly Member[]) {
  const articleCounts = new Map<string, number>();
  const events = new Map<string, TopicEvent>();
  const ordered = [...members].sort(oldestFirst);
  for (const { eventId: id, sourceId, publishedAt } of ordered) {
    const earlier = events.get(id);
    const sourceIds = [...new Set(earlier?.sourceIds).add(sourceId)];
    events.set(id, {
      id,
      sourceIds,
      firstAt: earlier?.firstAt ?? publishedAt,
      lastAt: publishedAt,
    });
    articleCounts.set(sourceId, (articleCounts.get(sourceId) ?? 0) + 1);
  }
  return {
    firstArticleAt: ordered[0]?.publishedAt,
    lastArticleAt: ordered.at(-1)?.publishedAt ?? 0,
    articleCount: members.length,
    articleCounts: Object.fromEntries(articleCounts),
    sourceIds: [...articleCounts.keys()].sort(),
    eventCount: events.size,
    events: listedAmong([...events.values()]),
  };
}

/** The topic as a reader sees it: its counts, sources and events without the other sources. */
export function topicAsShown(topic: Topic, isShown: (sourceId: string) => boolean): Topic {
  const counts = Object.entries(topic.articleCounts);
  const hiddenCount = counts.reduce((sum, [id, count]) => (isShown(id) ? sum : sum + count), 0);
  const events = topic.events
    .map((event) => ({ ...event, sourceIds: event.sourceIds.filter(isShown) }))
    .filter(({ sourceIds }) => sourceIds.length > 0);
  return {
    ...topic,
    articleCount: topic.articleCount - hiddenCount,
    articleCounts: Object.fromEntries(counts.filter(([id]) => isShown(id))),
    sourceIds: topic.sourceIds.filter(isShown),
    eventCount: topic.eventCount - (topic.events.length - events.length),
    events,
  };
}
