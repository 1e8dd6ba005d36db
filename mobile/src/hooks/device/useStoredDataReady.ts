import { create } from 'zustand';
import { restorePushState } from '@/push/pushState';
import { newsClient } from '@/store/news';
import { restorePreferences } from '@/store/preferences';
import { restoreReadMarks } from '@/store/readMarks';
import { restoreRecentQueries } from '@/store/recentQueries';

/** True once the device's records are read. The reading starts with the app, and never fails. */
export const useStoredDataReady = create<boolean>((set) => {
  const records = [
    restorePreferences(),
    restoreReadMarks(),
    restorePushState(),
    restoreRecentQueries(),
    newsClient.restore(),
  ];
  void Promise.all(records).then(() => set(true));
  return false;
});
