import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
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
  return <GroupLabel label={names[day] ?? formatDay(day, i18n.language)} className="mx-4 py-2" />;
}

/** Marks where a saved copy skips what was published between two visits. */
export function GapDivider() {
  const { t } = useTranslation('feed');
  return (
    <View className="mx-4 mb-2 flex-row items-center justify-center gap-2 rounded-control border border-dashed border-track px-3 py-2.5">
      <Icon name="cloud-offline" size={16} tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {t('gap')}
      </Text>
    </View>
  );
}
