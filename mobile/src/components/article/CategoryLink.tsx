import type { Category } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/navigation';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CategoryLabel } from './CategoryLabel';

interface CategoryLinkProps {
  category: Category;
}

export function CategoryLink({ category }: CategoryLinkProps) {
  const { t } = useTranslation('story');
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
