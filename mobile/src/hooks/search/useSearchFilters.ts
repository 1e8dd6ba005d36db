import type { SearchFilters } from '@vrelo/core';
import { useState } from 'react';
import { useSourceChoices } from '@/hooks/source/useSourceChoices';

/** The filters that the reader chose, less a source that has since been hidden or disabled. */
export function useSearchFilters() {
  const [chosen, setFilters] = useState<SearchFilters>({});
  const sources =
    useSourceChoices()?.flatMap(({ source, isHidden }) => (isHidden ? [] : source)) ?? [];
  const sourceId = sources.find(({ id }) => id === chosen.sourceId)?.id;
  return { filters: { ...chosen, sourceId }, sources, setFilters };
}
