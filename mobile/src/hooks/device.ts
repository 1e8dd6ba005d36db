import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';

export function useIsInForeground(): boolean {
  return useDevice((device) => device.isInForeground);
}

/** Data saver is on, and the network may be paid for by the megabyte. */
export function useIsSavingData(): boolean {
  const dataSaver = usePreferences((preferences) => preferences.dataSaver);
  return useNetwork(({ isMetered }) => dataSaver && isMetered !== false);
}

export function useReaderLanguage() {
  const chosen = usePreferences((preferences) => preferences.language);
  return useDevice(({ language }) => chosen ?? language);
}
