import * as z from 'zod';
import { categorySchema } from './categories';
import { idSchema, webUrlSchema } from './fields';

export const sourceSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(60),
  logoUrl: webUrlSchema,
  homeUrl: webUrlSchema,
  enabled: z.boolean(),
});
export type Source = z.infer<typeof sourceSchema>;

export const feedAddressSchema = z.object({
  url: webUrlSchema,
  /** The portal's own name for the section, when the feed holds only that one. */
  section: z.string().max(60).nullable(),
});
export type FeedAddress = z.infer<typeof feedAddressSchema>;

/** How a source is read. Only editors and the server see it. */
export const sourceSetupSchema = z.object({
  feeds: z.array(feedAddressSchema).min(1).max(12),
  /** Sections that mean something particular on this portal, such as `globus` → `world`. */
  sectionMap: z.record(z.string().max(60), categorySchema),
});
export type SourceSetup = z.infer<typeof sourceSetupSchema>;

/** A portal as an operator lists it. Its logo is found when its feed is first read. */
export type CatalogueEntry = Pick<Source, 'id' | 'name' | 'homeUrl'> & SourceSetup;
