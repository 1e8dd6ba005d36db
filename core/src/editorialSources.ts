import * as z from 'zod';
import { articleFields } from './article';
import { EDITORS_FUNCTION, type Callable } from './callable';
import { feedFaultSchema } from './feedHealth';
import { countSchema, idSchema, typedLine } from './fields';
import { FEEDS_PER_SOURCE, SOURCE_NAME_MAX_LENGTH } from './source';
import { typedAddressSchema } from './typedAddress';

/** Readers download the enabled ones with every front page, and one run must read them all. */
export const SOURCE_LIMIT = 50;

export type SourceRefusal = 'sourceGone' | 'nameInUse' | 'feedInUse' | 'tooManySources';

const blankOr = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());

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
  servedBy: EDITORS_FUNCTION,
  request: z.discriminatedUnion('action', [
    z.strictObject({ action: z.literal('add'), details: sourceFormSchema }),
    z.strictObject({ action: z.literal('edit'), id: idSchema, details: sourceFormSchema }),
    z.strictObject({ action: z.enum(['enable', 'disable']), id: idSchema }),
  ]),
  response: z.object({ sourceId: idSchema }),
} satisfies Callable;
export type SourceChange = z.infer<typeof changeSourceContract.request>;

const trialItemSchema = articleFields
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
  servedBy: EDITORS_FUNCTION,
  request: feedFormSchema.extend({ sourceId: idSchema.nullable() }),
  response: z.discriminatedUnion('outcome', [
    z.object({
      outcome: z.literal('read'),
      itemCount: countSchema,
      skippedCount: countSchema,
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
