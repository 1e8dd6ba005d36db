import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';

/** Data saver is on, and the network may be paid for by the megabyte. */
export function useIsSavingData(): boolean {
  const dataSaver = usePreferences((preferences) => preferences.dataSaver);
  return useNetwork(({ isCellular }) => dataSaver && isCellular);
}
