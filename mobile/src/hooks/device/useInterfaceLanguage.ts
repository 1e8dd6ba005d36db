import { useLayoutEffect } from 'react';
import { declareLanguage } from '@/i18n/declareLanguage';
import { i18n } from '@/i18n/i18n';
import { useReaderLanguage } from './useReaderLanguage';

/** Keeps the app in the reader's language. */
export function useInterfaceLanguage(): void {
  const language = useReaderLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    declareLanguage?.(language);
  }, [language]);
}
