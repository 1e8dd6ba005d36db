import type { Source } from '@vrelo/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newsClient } from '@/store/news';

/** Undefined for a disabled or unknown source. One that the reader has hidden is still found. */
export function useSource(id: string): Source | undefined {
  return useStore(
    newsClient.frontPage.store,
    useShallow(({ page }) => page?.sources.find((source) => source.id === id)),
  );
}
