import { CATEGORIES, type Category, type Source } from '@vrelo/core';
import isEqual from 'es-toolkit/compat/isEqual';
import { create } from 'zustand';
import { usePreferences } from '@/store/preferences';
import { scopeOf, type ListKey } from './listKey';

/** What the reader has chosen to see. */
export interface Filter {
  /** Enabled sources that the reader has not hidden. */
  shown: ReadonlySet<string>;
  /** Enabled sources that the reader has hidden. */
  hidden: ReadonlySet<string>;
  offHome: readonly Category[];
}

/** The front page's sources, and which of them the reader sees. Null until they are known. */
export const useKnownSources = create<{ sources: Source[] | null; filter: Filter | null }>(() => ({
  sources: null,
  filter: null,
}));

export const getFilter = () => useKnownSources.getState().filter;

export function setSources(sources: Source[] | null): void {
  const filter = sources && filterOf(sources);
  // A new filter redraws every list.
  useKnownSources.setState({
    sources,
    filter: isEqual(filter, getFilter()) ? getFilter() : filter,
  });
}

usePreferences.subscribe(({ hiddenSourceIds, offHome }, before) => {
  const isSame = hiddenSourceIds === before.hiddenSourceIds && offHome === before.offHome;
  if (!isSame) setSources(useKnownSources.getState().sources);
});

function filterOf(sources: readonly Source[]): Filter {
  const { hiddenSourceIds, offHome } = usePreferences.getState();
  const ids = sources.filter(({ enabled }) => enabled).map(({ id }) => id);
  return {
    shown: new Set(ids.filter((id) => !hiddenSourceIds.includes(id))),
    hidden: new Set(ids.filter((id) => hiddenSourceIds.includes(id))),
    offHome,
  };
}

interface Item {
  sourceId: string;
  category?: Category;
}

export function onlyShown<T extends Item>(items: readonly T[], filter: Filter | null): T[] {
  return items.filter(({ sourceId }) => filter?.shown.has(sourceId));
}

export const isOffHome = (key: ListKey, { category }: Item, filter: Filter | null) =>
  key === 'latest' && Boolean(filter?.offHome.some((off) => off === category));

export function shownIn<T extends Item>(key: ListKey, items: readonly T[], filter: Filter | null) {
  return onlyShown(items, filter).filter((item) => !isOffHome(key, item, filter));
}

/** False where further pages would be read in vain. */
export function canShowAnything(key: ListKey, filter: Filter | null): boolean {
  if (!filter?.shown.size) return false;
  if (key === 'latest') return filter.offHome.length < CATEGORIES.length;
  const scope = scopeOf(key);
  return scope?.field !== 'sourceId' || filter.shown.has(scope.value);
}
