import { CATEGORIES, searchPeriodSchema, type SearchFilters, type Source } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SourceLogo } from '@/components/source/SourceLogo';
import { Icon } from '@/components/ui/Icon';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';
import { FilterMenu } from './FilterMenu';

const PERIOD_ICONS = {
  day: 'time-outline',
  week: 'today-outline',
  month: 'calendar-outline',
} as const;

interface FilterMenusProps {
  filters: SearchFilters;
  sources: readonly Source[];
  onChange: (filters: SearchFilters) => void;
}

export function FilterMenus({ filters, sources, onChange }: FilterMenusProps) {
  const { t } = useTranslation(['search', 'news']);
  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-2"
    >
      <FilterMenu
        kind="category"
        options={CATEGORIES.map((category) => ({
          value: category,
          label: t(`news:category.${category}`),
          symbol: <Icon name={CATEGORY_ICONS[category]} tone={category} />,
        }))}
        value={filters.category}
        onChoose={(category) => onChange({ ...filters, category })}
      />
      <FilterMenu
        kind="source"
        options={sources.map((source) => ({
          value: source.id,
          label: source.name,
          symbol: <SourceLogo source={source} size={24} />,
        }))}
        value={filters.sourceId}
        onChoose={(sourceId) => onChange({ ...filters, sourceId })}
      />
      <FilterMenu
        kind="period"
        options={searchPeriodSchema.options.map((period) => ({
          value: period,
          label: t(`period.${period}`),
          symbol: <Icon name={PERIOD_ICONS[period]} tone="muted" />,
        }))}
        value={filters.period}
        onChoose={(period) => onChange({ ...filters, period })}
      />
    </ScrollView>
  );
}
