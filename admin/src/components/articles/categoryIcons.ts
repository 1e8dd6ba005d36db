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
