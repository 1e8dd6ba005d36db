import * as z from 'zod';
import { articleSchema } from './article';
import { sourceSchema } from './source';
import { instantSchema } from './time';

/** An article whose `eventSourceIds` and `sourceCount` are those of its whole event and topic. */
export const candidateSchema = articleSchema.extend({
  /** The time of its story's newest article. */
  storyLastAt: instantSchema.optional(),
  /** 0 for its event's most typical report, 1 for the most typical of the other sources, and so on. */
  cardRank: z.int().optional(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** All that Home and the categories show above "Latest", in one read. */
export const frontPageSchema = z.object({
  builtAt: instantSchema,
  /** The number of the newest change that this page reflects. */
  latestChange: z.int().min(0),
  /** Enabled sources only. An article from any other is not shown. */
  sources: z.array(sourceSchema),
  /** What the functions of `ranking.ts` choose from, with spares for readers who hide sources. */
  candidates: z.array(candidateSchema),
});
export type FrontPage = z.infer<typeof frontPageSchema>;
