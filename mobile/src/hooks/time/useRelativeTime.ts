import { HOUR, MINUTE } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { formatAge } from '@/i18n/dates';
import { useNow } from './useNow';

/** Drops what the wording would not show, so that most ticks render nothing. */
function roundDown(age: number): number {
  return age - (age % (age < HOUR ? MINUTE : HOUR));
}

export function useRelativeTime(time: number): string {
  const { t, i18n } = useTranslation('story');
  const age = useNow((now) => roundDown(now - time));
  return age < MINUTE ? t('justNow') : formatAge(age, i18n.language);
}
