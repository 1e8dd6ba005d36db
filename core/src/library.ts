import * as z from 'zod';
import { articleSchema } from './article';
import type { Callable } from './callable';
import { sourceSchema } from './source';
import { instantSchema } from './time';
import { topicSchema } from './topic';

export const SAVE_LIMIT = 500;

/** The collections under `users/{uid}` that hold a reader's library. */
export type ShelfName = 'saved' | 'followed';

/** Both are copies, so a save outlives its source and the server's retention. */
export const saveSchema = z.object({ article: articleSchema, source: sourceSchema });
export type Save = z.infer<typeof saveSchema>;

export const followSchema = topicSchema.pick({ title: true });
export type Follow = z.infer<typeof followSchema>;

/** Lets a phone date its reader's actions by the server's clock. */
export const serverTimeContract = {
  name: 'serverTime',
  request: z.null(),
  response: instantSchema,
} satisfies Callable;
