import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/i18n/dates';
import { dayOf } from './storyRows';

interface DayDividerProps {
  day: number;
  today: number;
}

export function DayDivider({ day, today }: DayDividerProps) {
  const { t, i18n } = useTranslation('feed');
  const names = { [today]: t('today'), [dayOf(today - 1)]: t('yesterday') };
  return (
    <Text role="heading" aria-level={2} variant="overline" tone="muted" className="px-5 pb-3 pt-2">
      {names[day] ?? formatDay(day, i18n.language)}
    </Text>
  );
}
