import * as z from 'zod';
import { categorySchema } from './categories';
import { idSchema, webUrlSchema } from './fields';

/** Of a source, its city and each of its sections. */
export const SOURCE_NAME_MAX_LENGTH = 60;
export const FEEDS_PER_SOURCE = 12;

export const sourceSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(SOURCE_NAME_MAX_LENGTH),
  /** Where the newsroom is. */
  city: z.string().min(1).max(SOURCE_NAME_MAX_LENGTH).nullable().default(null),
  logoUrl: webUrlSchema,
  homeUrl: webUrlSchema,
  enabled: z.boolean(),
});
export type Source = z.infer<typeof sourceSchema>;

export const FEED_ENCODINGS = ['UTF-8', 'windows-1250', 'ISO-8859-2', 'windows-1251'] as const;

export const feedAddressSchema = z.object({
  url: webUrlSchema,
  /** The portal's own name for the section, when the feed holds only that one. */
  section: z.string().max(SOURCE_NAME_MAX_LENGTH).nullable(),
  /** An editor's choice, for a feed that declares the wrong one. */
  encoding: z.enum(FEED_ENCODINGS).nullable().default(null),
});
export type FeedAddress = z.infer<typeof feedAddressSchema>;

/** How a source is read. Only editors and the server see it. */
export const sourceSetupSchema = z.object({
  feeds: z.array(feedAddressSchema).min(1).max(FEEDS_PER_SOURCE),
  /** Sections that mean something particular on this portal, such as `globus` → `world`. */
  sectionMap: z.record(z.string().max(SOURCE_NAME_MAX_LENGTH), categorySchema),
  /** An editor chose the logo, so ingestion leaves it alone. */
  hasChosenLogo: z.boolean().optional(),
});
export type SourceSetup = z.infer<typeof sourceSetupSchema>;

/** A portal as an operator lists it. Its logo is found when its feed is first read. */
export type CatalogueEntry = Omit<z.input<typeof sourceSchema>, 'logoUrl' | 'enabled'> &
  z.input<typeof sourceSetupSchema>;
