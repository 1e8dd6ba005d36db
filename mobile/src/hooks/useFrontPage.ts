import { useStore } from 'zustand';
import type { HomeHighlights } from '@/lists/Highlights';
import { newsDesk } from '@/store/news';

export function useFrontPage(): HomeHighlights {
  return useStore(newsDesk.highlights.store);
}
