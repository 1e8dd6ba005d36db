import * as z from 'zod';
import { instantSchema } from './time';

/** A stored document that the server had to pass over. */
export const badDocumentSchema = z.object({
  /** Such as `articles/25e67e1086c169c48cdd`. */
  path: z.string(),
  /** In English, for whoever mends it: the field and what is wrong with it. */
  problem: z.string(),
  noticedAt: instantSchema,
});
export type BadDocument = z.infer<typeof badDocumentSchema>;
