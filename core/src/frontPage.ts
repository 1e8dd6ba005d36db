import * as z from 'zod';
import { articleSchema } from './article';
import { sourceSchema } from './source';
import { instantSchema } from './time';

/** All that Home needs above "Latest", in one read. */
export const frontPageSchema = z.object({
  builtAt: instantSchema,
  /** The number of the newest change that this page reflects. */
  latestChange: z.int().min(0),
  /** Enabled sources only. An article from any other is not shown. */
  sources: z.array(sourceSchema),
  /** Breaking and top candidates, enough of each to survive a reader's hidden sources. */
  candidates: z.array(articleSchema),
});
export type FrontPage = z.infer<typeof frontPageSchema>;
