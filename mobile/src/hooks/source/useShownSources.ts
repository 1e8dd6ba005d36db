import type { Source } from '@vrelo/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newsClient } from '@/store/news';

/** Those of these sources that are neither disabled nor hidden. */
export function useShownSources(ids: readonly string[]): Source[] {
  return useStore(
    newsClient.frontPage.store,
    useShallow(
      ({ page, filter }) =>
        page?.sources.filter(({ id }) => ids.includes(id) && filter?.shown.has(id)) ?? [],
    ),
  );
}
