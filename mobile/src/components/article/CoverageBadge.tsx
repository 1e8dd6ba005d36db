import type { Source } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SourceLogos } from '@/components/source/SourceLogo';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const MOST_LOGOS = 3;
const LOGO_SIZE = 16;
const LOGO_STEP = LOGO_SIZE + 2;

/** How many logos the badge shows in this much room, and the most that it then takes. */
export function fitBadge({ length }: readonly Source[], room: number) {
  const countWidth = 28 + 10 * String(length).length;
  const fitting = Math.max(0, Math.floor((room - countWidth) / LOGO_STEP));
  const logoCount = Math.min(length, MOST_LOGOS, fitting);
  return { logoCount, width: countWidth + logoCount * LOGO_STEP };
}

interface CoverageBadgeProps {
  others: readonly Source[];
  logoCount: number;
  /** Set where the reports unfold in place. */
  isUnfolded?: boolean;
  onPress: () => void;
}

/** The logos of the other portals that report an event, and "+3". */
export function CoverageBadge({ others, logoCount, isUnfolded, onPress }: CoverageBadgeProps) {
  const { t } = useTranslation('news');
  return (
    <Touchable
      spokenAs={`+${others.length}, ${t('reports.title')}`}
      aria-expanded={isUnfolded}
      className="min-h-touch min-w-touch items-end justify-center"
      onPress={onPress}
    >
      <View className="min-h-6 flex-row items-center gap-0.5 rounded-full bg-accent-tint pl-1.5 pr-2">
        {isUnfolded ? (
          <Icon name="chevron-up" size={LOGO_SIZE} tone="accent" />
        ) : (
          <SourceLogos sources={others} size={LOGO_SIZE} limit={logoCount} />
        )}
        <Text variant="caption" weight="bold" tone="accent" className="pl-0.5">
          {`+${others.length}`}
        </Text>
      </View>
      <Text className="native:hidden web:sr-only">{t('reports.title')}</Text>
    </Touchable>
  );
}
