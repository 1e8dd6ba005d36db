import type { Source } from '@vrelo/core';
import { create } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { usePreferences } from '@/store/preferences';

export interface SourceFilter {
  /** Enabled sources that the reader has not hidden. */
  shown: ReadonlySet<string>;
  /** Enabled sources that the reader has hidden. */
  hidden: ReadonlySet<string>;
}

/** The front page's sources, and which of them the reader sees. Null until they are known. */
export const useSources = create<{ sources: Source[] | null; filter: SourceFilter | null }>(() => ({
  sources: null,
  filter: null,
}));

export const getFilter = () => useSources.getState().filter;

export function setSources(sources: Source[] | null): void {
  const filter = sources && filterOf(sources);
  const before = getFilter();
  // A new filter redraws every list.
  const isSame = shallow(filter?.shown, before?.shown) && shallow(filter?.hidden, before?.hidden);
  useSources.setState({ sources, filter: isSame ? before : filter });
}

usePreferences.subscribe(() => setSources(useSources.getState().sources));

function filterOf(sources: readonly Source[]): SourceFilter {
  const { hiddenSourceIds } = usePreferences.getState();
  const ids = sources.filter(({ enabled }) => enabled).map(({ id }) => id);
  return {
    shown: new Set(ids.filter((id) => !hiddenSourceIds.includes(id))),
    hidden: new Set(ids.filter((id) => hiddenSourceIds.includes(id))),
  };
}

export function onlyShown<T extends { sourceId: string }>(
  items: readonly T[],
  filter: SourceFilter | null,
): T[] {
  return items.filter(({ sourceId }) => filter?.shown.has(sourceId));
}
