import type { NavigationContainerRef } from '@react-navigation/native';
import { create } from 'zustand';
import { interceptRequests } from '@/api/interceptRequests';
import type { RootRoutes } from '@/hooks/navigation';
import { i18n } from '@/i18n/i18n';
import { checkForNews, restoreNews, watchNews } from '@/lists/news';
import { limitPictureCaches } from '@/platform/caches';
import { declareLanguage } from '@/platform/declareLanguage';
import { restorePushState } from '@/push/pushState';
import { watchPushes } from '@/push/watchPushes';
import { watchSaved } from '@/saved/saved';
import { watchSession } from '@/saved/session';
import { readerLanguage, useDevice, watchDevice } from '@/store/device';
import { unstoredChoices } from '@/store/deviceRecord';
import { noteServerAnswer, watchNetwork } from '@/store/network';
import { restorePreferences, usePreferences } from '@/store/preferences';
import { restoreReadMarks } from '@/store/readMarks';
import { restoreRecentQueries } from '@/store/recentQueries';
import { showToast } from '@/store/toast';
import { restoreTopicVisits } from '@/store/topicVisits';
import { stopAll, watch, type Stop } from '@/store/watch';

/** First, behind the splash screen: reads what the first screen needs. It never fails. */
async function prepare(): Promise<void> {
  limitPictureCaches();
  watchDevice();
  watchNetwork();
  interceptRequests(noteServerAnswer);
  await Promise.all([
    restorePreferences(),
    restoreReadMarks(),
    restoreTopicVisits(),
    restorePushState(),
    restoreRecentQueries(),
    restoreNews(),
  ]);
  watch([usePreferences, useDevice], readerLanguage, (language) => {
    void i18n.changeLanguage(language);
    declareLanguage?.(language);
  });
}

export const useIsPrepared = create<boolean>((set) => {
  void prepare().then(() => set(true));
  return false;
});

/** Then, once the navigator is ready: starts all that runs beside the screens. */
export function start(navigation: NavigationContainerRef<RootRoutes>): Stop {
  return stopAll(
    unstoredChoices.subscribe(() => showToast({ message: i18n.t('notStored'), tone: 'failure' })),
    watch(
      [useDevice],
      () => useDevice.getState().isInForeground,
      (isInForeground) => (isInForeground ? watchNews() : undefined),
    ),
    watchSession(),
    watchSaved(),
    watchPushes({
      onReceive: checkForNews,
      onOpen: ({ articleId }) => navigation.navigate('Article', { id: articleId }),
    }),
  );
}
