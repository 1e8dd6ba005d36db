import type { Category } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRootNavigation } from '@/hooks/navigation';

interface CategoryLabelProps {
  category: Category;
}

export function CategoryLabel({ category }: CategoryLabelProps) {
  const { t } = useTranslation('news');
  return (
    <Text variant="overline" tone={category} className="max-w-full">
      {t(`category.${category}`)}
    </Text>
  );
}

interface CategoryLinkProps {
  category: Category;
}

export function CategoryLink({ category }: CategoryLinkProps) {
  const { t } = useTranslation('news');
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={t(`category.${category}`)}
      className="min-h-touch min-w-touch flex-row items-center gap-0.5 self-start"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Categories', params: { category } }, { pop: true })
      }
    >
      <CategoryLabel category={category} />
      <Icon name="chevron-forward" size={14} tone={category} />
    </Touchable>
  );
}
