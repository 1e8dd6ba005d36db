import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { languageForDevice } from '@/i18n/language';
import { usePreferences } from '@/store/preferences';

/** Keeps the app in the language that the reader chose, or else the device's. */
export function useInterfaceLanguage(): void {
  const [{ languageCode }] = useLocales();
  const chosen = usePreferences((preferences) => preferences.language);
  const language = chosen ?? languageForDevice(languageCode);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    // A browser's screen reader picks its voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
