import type { Source } from '@vrelo/core';
import { useShallow } from 'zustand/react/shallow';
import { useKnownSources } from '@/lists/sources';
import { usePreferences } from '@/store/preferences';

/** Undefined for a disabled or unknown source. One that the reader has hidden is still found. */
export function useSource(id: string): Source | undefined {
  return useKnownSources(useShallow(({ sources }) => sources?.find((source) => source.id === id)));
}

/** Those of these sources that are neither disabled nor hidden. */
export function useShownSources(ids: readonly string[]): Source[] {
  return useKnownSources(
    useShallow(
      ({ sources, filter }) =>
        sources?.filter(({ id }) => ids.includes(id) && filter?.shown.has(id)) ?? [],
    ),
  );
}

/** Made once: on Hermes, `localeCompare` builds a system collator for every comparison. */
const alphabet = new Intl.Collator('bs');

export interface SourceChoice {
  source: Source;
  isHidden: boolean;
}

/** The enabled sources by name. Undefined until the device has heard of them. */
export function useSourceChoices(): SourceChoice[] | undefined {
  const sources = useKnownSources((state) => state.sources);
  const hiddenIds = usePreferences((preferences) => preferences.hiddenSourceIds);
  return sources
    ?.map((source) => ({ source, isHidden: hiddenIds.includes(source.id) }))
    .sort((a, b) => alphabet.compare(a.source.name, b.source.name));
}
