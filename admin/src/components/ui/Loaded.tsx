import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RefreshCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  skeletonRows?: number;
  /** Wraps the skeleton and the failure in a card, for use outside one. */
  needsCard?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's skeleton, its failure or its data. A failed reload keeps the data, and says so. */
export function Loaded<Data>({ query, skeletonRows = 6, needsCard, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  const retry = (
    <Button variant="secondary" isBusy={query.isFetching} onClick={() => void query.refetch()}>
      {t('retry')}
    </Button>
  );
  const framed = (state: ReactNode) => (needsCard ? <Card isFlush>{state}</Card> : state);

  if (query.isPending) return framed(<Skeleton rows={skeletonRows} />);
  if (query.isLoadingError) {
    return framed(
      <Notice icon={CloudOff} tone="bad" title={t('loadFailed.title')} hint={t('loadFailed.hint')}>
        {retry}
      </Notice>,
    );
  }
  return (
    <>
      {query.isRefetchError &&
        framed(
          <div
            role="status"
            className="flex items-center justify-between gap-4 bg-caution-tint px-4 py-2 text-caution sm:px-6"
          >
            {t('loadFailed.stale')}
            {retry}
          </div>,
        )}
      {/* The last list stays, dimmed, while another page or search loads. */}
      <div
        aria-busy={query.isPlaceholderData}
        className="transition-opacity aria-busy:opacity-50 aria-busy:delay-300"
      >
        {children(query.data)}
      </div>
    </>
  );
}

interface SkeletonProps {
  rows: number;
}

function Skeleton({ rows }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('loading')}
      className="divide-y motion-safe:animate-pulse"
    >
      {Array.from({ length: rows }, (_, row) => (
        <div key={row} className="flex items-center gap-4 px-6 py-4">
          <div className="size-10 rounded-lg bg-line" />
          <div className="flex-1 space-y-2">
            <div className="h-3.5 w-2/3 rounded bg-line" />
            <div className="h-3 w-1/4 rounded bg-line" />
          </div>
        </div>
      ))}
    </div>
  );
}

interface RefreshButtonProps {
  query: UseQueryResult;
}

export function RefreshButton({ query }: RefreshButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={RefreshCw}
      isBusy={query.isFetching}
      onClick={() => void query.refetch()}
    >
      {t('refresh')}
    </Button>
  );
}
