import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  skeletonRows?: number;
  children: (data: Data) => ReactNode;
}

/** A query's skeleton, its failure or its data. A failed reload keeps the data, and says so. */
export function Loaded<Data>({ query, skeletonRows = 6, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  const retry = (
    <Button variant="secondary" isBusy={query.isFetching} onClick={() => void query.refetch()}>
      {t('retry')}
    </Button>
  );

  if (query.isPending) return <Skeleton rows={skeletonRows} />;
  if (query.isLoadingError) {
    return (
      <Notice icon={CloudOff} tone="bad" title={t('loadFailed.title')} hint={t('loadFailed.hint')}>
        {retry}
      </Notice>
    );
  }
  return (
    <>
      {query.isRefetchError && (
        <div
          role="status"
          className="flex items-center justify-between gap-4 bg-caution-tint px-6 py-2 text-caution"
        >
          {t('loadFailed.stale')}
          {retry}
        </div>
      )}
      {children(query.data)}
    </>
  );
}
