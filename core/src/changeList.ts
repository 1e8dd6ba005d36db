import * as z from 'zod';
import { articleFields } from './article';

export const changeSchema = articleFields
  .pick({ id: true, sourceId: true, category: true, publishedAt: true })
  .extend({
    number: z.int().min(1),
    topicId: articleFields.shape.topicId.default(null),
    eventId: articleFields.shape.eventId,
    /** Of the whole event as this change left it, the first to report first. */
    eventSourceIds: articleFields.shape.eventSourceIds,
    /** An `updated` article may have moved: `category` is always where it is now. */
    kind: z.enum(['added', 'updated', 'removed']),
  });
export type Change = z.infer<typeof changeSchema>;

/** The one document that the app polls for news. */
export const changeListSchema = z.object({
  /** Differs after any change. The stored document repeats it, so that a query can compare it. */
  revision: z.int().default(0),
  latestChange: z.int().min(0),
  /** The front page's `builtAt`, so that the app rereads it only when it differs. */
  frontPageBuiltAt: z.int(),
  /** The `builtAt` of the last front page that changed the sources or the breaking news. */
  frontPageUrgentAt: z.int(),
  /** The most recent changes, oldest first, numbered without gaps. */
  changes: z.array(changeSchema),
});
export type ChangeList = z.infer<typeof changeListSchema>;
