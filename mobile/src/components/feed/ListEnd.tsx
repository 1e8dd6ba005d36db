import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import type { ListSummary } from '@/lists/listState';

export interface ListEndProps {
  more: ListSummary['more'];
  onLoadMore: () => void;
}

/** What follows the last row. Its states share one height, so that a change moves nothing. */
export function ListEnd({ more, onLoadMore }: ListEndProps) {
  const { t } = useTranslation(['feed', 'common']);
  return (
    <View
      aria-live="polite"
      className="min-h-16 flex-row flex-wrap items-center justify-center gap-x-2 px-3 pb-3"
    >
      {more === 'loading' && <Spinner />}
      {more === 'manual' && <Button kind="plain" label={t('loadMore')} onPress={onLoadMore} />}
      {more === 'failed' && (
        <>
          <Text variant="detail" tone="muted" className="shrink px-3 text-center">
            {t('loadMoreFailed')}
          </Text>
          <Button kind="plain" label={t('common:retry')} onPress={onLoadMore} />
        </>
      )}
      {more === 'end' && (
        <>
          <Icon name="checkmark-circle" tone="muted" />
          <Text variant="detail" tone="muted" className="shrink text-center">
            {t('end')}
          </Text>
        </>
      )}
    </View>
  );
}
