import type { Source } from '@vrelo/core';
import { useStore } from 'zustand';
import { newsClient } from '@/store/news';
import { usePreferences } from '@/store/preferences';

/** Made once: on Hermes, `localeCompare` builds a system collator for every comparison. */
const alphabet = new Intl.Collator('bs');

export interface SourceChoice {
  source: Source;
  isHidden: boolean;
}

/** The enabled sources by name. Undefined until the device has heard of them. */
export function useSourceChoices(): SourceChoice[] | undefined {
  const sources = useStore(newsClient.frontPage.store, ({ page }) => page?.sources);
  const hiddenIds = usePreferences((preferences) => preferences.hiddenSourceIds);
  return sources
    ?.map((source) => ({ source, isHidden: hiddenIds.includes(source.id) }))
    .sort((a, b) => alphabet.compare(a.source.name, b.source.name));
}
