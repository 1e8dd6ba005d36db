import type { Category } from '@vrelo/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { unseenCategoriesOf } from '@/lists/unseenNews';
import { newsClient } from '@/store/news';

/** The categories with news since the reader last looked at them. */
export function useUnseenCategories(): ReadonlySet<Category> {
  const filter = useStore(newsClient.frontPage.store, (front) => front.filter);
  return useStore(
    newsClient.unseen,
    useShallow((unseen) => unseenCategoriesOf(unseen, filter)),
  );
}
