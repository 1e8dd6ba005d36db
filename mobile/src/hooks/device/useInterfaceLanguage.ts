import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { useReaderLanguage } from './useReaderLanguage';

/** Keeps the app in the reader's language. */
export function useInterfaceLanguage(): void {
  const language = useReaderLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    // A browser's screen reader picks its voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
