import { readFileSync } from 'node:fs';
import { CATEGORIES, type Category } from '@vrelo/core';
import * as z from 'zod';
import { isSceneName, type SceneName } from './pictures/scenes';
import { PORTAL_IDS } from './portals';

const reportSchema = z.object({
  portal: z.enum(PORTAL_IDS),
  /** A story that comes round again takes its next title. */
  titles: z.array(z.string()).min(1),
  summary: z.string(),
});

const storySchema = z.object({
  scene: z.custom<SceneName>(isSceneName).nullable(),
  /** One event, as each portal that covers it words it. Always in the Latin script. */
  reports: z.array(reportSchema),
});

const newsFileSchema = z.object({
  features: z.array(storySchema),
  briefs: z.array(storySchema),
  videos: z.array(storySchema).default([]),
});

type StoryKind = keyof z.infer<typeof newsFileSchema>;
export type Story = z.infer<typeof storySchema> & { category: Category };

function readNewsFile(category: Category) {
  const file = new URL(`news/${category}.json`, import.meta.url);
  return newsFileSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
}

/** Every story of a kind, with each category spread evenly from first to last. */
export function runningOrder(kind: StoryKind): Story[] {
  return CATEGORIES.flatMap((category, rank) =>
    readNewsFile(category)[kind].map((story, index, all) => ({
      story: { ...story, category },
      place: (index + rank / CATEGORIES.length) / all.length,
    })),
  )
    .sort((a, b) => a.place - b.place)
    .map(({ story }) => story);
}
