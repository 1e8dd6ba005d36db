import type { Category } from '@vrelo/core';
import { clsx } from 'clsx';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TAB_ROLES, tabStop } from '@/components/ui/tabSemantics';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTextScale } from '@/platform/textScale';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';

const ICON_SIZE = 16;
const DOT_SIZE = 7;

interface CategoryChipProps {
  category: Category;
  isChosen: boolean;
  hasNews: boolean;
  onPress: (category: Category) => void;
  ref?: Ref<View>;
}

export const CategoryChip = memo(function CategoryChip({
  category,
  isChosen,
  hasNews,
  onPress,
  ref,
}: CategoryChipProps) {
  const { t } = useTranslation(['categories', 'news']);
  const scale = useTextScale();
  const name = t(`news:category.${category}`);
  return (
    <Touchable
      ref={ref}
      {...TAB_ROLES.tab}
      aria-label={hasNews ? t('withNews', { name }) : name}
      aria-selected={isChosen}
      {...tabStop(isChosen)}
      className="min-h-touch justify-center rounded-full"
      onPress={() => onPress(category)}
    >
      <View
        className={clsx(
          'flex-row items-center gap-1.5 rounded-full border px-3.5 py-[7.5px]',
          isChosen ? `bg-${category} border-${category}` : 'border-line bg-card',
        )}
      >
        <Icon
          name={CATEGORY_ICONS[category]}
          size={ICON_SIZE * scale}
          tone={isChosen ? 'on-accent' : category}
        />
        <Text variant="detail" weight="bold" tone={isChosen ? 'on-accent' : 'ink'}>
          {name}
        </Text>
        {hasNews && (
          <View
            testID="news-dot"
            className="aspect-square rounded-full bg-accent"
            style={{ width: DOT_SIZE * scale }}
          />
        )}
      </View>
    </Touchable>
  );
});
