import { MINUTE } from '@vrelo/core';
import { formatAge, formatDay, formatTimeOfDay } from '@vrelo/core/dates';
import { useTranslation } from 'react-i18next';
import { inSarajevo, useNow } from '../../hooks/time';

interface ElapsedTimeProps {
  time: number;
}

/** How long ago, with the day and the time as its tooltip. */
export function ElapsedTime({ time }: ElapsedTimeProps) {
  const { t, i18n } = useTranslation();
  const now = useNow(MINUTE);
  return (
    <time
      dateTime={new Date(time).toISOString()}
      title={`${formatDay(inSarajevo(time), i18n.language)}, ${formatTimeOfDay(inSarajevo(time))}`}
      className="whitespace-nowrap"
    >
      {now - time < MINUTE ? t('justNow') : formatAge(time, inSarajevo(now), i18n.language)}
    </time>
  );
}
