import * as z from 'zod';
import { articleSchema, type Article } from './article';
import type { Callable } from './callable';
import { categorySchema } from './categories';
import { idSchema, webUrlSchema } from './fields';
import { SUMMARY_MAX_LENGTH, TITLE_MAX_LENGTH } from './limits';
import { SOURCE_NAME_MAX_LENGTH, sourceSchema, type Source } from './source';
import { instantSchema } from './time';

export const SAVE_LIMIT = 500;

/** The collections under `users/{uid}` that hold a reader's saves and follows. */
export type SavedCollectionName = 'saved' | 'followed';

const titleSchema = z.string().min(1).max(TITLE_MAX_LENGTH);

/**
 * Copies, so a save outlives its source and the server's retention. Never add a field: the security
 * rules take exactly these, from installed apps too.
 */
export const saveSchema = z.object({
  article: z.object({
    id: idSchema,
    url: webUrlSchema,
    sourceId: idSchema,
    title: titleSchema,
    summary: z.string().max(SUMMARY_MAX_LENGTH),
    imageUrl: webUrlSchema.nullable(),
    videoUrl: webUrlSchema.nullable(),
    category: categorySchema,
    topicId: idSchema.nullable(),
    isBreaking: z.boolean(),
    isTop: z.boolean(),
    importance: z.int().min(0).max(100),
    sourceCount: z.int().min(1),
    publishedAt: instantSchema,
    ingestedAt: instantSchema,
  }),
  source: z.object({
    id: idSchema,
    name: z.string().min(1).max(SOURCE_NAME_MAX_LENGTH),
    logoUrl: webUrlSchema,
    homeUrl: webUrlSchema,
    enabled: z.boolean(),
  }),
});
export type Save = z.infer<typeof saveSchema>;

export interface OpenedSave {
  article: Article;
  source: Source;
}

export function saveOf(article: Article, source: Source): Save {
  return saveSchema.parse({ article, source });
}

const CORRECTABLE = [
  'url',
  'title',
  'summary',
  'imageUrl',
  'videoUrl',
  'category',
  'topicId',
] as const;

/** Null unless the article now differs in something that the save shows. */
export function correctedSave(save: Save, article: Article): Save | null {
  if (CORRECTABLE.every((field) => save.article[field] === article[field])) return null;
  return saveSchema.parse({ ...save, article: { ...article, sourceId: save.source.id } });
}

/** The fields that a save lacks take the defaults of their schemas. */
export function openSave({ article, source }: Save): OpenedSave {
  return { article: articleSchema.parse(article), source: sourceSchema.parse(source) };
}

/** Frozen like a save. */
export const followSchema = z.object({ title: titleSchema });
export type Follow = z.infer<typeof followSchema>;

/** Lets a phone date its reader's actions by the server's clock. */
export const serverTimeContract = {
  name: 'serverTime',
  request: z.null(),
  response: instantSchema,
} satisfies Callable;
