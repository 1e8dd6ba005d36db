import { categorySchema, webUrlSchema } from '@vrelo/core';
import * as z from 'zod';
import { featuresOf } from '../../src/categories/features';
import { cleanHeadline } from '../cleanHeadline';

export const rowSchema = z.object({
  portal: z.string(),
  url: webUrlSchema,
  title: z.string(),
  summary: z.string().nullish(),
  tags: z.array(z.string()).default([]),
  publishedAt: z.iso.datetime({ offset: true }),
});

export const labelSchema = z.object({
  category: categorySchema,
  alsoRight: categorySchema.nullish(),
});
export type Label = z.infer<typeof labelSchema>;

export function sampleOf({ portal, url, tags, publishedAt, ...row }: z.infer<typeof rowSchema>) {
  const { title, summary } = cleanHeadline(row);
  const features = featuresOf({ title, summary, url, tags, feedSection: null, sectionMap: {} });
  return { portal, url, title, day: publishedAt.slice(0, 10), features };
}
export type Sample = ReturnType<typeof sampleOf>;
