import { CATEGORIES } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useAllSources } from '../../hooks/sources';
import type { ArticleListing } from '../../hooks/articles';
import { FilterRow, SearchField } from '../ui/Filters';
import { SelectField } from '../ui/Field';

const FLAGS = ['isBreaking', 'isTop'] as const;
const SELECTS = ['category', 'sourceId', 'flag'] as const;

interface ArticleFiltersProps {
  listing: ArticleListing;
}

export function ArticleFilters({ listing: { filter, setFilter } }: ArticleFiltersProps) {
  const { t } = useTranslation(['articles', 'common']);
  const choices = {
    category: CATEGORIES.map((id) => ({ id, name: t(`common:category.${id}`) })),
    sourceId: useAllSources().data ?? [],
    flag: FLAGS.map((id) => ({ id, name: t(`flags.${id}`) })),
  };
  return (
    <FilterRow>
      <SearchField
        label={t('search')}
        query={filter.query ?? ''}
        onSearch={(query) => setFilter('query', query)}
        className="w-full xl:w-auto xl:flex-[8_1_18rem]"
      />
      {SELECTS.map((select) => (
        <SelectField
          key={select}
          label={t(`filters.${select}.label`)}
          isLabelHidden
          value={filter[select] ?? ''}
          onChange={(event) => setFilter(select, event.target.value)}
          className="flex-[1_1_9rem]"
        >
          <option value="">{t(`filters.${select}.all`)}</option>
          {choices[select].map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </SelectField>
      ))}
    </FilterRow>
  );
}
