import * as z from 'zod';
import { idSchema } from './fields';
import { TITLE_MAX_LENGTH } from './limits';
import { instantSchema } from './time';

export const topicSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(TITLE_MAX_LENGTH),
  createdAt: instantSchema,
  lastArticleAt: instantSchema,
  articleCount: z.int().min(0),
  sourceIds: z.array(idSchema),
  status: z.enum(['active', 'archived']),
  /** The topic that took this one's articles, so that follows and links carry over. */
  mergedInto: idSchema.nullable(),
});
export type Topic = z.infer<typeof topicSchema>;
