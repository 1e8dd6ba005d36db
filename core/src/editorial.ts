import * as z from 'zod';
import { articleCursorSchema, articleSchema } from './article';
import type { Callable } from './callable';
import { categorySchema } from './categories';
import { digestCountsSchema } from './digest';
import { feedFaultSchema, ingestionReportSchema } from './feedHealth';
import { idSchema } from './fields';
import { TITLE_MAX_LENGTH } from './limits';
import { QUERY_MAX_LENGTH, tidyQuery } from './search';
import { FEEDS_PER_SOURCE, SOURCE_NAME_MAX_LENGTH, sourceSchema } from './source';
import { topicSchema } from './topic';
import { typedAddressSchema } from './typedAddress';

/** Readers download the enabled ones with every front page, and one run must read them all. */
export const SOURCE_LIMIT = 50;
export const CHOSEN_ARTICLES_LIMIT = 100;

export type EditorialRefusal =
  'articleGone' | 'topicGone' | 'sourceGone' | 'nameInUse' | 'feedInUse' | 'tooManySources';

/** The messages of the form schemas below. The console words them in the editor's language. */
export const fieldFaultSchema = z.enum(['required', 'tooLong', 'notAddress', 'repeatedFeed']);

const count = z.int().min(0);
const filterText = z.string().overwrite(tidyQuery).max(QUERY_MAX_LENGTH).nullish();

const typedLine = (maxLength: number) =>
  z
    .string()
    .normalize()
    .overwrite((text) => text.replace(/\p{Cf}/gu, '').replace(/[\s\p{Cc}]+/gu, ' '))
    .trim()
    .min(1, 'required')
    .max(maxLength, 'tooLong');

const blankOr = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());

/** "Today" began at midnight in Sarajevo. */
const overviewSchema = z.object({
  lastIngestion: ingestionReportSchema.nullable(),
  /** Disabled ones too. */
  sources: z.array(sourceSchema),
  articlesToday: z.record(categorySchema, count),
  activeTopicCount: count,
  pushesToday: z.object({ count, recipients: count }),
  digests: digestCountsSchema,
});
export type Overview = z.infer<typeof overviewSchema>;

export const readOverviewContract = {
  name: 'readOverview',
  request: z.null(),
  response: overviewSchema,
} satisfies Callable;

const listedArticleSchema = articleSchema.extend({ topicTitle: z.string().nullable() });
export type ListedArticle = z.infer<typeof listedArticleSchema>;

/** A page of articles, newest first, those of disabled sources included. */
export const listArticlesContract = {
  name: 'listArticles',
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

const articleChoicesSchema = articleSchema
  .pick({ isBreaking: true, isTop: true, category: true })
  .partial()
  .strict();

export const changeArticleContract = {
  name: 'changeArticle',
  request: z.discriminatedUnion('action', [
    z.strictObject({ action: z.literal('edit'), id: idSchema, choices: articleChoicesSchema }),
    z.strictObject({ action: z.literal('remove'), id: idSchema }),
  ]),
  response: z.null(),
} satisfies Callable;
export type ArticleChange = z.infer<typeof changeArticleContract.request>;

const topicCursorSchema = topicSchema.pick({ lastArticleAt: true, id: true });

/** A page of topics by their latest article. `query` looks in their titles and their articles. */
export const listTopicsContract = {
  name: 'listTopics',
  request: z.strictObject({
    query: filterText,
    status: topicSchema.shape.status.nullish(),
    after: topicCursorSchema.nullish(),
  }),
  response: z.object({ topics: z.array(topicSchema), next: topicCursorSchema.nullable() }),
} satisfies Callable;
export type TopicFilter = z.infer<typeof listTopicsContract.request>;

export const topicFormSchema = z.strictObject({ title: typedLine(TITLE_MAX_LENGTH) });
const articleIds = z.array(idSchema).min(1).max(CHOSEN_ARTICLES_LIMIT);

/** Answers with the id of the topic that was made, changed or merged into. */
export const changeTopicContract = {
  name: 'changeTopic',
  request: z.discriminatedUnion('action', [
    topicFormSchema.extend({ action: z.literal('create'), articleIds }),
    topicFormSchema.extend({ action: z.literal('rename'), id: idSchema }),
    z.strictObject({ action: z.literal('add'), id: idSchema, articleIds }),
    z.strictObject({ action: z.literal('takeOut'), id: idSchema, articleId: idSchema }),
    z
      .strictObject({ action: z.literal('merge'), id: idSchema, intoId: idSchema })
      .refine(({ id, intoId }) => id !== intoId, 'A topic cannot be merged into itself'),
  ]),
  response: z.object({ topicId: idSchema }),
} satisfies Callable;
export type TopicChange = z.infer<typeof changeTopicContract.request>;

const feedFormSchema = z.strictObject({
  url: typedAddressSchema,
  section: blankOr(typedLine(SOURCE_NAME_MAX_LENGTH)),
});

export const sourceFormSchema = z.strictObject({
  name: typedLine(SOURCE_NAME_MAX_LENGTH),
  homeUrl: typedAddressSchema,
  /** Blank leaves it to ingestion to find one. */
  logoUrl: blankOr(typedAddressSchema),
  feeds: z
    .array(feedFormSchema)
    .min(1)
    .max(FEEDS_PER_SOURCE, { abort: true })
    .superRefine((feeds, context) => {
      for (const [index, { url }] of feeds.entries()) {
        if (feeds.findIndex((feed) => feed.url === url) === index) continue;
        context.addIssue({ code: 'custom', message: 'repeatedFeed', path: [index, 'url'] });
      }
    }),
});
export type SourceDetails = z.infer<typeof sourceFormSchema>;

export const changeSourceContract = {
  name: 'changeSource',
  request: z.discriminatedUnion('action', [
    z.strictObject({ action: z.literal('add'), details: sourceFormSchema }),
    z.strictObject({ action: z.literal('edit'), id: idSchema, details: sourceFormSchema }),
    z.strictObject({ action: z.enum(['enable', 'disable']), id: idSchema }),
  ]),
  response: z.object({ sourceId: idSchema }),
} satisfies Callable;
export type SourceChange = z.infer<typeof changeSourceContract.request>;

const trialItemSchema = articleSchema
  .pick({
    id: true,
    url: true,
    title: true,
    summary: true,
    imageUrl: true,
    videoUrl: true,
    category: true,
    publishedAt: true,
  })
  .extend({ fate: z.enum(['new', 'stored', 'removed', 'tooOld']) });
export type TrialItem = z.infer<typeof trialItemSchema>;

/** Reads a feed as ingestion would, and stores nothing. */
export const testFeedContract = {
  name: 'testFeed',
  request: feedFormSchema.extend({ sourceId: idSchema.nullable() }),
  response: z.discriminatedUnion('outcome', [
    z.object({
      outcome: z.literal('read'),
      itemCount: count,
      skippedCount: count,
      /** The newest of the feed's items. */
      items: z.array(trialItemSchema),
    }),
    z.object({
      outcome: z.literal('failed'),
      fault: feedFaultSchema,
      detail: z.string().nullable(),
    }),
  ]),
} satisfies Callable;
export type FeedToTest = z.infer<typeof testFeedContract.request>;
export type FeedTrial = z.infer<typeof testFeedContract.response>;
