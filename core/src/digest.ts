import * as z from 'zod';
import { countSchema, idSchema } from './fields';
import { instantSchema } from './time';

export const DIGEST_MIN_ARTICLES = 3;

/** One reader's e-mail for one local date. */
export const digestRecordSchema = z.object({
  userId: z.string(),
  date: z.iso.date(),
  articleIds: z.array(idSchema),
  status: z.enum(['queued', 'sent', 'failed']),
  /** The reader's chosen hour on that date. */
  dueAt: instantSchema,
  /** The reader's midnight, after which the e-mail is given up. */
  endsAt: instantSchema,
  attempts: countSchema,
  /** Null once it is sent or given up. */
  nextTryAt: instantSchema.nullable(),
  /** Why the last attempt failed, as codes such as "EENVELOPE 550". It never holds an address. */
  failure: z.string().nullable(),
});
export type DigestRecord = z.infer<typeof digestRecordSchema>;

/** Today's subscribers, and the e-mails that fell due in the last 24 hours. */
export const digestCountsSchema = z.object({
  subscribers: z.int(),
  queued: z.int(),
  sent: z.int(),
  failed: z.int(),
});
export type DigestCounts = z.infer<typeof digestCountsSchema>;
