import type { Source } from '@vrelo/core';

export interface SourceFilter {
  /** Enabled sources that the reader has not hidden. */
  shown: ReadonlySet<string>;
  /** Enabled sources that the reader has hidden. */
  hidden: ReadonlySet<string>;
}

export function sourceFilterOf(
  sources: readonly Source[],
  hiddenIds: readonly string[],
): SourceFilter {
  const ids = sources.filter(({ enabled }) => enabled).map(({ id }) => id);
  return {
    shown: new Set(ids.filter((id) => !hiddenIds.includes(id))),
    hidden: new Set(ids.filter((id) => hiddenIds.includes(id))),
  };
}

/** Until the sources are known the filter is null, and nothing is shown. */
export function onlyShown<T extends { sourceId: string }>(
  items: readonly T[],
  filter: SourceFilter | null,
): T[] {
  return items.filter(({ sourceId }) => filter?.shown.has(sourceId));
}
