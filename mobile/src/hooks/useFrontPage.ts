import type { Article } from '@vrelo/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newsDesk } from '@/store/news';

export function useFrontPage(): { breaking: Article | null; topStories: Article[] } {
  return useStore(
    newsDesk.frontPage.store,
    useShallow(({ breaking, topStories }) => ({ breaking, topStories })),
  );
}
