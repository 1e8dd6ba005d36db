import { CATEGORIES, categorySchema, idSchema, languageSchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { validItemsOf } from '@/api/schemas';
import { deviceRecord, keepSettings } from './deviceRecord';

export const AUTOPLAY_MODES = ['always', 'wifi', 'never'] as const;

/** Each field falls back by itself, so a damaged or newly added one resets no other. */
const preferencesSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
  /** Cyrillic news is shown in Latin. */
  isLatinOnly: z.boolean().catch(false),
  autoplay: z.enum(AUTOPLAY_MODES).catch('wifi'),
  dataSaver: z.boolean().catch(false),
  wasDataSaverOffered: z.boolean().catch(false),
  hiddenSourceIds: validItemsOf(idSchema).catch([]),
  categoryOrder: validItemsOf(categorySchema)
    .transform((order) => [...new Set([...order, ...CATEGORIES])])
    .catch([...CATEGORIES]),
  lastCategory: categorySchema.catch(CATEGORIES[0]),
  /** The categories that Home leaves out. */
  offHome: validItemsOf(categorySchema).catch([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

/** The last chip is remembered unasked, so losing it is worth no message. */
const isChoice = (state: Preferences, before: Preferences) =>
  !shallow(state, { ...before, lastCategory: state.lastCategory });

export function restorePreferences(): Promise<void> {
  return keepSettings(usePreferences, deviceRecord('preferences', preferencesSchema), isChoice);
}

export function setPreferences(changed: Partial<Preferences>): void {
  usePreferences.setState(changed);
}

export function setSourceHidden(sourceId: string, isHidden: boolean): void {
  const others = usePreferences.getState().hiddenSourceIds.filter((id) => id !== sourceId);
  setPreferences({ hiddenSourceIds: isHidden ? [...others, sourceId] : others });
}
