import type { Article } from '@vrelo/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newsClient } from '@/store/news';

export function useFrontPage(): { breaking: Article | null; topStories: Article[] } {
  return useStore(
    newsClient.frontPage.store,
    useShallow(({ breaking, topStories }) => ({ breaking, topStories })),
  );
}
