import type { Category } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';

interface CategoryLabelProps {
  category: Category;
}

export function CategoryLabel({ category }: CategoryLabelProps) {
  const { t } = useTranslation('story');
  return (
    <Text variant="overline" tone={category}>
      {t(`category.${category}`)}
    </Text>
  );
}
