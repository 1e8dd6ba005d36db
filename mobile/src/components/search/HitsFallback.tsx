import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '@/components/feed/ListSkeleton';
import { Notice, RetryNotice } from '@/components/ui/Notice';
import type { SearchHits } from '@/hooks/search';

interface HitsFallbackProps {
  results: SearchHits;
  query: string;
  /** Given when a filter is set. */
  onRemoveFilters: (() => void) | undefined;
}

/** Says why a search shows no results. */
export function HitsFallback({ results, query, onRemoveFilters }: HitsFallbackProps) {
  const { t } = useTranslation('search');
  const { status, more, renew, loadMore } = results;

  if (status === 'loading') return <ListSkeleton />;
  if (status === 'offline') {
    return <Notice icon="cloud-offline" title={t('offline')} detail={t('offlineDetail')} />;
  }
  if (status === 'failed') return <RetryNotice title={t('failed')} onRetry={renew} />;
  if (more === 'manual') {
    const goOn = { label: t('searchOlder'), onPress: loadMore };
    return <Notice icon="search" title={t('nothingSoFar', { query })} action={goOn} />;
  }
  return (
    <Notice
      icon="search"
      title={t('nothingFound', { query })}
      detail={t('nothingFoundDetail')}
      action={onRemoveFilters && { label: t('removeFilters'), onPress: onRemoveFilters }}
    />
  );
}
