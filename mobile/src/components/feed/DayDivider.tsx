import { useTranslation } from 'react-i18next';
import { GroupLabel } from '@/components/ui/Titles';
import { formatDay } from '@/i18n/dates';
import { dayOf } from './listRows';

interface DayDividerProps {
  day: number;
  today: number;
}

export function DayDivider({ day, today }: DayDividerProps) {
  const { t, i18n } = useTranslation('feed');
  const names = { [today]: t('today'), [dayOf(today - 1)]: t('yesterday') };
  return (
    <GroupLabel label={names[day] ?? formatDay(day, i18n.language)} className="mx-4 pb-3 pt-2" />
  );
}
