import { languageForDevice } from '@vrelo/core';
import { useLocales } from 'expo-localization';
import { usePreferences } from '@/store/preferences';

/** The language that the reader chose, or else the device's. */
export function useReaderLanguage() {
  const [{ languageCode }] = useLocales();
  return usePreferences((preferences) => preferences.language) ?? languageForDevice(languageCode);
}
