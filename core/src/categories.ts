import * as z from 'zod';

export const CATEGORIES = [
  'politics',
  'bih',
  'world',
  'sport',
  'entertainment',
  'crime',
  'economy',
  'other',
] as const;

export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
