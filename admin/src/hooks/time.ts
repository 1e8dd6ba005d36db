import { TZDate } from '@date-fns/tz';
import { HOME_TIME_ZONE, MINUTE } from '@vrelo/core';
import { formatDay } from '@vrelo/core/dates';
import { upperFirst } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The time, renewed every `interval` milliseconds. */
export function useNow(interval: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}

/** The server counts Sarajevo's days, so the console shows its dates wherever the editor is. */
export const inSarajevo = (time: number) => new TZDate(time, HOME_TIME_ZONE);

export function useToday(): string {
  const { i18n } = useTranslation();
  return upperFirst(formatDay(inSarajevo(useNow(MINUTE)), i18n.language));
}
