import type { Category } from '@vrelo/core';
import {
  Clapperboard,
  Earth,
  Landmark,
  LayoutGrid,
  MapPin,
  Shield,
  TrendingUp,
  Volleyball,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  politics: Landmark,
  bih: MapPin,
  world: Earth,
  sport: Volleyball,
  entertainment: Clapperboard,
  crime: Shield,
  economy: TrendingUp,
  other: LayoutGrid,
};

interface CategoryPillProps {
  category: Category;
}

export function CategoryPill({ category }: CategoryPillProps) {
  const { t } = useTranslation();
  return <Badge tone={category}>{t(`category.${category}`)}</Badge>;
}
