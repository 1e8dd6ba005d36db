import * as z from 'zod';
import { countSchema, idSchema, webUrlSchema } from './fields';
import { instantSchema } from './time';

/** Why a feed could not be read. Stored as a code, so that each interface words it itself. */
export const feedFaultSchema = z.enum([
  'invalidAddress',
  'privateAddress',
  'unreachable',
  'timeout',
  'tooManyRedirects',
  'httpStatus',
  'challenge',
  'tooLarge',
  'cutOff',
  'empty',
  'htmlPage',
  'notFeed',
  'tooDeep',
  'wrongEncoding',
]);
export type FeedFault = z.infer<typeof feedFaultSchema>;

const feedHealthSchema = z.object({
  sourceId: idSchema,
  url: webUrlSchema,
  checkedAt: instantSchema,
  lastSuccessAt: instantSchema.nullable(),
  /** Usable and unusable items, when the feed was last read in full. */
  itemCount: countSchema,
  skippedCount: countSchema,
  /** New items beyond one run's limit, which the next runs take. */
  waitingCount: countSchema.default(0),
  /** Shows when a portal still serves a feed that it no longer updates. */
  newestItemAt: instantSchema.nullable().default(null),
  /** Null while the feed works. */
  failure: z
    .object({
      fault: feedFaultSchema,
      detail: z.string().nullable(),
      since: instantSchema,
      attempts: z.int().min(1),
      retryAt: instantSchema,
    })
    .nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

/** What editors see of the last ingestion run that finished. */
export const ingestionReportSchema = z.object({
  startedAt: instantSchema,
  duration: countSchema,
  addedCount: countSchema,
  revisedCount: countSchema,
  /** Every feed of every enabled source. */
  feeds: z.array(feedHealthSchema),
});
export type IngestionReport = z.infer<typeof ingestionReportSchema>;
