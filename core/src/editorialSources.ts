import * as z from 'zod';
import { articleFields } from './article';
import { EDITORS_FUNCTION, type Callable } from './callable';
import { categorySchema } from './categories';
import { feedFaultSchema } from './feedHealth';
import { countSchema, idSchema, typedLine, webUrlSchema } from './fields';
import {
  FEED_ENCODINGS,
  feedAddressSchema,
  FEEDS_PER_SOURCE,
  SOURCE_NAME_MAX_LENGTH,
  sourceSchema,
  type Source,
  type SourceSetup,
} from './source';
import { instantSchema, MINUTE } from './time';
import { typedAddressSchema } from './typedAddress';

/** Readers download the enabled ones with every front page, and one run must read them all. */
export const SOURCE_LIMIT = 50;
export const SECTIONS_PER_SOURCE = 40;

export type SourceRefusal =
  'sourceGone' | 'sourceChanged' | 'nameInUse' | 'feedInUse' | 'tooManySources';

const blankOr = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());

/** Faults each row whose `field` an earlier row has too. */
const eachOnce =
  <Field extends string>(field: Field, message: string) =>
  (rows: Record<Field, string>[], context: z.RefinementCtx) => {
    for (const [index, row] of rows.entries()) {
      if (rows.findIndex((earlier) => earlier[field] === row[field]) === index) continue;
      context.addIssue({ code: 'custom', message, path: [index, field] });
    }
  };

const typedName = typedLine(SOURCE_NAME_MAX_LENGTH);

const feedFormSchema = z.strictObject({
  url: typedAddressSchema,
  section: blankOr(typedName),
  encoding: blankOr(z.string().pipe(z.enum(FEED_ENCODINGS))).default(null),
});

export const sourceFormSchema = z.strictObject({
  name: typedName,
  city: blankOr(typedName).default(null),
  homeUrl: typedAddressSchema,
  /** Blank leaves it to ingestion to find one. */
  logoUrl: blankOr(typedAddressSchema),
  feeds: z
    .array(feedFormSchema)
    .min(1)
    .max(FEEDS_PER_SOURCE, { abort: true })
    .superRefine(eachOnce('url', 'repeatedFeed')),
  sections: z
    .array(z.strictObject({ section: typedName.toLowerCase(), category: categorySchema }))
    .max(SECTIONS_PER_SOURCE, { abort: true })
    .superRefine(eachOnce('section', 'repeatedSection'))
    .default([]),
});
export type SourceDetails = z.infer<typeof sourceFormSchema>;

/** The same details as they are stored, with nothing tidied. */
const storedDetailsSchema = sourceSchema.pick({ name: true, city: true, homeUrl: true }).extend({
  logoUrl: webUrlSchema.nullable(),
  feeds: z.array(feedAddressSchema).max(FEEDS_PER_SOURCE),
  sections: z
    .array(z.object({ section: z.string().max(SOURCE_NAME_MAX_LENGTH), category: categorySchema }))
    .max(SECTIONS_PER_SOURCE)
    .default([]),
});

/** A source whose setup is lost has no feeds, until an editor gives it some. */
export function detailsOf(source: Source, setup: SourceSetup | undefined): SourceDetails {
  return {
    name: source.name,
    city: source.city,
    homeUrl: source.homeUrl,
    logoUrl: setup?.hasChosenLogo ? source.logoUrl : null,
    feeds: setup?.feeds ?? [],
    sections: Object.entries(setup?.sectionMap ?? {}).map(([section, category]) => ({
      section,
      category,
    })),
  };
}

export const changeSourceContract = {
  name: 'changeSource',
  servedBy: EDITORS_FUNCTION,
  request: z.discriminatedUnion('action', [
    z.strictObject({ action: z.literal('add'), details: sourceFormSchema }),
    z.strictObject({
      action: z.literal('edit'),
      id: idSchema,
      details: sourceFormSchema,
      /** What the form opened with, so that only this editor's changes are made. */
      base: storedDetailsSchema,
    }),
    z.strictObject({ action: z.enum(['enable', 'disable']), id: idSchema }),
  ]),
  response: z.object({ sourceId: idSchema }),
} satisfies Callable;
export type SourceChange = z.infer<typeof changeSourceContract.request>;

export const trialItemSchema = articleFields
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
  .extend({ fate: z.enum(['new', 'stored', 'removed', 'tooOld', 'otherSource']) });
export type TrialItem = z.infer<typeof trialItemSchema>;

/** Reads a feed as ingestion would, and stores no article. */
export const testFeedContract = {
  name: 'testFeed',
  servedBy: EDITORS_FUNCTION,
  request: feedFormSchema.extend({
    sourceId: idSchema.nullable(),
    /** As it is typed in the source's form. */
    homeUrl: typedAddressSchema.nullish(),
  }),
  response: z.discriminatedUnion('outcome', [
    z.object({
      outcome: z.literal('read'),
      itemCount: countSchema,
      skippedCount: countSchema,
      /** Some items lack a summary or a picture, which their pages may have. */
      needsPages: z.boolean(),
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

const foundFeedSchema = z.object({
  url: webUrlSchema,
  itemCount: countSchema,
  newestItemAt: instantSchema,
  hasSummaries: z.boolean(),
});
export type FoundFeed = z.infer<typeof foundFeedSchema>;

/** A portal's feeds and news sitemaps that work. */
export const findFeedsContract = {
  name: 'findFeeds',
  servedBy: EDITORS_FUNCTION,
  request: z.strictObject({ homeUrl: typedAddressSchema }),
  response: z.array(foundFeedSchema),
  deadline: MINUTE,
} satisfies Callable;
