import type { UseQueryResult } from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import type { ComponentProps, KeyboardEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Pager } from '../ui/Pager';
import { SearchField } from '../ui/SearchField';

interface PickListProps<Row> {
  search: ComponentProps<typeof SearchField>;
  listing: { query: UseQueryResult<{ rows: Row[] }>; pager: ComponentProps<typeof Pager> };
  /** The checkbox or the radio button of a row. */
  inputOf: (row: Row) => ComponentProps<'input'>;
  detailsOf: (row: Row) => ReactNode;
}

/** Enter in the search box must not submit the dialog that the list stands in. */
function holdEnter(event: KeyboardEvent) {
  if (event.key === 'Enter') event.preventDefault();
}

export function PickList<Row extends { id: string; title: string }>({
  search,
  listing,
  inputOf,
  detailsOf,
}: PickListProps<Row>) {
  const { t } = useTranslation();
  const optionOf = (row: Row) => (
    <label
      key={row.id}
      className="flex cursor-pointer items-center gap-3 border-b px-4 py-2.5 hover:bg-subtle has-[:disabled]:cursor-default has-[:disabled]:text-muted has-[:checked]:bg-accent/5"
    >
      <input {...inputOf(row)} className="size-[1.125rem] shrink-0 accent-accent" />
      <span className="min-w-0">
        <span title={row.title} className="line-clamp-3 break-words font-semibold sm:line-clamp-2">
          {row.title}
        </span>
        <span className="block truncate text-xs text-muted">{detailsOf(row)}</span>
      </span>
    </label>
  );
  return (
    <div className="space-y-2">
      <div role="search" onKeyDown={holdEnter}>
        <SearchField {...search} />
      </div>
      <div className="overflow-hidden rounded-lg border">
        <div
          key={`${search.query} ${listing.pager.page}`}
          className="h-[clamp(12rem,100dvh-34rem,24rem)] overflow-y-auto"
        >
          <Loaded query={listing.query} skeletonRows={3}>
            {({ rows }) =>
              rows.length > 0 ? (
                rows.map(optionOf)
              ) : (
                <Notice icon={SearchX} title={t('noMatch.title')} />
              )
            }
          </Loaded>
        </div>
        <Pager {...listing.pager} />
      </div>
    </div>
  );
}
