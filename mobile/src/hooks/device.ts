import { HOME_TIME_ZONE, languageForDevice, timeZoneSchema } from '@vrelo/core';
import { getCalendars, useLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}

const zoneOrHome = timeZoneSchema.catch(HOME_TIME_ZONE);

export function useDeviceTimeZone(): string {
  // Renders again at each return to the app, since the reader may have travelled.
  useIsInForeground();
  return zoneOrHome.parse(getCalendars()[0].timeZone);
}

/** Data saver is on, and the network may be paid for by the megabyte. */
export function useIsSavingData(): boolean {
  const dataSaver = usePreferences((preferences) => preferences.dataSaver);
  return useNetwork(({ isCellular }) => dataSaver && isCellular);
}

/** The language that the reader chose, or else the device's. */
export function useReaderLanguage() {
  const [{ languageCode }] = useLocales();
  return usePreferences((preferences) => preferences.language) ?? languageForDevice(languageCode);
}
