import * as z from 'zod';
import { articleCursorSchema, articleFields, articleSchema } from './article';
import { EDITORS_FUNCTION, type Callable } from './callable';
import { categorySchema } from './categories';
import { digestCountsSchema } from './digest';
import type { SourceRefusal } from './editorialSources';
import { ingestionReportSchema } from './feedHealth';
import { countSchema, idSchema, rawText, typedLine } from './fields';
import { TITLE_MAX_LENGTH } from './limits';
import { QUERY_MAX_LENGTH, tidyQuery } from './search';
import { sourceSchema } from './source';
import { instantSchema } from './time';
import { topicSchema } from './topic';

export const CHOSEN_ARTICLES_LIMIT = 100;

export type EditorialRefusal = 'articleGone' | 'topicGone' | SourceRefusal;

const filterText = rawText(QUERY_MAX_LENGTH).overwrite(tidyQuery).max(QUERY_MAX_LENGTH).nullish();

/** A stored document that the server had to pass over. */
export const badDocumentSchema = z.object({
  /** Such as `articles/25e67e1086c169c48cdd`. */
  path: z.string(),
  /** In English, for whoever mends it: the field and what is wrong with it. */
  problem: z.string(),
  noticedAt: instantSchema,
});
export type BadDocument = z.infer<typeof badDocumentSchema>;

/** "Today" began at midnight in Sarajevo. */
const overviewSchema = z.object({
  lastIngestion: ingestionReportSchema.nullable(),
  /** Disabled ones too. */
  sources: z.array(sourceSchema),
  articlesToday: z.record(categorySchema, countSchema),
  activeTopicCount: countSchema,
  pushesToday: z.object({ count: countSchema, recipients: countSchema }),
  digests: digestCountsSchema,
  badDocuments: z.array(badDocumentSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

export const readOverviewContract = {
  name: 'readOverview',
  servedBy: EDITORS_FUNCTION,
  request: z.null(),
  response: overviewSchema,
} satisfies Callable;

/** Its `eventSourceIds` are those of its whole event. */
export const listedArticleSchema = articleSchema.extend({ topicTitle: z.string().nullable() });
export type ListedArticle = z.infer<typeof listedArticleSchema>;

/** A page of articles, newest first, those of disabled sources included. */
export const listArticlesContract = {
  name: 'listArticles',
  servedBy: EDITORS_FUNCTION,
  request: z.strictObject({
    query: filterText,
    category: categorySchema.nullish(),
    sourceId: idSchema.nullish(),
    flag: z.enum(['isBreaking', 'isTop']).nullish(),
    after: articleCursorSchema.nullish(),
  }),
  response: z.object({
    articles: z.array(listedArticleSchema),
    next: articleCursorSchema.nullable(),
  }),
} satisfies Callable;
export type ArticleFilter = z.infer<typeof listArticlesContract.request>;

const articleChoicesSchema = articleFields
  .pick({ isBreaking: true, isTop: true, category: true })
  .partial()
  .strict();

export const changeArticleContract = {
  name: 'changeArticle',
  servedBy: EDITORS_FUNCTION,
  request: z.discriminatedUnion('action', [
    z.strictObject({ action: z.literal('edit'), id: idSchema, choices: articleChoicesSchema }),
    z.strictObject({ action: z.literal('remove'), id: idSchema }),
  ]),
  response: z.null(),
} satisfies Callable;
export type ArticleChange = z.infer<typeof changeArticleContract.request>;

export const changeEventContract = {
  name: 'changeEvent',
  servedBy: EDITORS_FUNCTION,
  request: z.discriminatedUnion('action', [
    z.strictObject({ action: z.literal('part'), articleId: idSchema }),
    z.strictObject({ action: z.literal('join'), id: idSchema, intoId: idSchema }),
  ]),
  response: z.null(),
} satisfies Callable;
export type EventChange = z.infer<typeof changeEventContract.request>;

/** One report of each of the few events that are most like this one, the likeliest first. */
export const similarEventsContract = {
  name: 'similarEvents',
  servedBy: EDITORS_FUNCTION,
  request: z.strictObject({ id: idSchema }),
  response: z.array(listedArticleSchema),
} satisfies Callable;

export const similarTopicsContract = {
  ...similarEventsContract,
  name: 'similarTopics',
  response: z.array(topicSchema),
} satisfies Callable;

/** `value` is that of the field which the list is sorted by. */
const topicCursorSchema = z.object({ value: z.int(), id: idSchema });

/** A page of topics, the latest or the largest first. `query` looks in their titles and their articles. */
export const listTopicsContract = {
  name: 'listTopics',
  servedBy: EDITORS_FUNCTION,
  request: z.strictObject({
    query: filterText,
    status: topicSchema.shape.status.nullish(),
    sort: z.enum(['time', 'size']).nullish(),
    after: topicCursorSchema.nullish(),
  }),
  response: z.object({ topics: z.array(topicSchema), next: topicCursorSchema.nullable() }),
} satisfies Callable;
export type TopicFilter = z.infer<typeof listTopicsContract.request>;

export const topicFormSchema = z.strictObject({ title: typedLine(TITLE_MAX_LENGTH) });
const articleIds = z.array(idSchema).min(1).max(CHOSEN_ARTICLES_LIMIT);

export const changeTopicContract = {
  name: 'changeTopic',
  servedBy: EDITORS_FUNCTION,
  request: z.discriminatedUnion('action', [
    topicFormSchema.extend({ action: z.literal('create'), articleIds }),
    topicFormSchema.extend({ action: z.literal('rename'), id: idSchema }),
    z.strictObject({ action: z.literal('add'), id: idSchema, articleIds }),
    z.strictObject({ action: z.literal('takeOut'), id: idSchema, articleId: idSchema }),
    z.strictObject({ action: z.literal('takeOutEvent'), id: idSchema, eventId: idSchema }),
    z
      .strictObject({ action: z.literal('merge'), id: idSchema, intoId: idSchema })
      .refine(({ id, intoId }) => id !== intoId, 'A topic cannot be merged into itself'),
  ]),
  response: z.object({
    /** The topic that was made, changed or merged into. */
    topicId: idSchema,
    /** Chosen articles that had been removed meanwhile, and so were left out. */
    goneCount: countSchema.optional(),
  }),
} satisfies Callable;
export type TopicChange = z.infer<typeof changeTopicContract.request>;
