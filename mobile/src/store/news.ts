import { Image } from 'expo-image';
import { fetchArticles, fetchPage } from '@/api/articles';
import { fetchChangeList, fetchFrontPage } from '@/api/publicDocuments';
import { queryClient } from '@/api/queryClient';
import { NewsClient } from '@/lists/NewsClient';
import { usePreferences } from './preferences';

export const newsClient = new NewsClient(
  { fetchPage, fetchArticles, fetchFrontPage, fetchChangeList },
  usePreferences,
);

/** Deletes what can be downloaded again, and nothing of the reader's own. False if it failed. */
export async function clearCache(): Promise<boolean> {
  queryClient.removeQueries({ type: 'inactive' });
  await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
  return newsClient.clearSavedCopies();
}
