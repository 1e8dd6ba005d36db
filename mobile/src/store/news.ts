import { Image } from 'expo-image';
import { fetchArticles, fetchPage } from '@/api/articles';
import { fetchChangeList, fetchFrontPage } from '@/api/publicDocuments';
import { queryClient } from '@/api/queryClient';
import { NewsClient } from '@/lists/NewsClient';
import { useNetwork } from './network';
import { usePreferences } from './preferences';
import { stopAll, watch, type Stop } from './watch';

export const newsClient = new NewsClient(
  { fetchPage, fetchArticles, fetchFrontPage, fetchChangeList },
  usePreferences,
);

/** Checks for news, and recovers when back online. */
export function watchNews(): Stop {
  return stopAll(
    newsClient.watch(),
    watch(
      [useNetwork],
      () => useNetwork.getState().isConnected,
      (isConnected) => {
        newsClient.setConnected(isConnected);
        if (isConnected) newsClient.recover();
      },
    ),
  );
}

/** Deletes what can be downloaded again, and nothing of the reader's own. False if it failed. */
export async function clearCache(): Promise<boolean> {
  queryClient.removeQueries({ type: 'inactive' });
  await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
  return newsClient.clearSavedCopies();
}
