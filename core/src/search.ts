import * as z from 'zod';
import { articleCursorSchema, articleFields, articleSchema } from './article';
import type { Callable } from './callable';
import { categorySchema } from './categories';
import { idSchema, rawText } from './fields';
import { DAY, instantSchema } from './time';
import { topicSchema } from './topic';

export const QUERY_MIN_LENGTH = 2;
export const QUERY_MAX_LENGTH = 100;
export const RELATED_STORY_COUNT = 5;
const HIDDEN_SOURCES_MAX = 500;
const CHECKED_QUERIES_MAX = 10;

export const searchPeriodSchema = z.enum(['day', 'week', 'month']);
export const SEARCH_PERIODS = { day: DAY, week: 7 * DAY, month: 30 * DAY };

/** The same query however it was spaced, and whether č came as one character or as two. */
export const tidyQuery = (typed: string) => typed.normalize().replace(/\s+/g, ' ').trim();

export const querySchema = rawText(QUERY_MAX_LENGTH)
  .overwrite(tidyQuery)
  .min(QUERY_MIN_LENGTH)
  .max(QUERY_MAX_LENGTH);

const hiddenSourceIdsSchema = z.array(idSchema).max(HIDDEN_SOURCES_MAX).nullish();

/** Strict, because a misspelt filter would otherwise be ignored. Callables send undefined as null. */
const searchFiltersSchema = z.strictObject({
  category: categorySchema.nullish(),
  sourceId: idSchema.nullish(),
  period: searchPeriodSchema.nullish(),
  hiddenSourceIds: hiddenSourceIdsSchema,
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

const searchRequestSchema = z
  .object({
    /** Without one, the source in `filters` is listed. */
    query: querySchema.nullish(),
    /** Whole words only, with no nearest query and no topics: what a pinned search pages through. */
    exact: z.boolean().nullish(),
    filters: searchFiltersSchema.nullish(),
    /** The `next` of the page before. */
    after: articleCursorSchema.nullish(),
  })
  .refine(({ query, filters }) => query ?? filters?.sourceId, {
    path: ['query'],
    error: 'required',
  });
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** A matched word as published: `text.slice(start, end)`. */
const highlightSchema = z.object({ start: z.int().min(0), end: z.int().min(0) });
export type Highlight = z.infer<typeof highlightSchema>;

const excerptSchema = z.object({ text: z.string(), highlights: z.array(highlightSchema) });
export type Excerpt = z.infer<typeof excerptSchema>;

const articleHitSchema = z.object({
  /** Its `eventSourceIds` are the whole event's, less hidden and disabled ones. */
  article: articleSchema,
  highlights: z.array(highlightSchema),
  /** Part of the summary, when the title lacks a word of the query. */
  excerpt: excerptSchema.nullable(),
});
export type ArticleHit = z.infer<typeof articleHitSchema>;

const topicHitSchema = z.object({ topic: topicSchema, highlights: z.array(highlightSchema) });
export type TopicHit = z.infer<typeof topicHitSchema>;

const searchPageSchema = z.object({
  /** On the first page only. */
  topics: z.array(topicHitSchema),
  hits: z.array(articleHitSchema),
  /** Null once all is searched. It can follow a page that is not full. */
  next: articleCursorSchema.nullable(),
  /** What was searched for instead of a query that matches nothing. Later pages ask for this. */
  nearestQuery: z.string().optional(),
  /** The last word matched only as a beginning, so an exact search would find nothing. */
  isPrefix: z.boolean().optional(),
  /** Nothing was found, but a source that the reader hides has a match. */
  isHidden: z.boolean().optional(),
  /** Nothing was found, but a rebuild has yet to bring some days back. */
  isRebuilding: z.boolean().optional(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchContract = {
  name: 'search',
  /** Null only warms the function. */
  request: searchRequestSchema.nullable(),
  response: searchPageSchema,
} satisfies Callable;

const newMatchesRequestSchema = z.object({
  queries: z.array(querySchema).max(CHECKED_QUERIES_MAX),
  /** Counts as 24 hours ago if it is earlier. */
  since: instantSchema,
});
export type NewMatchesRequest = z.infer<typeof newMatchesRequestSchema>;

const matchSchema = articleFields.pick({
  id: true,
  eventId: true,
  sourceId: true,
  publishedAt: true,
});
export type Match = z.infer<typeof matchSchema>;

/** For each pinned search, the newest exact matches published after `since`. It reads no article. */
export const newMatchesContract = {
  name: 'newMatches',
  request: newMatchesRequestSchema,
  response: z.array(z.array(matchSchema)),
} satisfies Callable;

const relatedRequestSchema = z.object({
  articleId: idSchema,
  hiddenSourceIds: hiddenSourceIdsSchema,
});
export type RelatedRequest = z.infer<typeof relatedRequestSchema>;

export const relatedContract = {
  name: 'related',
  request: relatedRequestSchema,
  response: z.object({ articles: z.array(articleSchema) }),
} satisfies Callable;
