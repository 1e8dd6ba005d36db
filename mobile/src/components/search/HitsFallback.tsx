import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '@/components/feed/ListSkeleton';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { useIsKeyboardOpen } from '@/hooks/device';
import { useRootNavigation } from '@/hooks/navigation';
import type { SearchHits } from '@/hooks/search';

interface HitsFallbackProps {
  results: SearchHits;
  query: string;
  /** Given when a filter is set. */
  onRemoveFilters: (() => void) | undefined;
}

/** Says why a search shows no results. */
export function HitsFallback({ results, query, onRemoveFilters }: HitsFallbackProps) {
  const { t } = useTranslation(['search', 'common', 'feed']);
  const navigation = useRootNavigation();
  const isKeyboardOpen = useIsKeyboardOpen();
  const { status, more, isHidden, isRebuilding, renew, loadMore } = results;

  function reasonOf(): NoticeProps {
    if (status === 'offline') {
      return { icon: 'cloud-offline', title: t('offline'), detail: t('offlineDetail') };
    }
    const retry = { label: t('common:retry'), onPress: renew };
    if (status === 'failed') return { icon: 'cloud-offline', title: t('failed'), action: retry };
    if (isRebuilding) {
      return {
        icon: 'search',
        title: t('rebuilding'),
        detail: t('rebuildingDetail'),
        action: retry,
      };
    }
    if (more === 'manual') {
      const action = { label: t('searchOlder'), onPress: loadMore };
      return { icon: 'search', title: t('nothingSoFar'), action };
    }
    const title = query === '' ? t('nothingFromSource') : t('nothingFound', { query });
    if (isHidden) {
      const action = {
        label: t('feed:chooseSources'),
        onPress: () => navigation.navigate('SourceList'),
      };
      return { icon: 'eye-off', title, detail: t('onlyHidden'), action };
    }
    if (!onRemoveFilters) return { icon: 'search', title, detail: t('nothingFoundDetail') };
    return {
      icon: 'search',
      title,
      action: { label: t('removeFilters'), onPress: onRemoveFilters },
    };
  }

  return status === 'loading' ? (
    <ListSkeleton />
  ) : (
    <Notice {...reasonOf()} isCompact={isKeyboardOpen} />
  );
}
