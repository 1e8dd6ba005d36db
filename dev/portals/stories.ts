import { CATEGORIES, categorySchema } from '@vrelo/core';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { cycle } from './dice';
import places from './news/places.json' with { type: 'json' };
import { isSceneName, type SceneName } from './pictures/scenes';
import { PORTAL_IDS } from './portals';

const reportSchema = z.object({
  portal: z.enum(PORTAL_IDS),
  /** A story that comes round again takes its next title. */
  titles: z.array(z.string()).min(1),
  summary: z.string(),
});

const eventSchema = z.object({
  scene: z.custom<SceneName>(isSceneName).nullable(),
  /** One event, as each portal that covers it words it. Always in the Latin script. */
  reports: z.array(reportSchema),
});

const newsFileSchema = z.object({
  features: z.array(eventSchema),
  briefs: z.array(eventSchema),
  videos: z.array(eventSchema).default([]),
});

const serialSchema = z.object({
  category: categorySchema,
  events: z.array(eventSchema.extend({ afterHours: z.number() })),
});
/** One matter as it develops. Most have a single event. */
export type Story = z.infer<typeof serialSchema>;

function readNews<T>(name: string, schema: z.ZodType<T>): T {
  const file = new URL(`news/${name}.json`, import.meta.url);
  return schema.parse(JSON.parse(readFileSync(file, 'utf8')));
}

/** The stories that develop over three days. */
export const readSerials = (): Story[] => readNews('serials', z.array(serialSchema));

/** Every story of a kind, with each category spread evenly from first to last. */
export function runningOrder(kind: keyof z.infer<typeof newsFileSchema>): Story[] {
  return CATEGORIES.flatMap((category, rank) =>
    readNews(category, newsFileSchema)[kind].map((event, index, all) => ({
      story: { category, events: [{ ...event, afterHours: 0 }] },
      place: (index + rank / CATEGORIES.length) / all.length,
    })),
  )
    .sort((a, b) => a.place - b.place)
    .map(({ story }) => story);
}

/**
 * Fills a story's blanks, differently at each `turn`: `{grad}`, `{grada}` and `{gradu}` are the
 * cases of a town in BiH, `{metropola}`, `{metropole}` and `{metropoli}` those of a city abroad,
 * and `{dva|tri}` is a choice.
 */
export function fillBlanks(text: string, turn: number): string {
  const [grad, grada, gradu] = cycle(places.towns, turn);
  const [metropola, metropole, metropoli] = cycle(places.citiesAbroad, turn);
  const names = new Map(Object.entries({ grad, grada, gradu, metropola, metropole, metropoli }));
  return text.replace(
    /\{(.+?)\}/g,
    (_, blank: string) => names.get(blank) ?? cycle(blank.split('|'), turn),
  );
}
