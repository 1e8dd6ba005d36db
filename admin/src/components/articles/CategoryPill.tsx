import type { Category } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

interface CategoryPillProps {
  category: Category;
}

export function CategoryPill({ category }: CategoryPillProps) {
  const { t } = useTranslation();
  return <Badge tone={category}>{t(`category.${category}`)}</Badge>;
}
