import * as z from 'zod';
import { articleCursorSchema, articleSchema } from './article';
import type { Callable } from './callable';
import { categorySchema } from './categories';
import { idSchema, rawText } from './fields';
import { DAY } from './time';
import { topicSchema } from './topic';

export const QUERY_MIN_LENGTH = 2;
export const QUERY_MAX_LENGTH = 100;
export const RELATED_STORY_COUNT = 5;
const HIDDEN_SOURCES_MAX = 500;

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

const searchRequestSchema = z.object({
  query: querySchema,
  filters: searchFiltersSchema.nullish(),
  /** The `next` of the page before. */
  after: articleCursorSchema.nullish(),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** A matched word as published: `text.slice(start, end)`. */
const highlightSchema = z.object({ start: z.int().min(0), end: z.int().min(0) });
export type Highlight = z.infer<typeof highlightSchema>;

const excerptSchema = z.object({ text: z.string(), highlights: z.array(highlightSchema) });
export type Excerpt = z.infer<typeof excerptSchema>;

const articleHitSchema = z.object({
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
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchContract = {
  name: 'search',
  /** Null only warms the function. */
  request: searchRequestSchema.nullable(),
  response: searchPageSchema,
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
