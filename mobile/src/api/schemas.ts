import {
  articleSchema,
  candidateSchema,
  changeListSchema,
  changeSchema,
  frontPageSchema,
  sourceSchema,
} from '@vrelo/core';
import * as z from 'zod';

/** An array that drops its invalid items, so that one bad item loses no other. */
export function validItemsOf<T>(itemSchema: z.ZodType<T>) {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const parsed = itemSchema.safeParse(item);
      return parsed.success ? [parsed.data] : [];
    }),
  );
}

export const validArticles = validItemsOf(articleSchema);

export const validFrontPage = frontPageSchema.extend({
  sources: validItemsOf(sourceSchema),
  candidates: validItemsOf(candidateSchema),
});

export const validChangeList = changeListSchema.extend({ changes: validItemsOf(changeSchema) });
