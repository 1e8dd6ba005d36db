import { topicSchema } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import type { TopicListing } from '../../hooks/topics';
import { FilterRow, SearchField } from '../ui/Filters';
import { SelectField } from '../ui/Field';

interface TopicFiltersProps {
  listing: TopicListing;
}

export function TopicFilters({ listing: { filter, setFilter } }: TopicFiltersProps) {
  const { t } = useTranslation('topics');
  return (
    <FilterRow>
      <SearchField
        label={t('search')}
        query={filter.query ?? ''}
        onSearch={(text) => setFilter('query', text)}
        className="flex-[8_1_18rem]"
      />
      <SelectField
        label={t('columns.status')}
        isLabelHidden
        value={filter.status ?? ''}
        onChange={(event) => setFilter('status', event.target.value)}
        className="flex-[1_1_11rem]"
      >
        <option value="">{t('status.any')}</option>
        {topicSchema.shape.status.options.map((status) => (
          <option key={status} value={status}>
            {t(`status.${status}`)}
          </option>
        ))}
      </SelectField>
      <SelectField
        label={t('sort.label')}
        isLabelHidden
        value={filter.sort ?? 'time'}
        onChange={(event) => setFilter('sort', event.target.value)}
        className="flex-[1_1_9rem]"
      >
        <option value="time">{t('sort.time')}</option>
        <option value="size">{t('sort.size')}</option>
      </SelectField>
    </FilterRow>
  );
}
