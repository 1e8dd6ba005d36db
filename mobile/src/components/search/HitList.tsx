import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ArticleHit } from '@vrelo/core';
import { clsx } from 'clsx';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NewsCard } from '@/components/article/NewsCard';
import { ListEnd } from '@/components/feed/ListEnd';
import { RecyclingList } from '@/components/feed/RecyclingList';
import { TopicProgress, TopicTile } from '@/components/topic/TopicTile';
import { Text } from '@/components/ui/Text';
import { GroupLabel } from '@/components/ui/Titles';
import { useScreensAhead } from '@/hooks/lists';
import type { SearchHits } from '@/hooks/search';

/** For what scrolls under the open keyboard: the first tap counts, and a drag closes it. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} as const;

const keyOf = ({ article }: ArticleHit) => article.id;

const renderHit: ListRenderItem<ArticleHit> = ({ item }) => (
  <View className="px-4 pb-1.5">
    <NewsCard {...item} />
  </View>
);

interface HitListProps {
  results: SearchHits;
  /** While the answer to a newer query is on its way. */
  isDimmed: boolean;
  onBrowse: () => void;
}

export function HitList({ results, isDimmed, onBrowse }: HitListProps) {
  const { hits, more, loadMore } = results;
  const listRef = useRef<FlashListRef<ArticleHit>>(null);
  const screensAhead = useScreensAhead();
  useScrollToTop(listRef);

  return (
    // FlashList takes its place in its parent for an offset, and would recycle rows still in sight.
    <View
      testID="hits"
      aria-busy={isDimmed}
      collapsable={false}
      className={clsx('flex-1', isDimmed ? 'opacity-50' : 'opacity-100')}
    >
      <RecyclingList
        ref={listRef}
        testID="story-list"
        data={hits}
        keyExtractor={keyOf}
        renderItem={renderHit}
        ListHeaderComponent={<HitsHeader results={results} />}
        ListFooterComponent={<ListEnd more={more} onLoadMore={loadMore} />}
        onEndReached={more === 'idle' ? loadMore : undefined}
        onEndReachedThreshold={screensAhead}
        onScrollBeginDrag={onBrowse}
        {...KEYBOARD_SCROLL_PROPS}
      />
    </View>
  );
}

function HitsHeader({ results: { correction, topics, hits } }: Pick<HitListProps, 'results'>) {
  const { t } = useTranslation('search');
  return (
    <>
      {correction && (
        <View role="status" aria-live="polite" className="px-5 pb-3">
          <Text variant="detail" tone="muted">
            {t('nothingFound', correction)}
          </Text>
          <Text variant="detail" weight="bold">
            {t('showingNearest', correction)}
          </Text>
        </View>
      )}
      {topics.length > 0 && (
        <View className="gap-2 px-4 pb-2 pt-1">
          <GroupLabel label={t('topics')} />
          {topics.map(({ topic, highlights }) => (
            <TopicTile
              key={topic.id}
              id={topic.id}
              title={topic.title}
              caption={<TopicProgress topic={topic} />}
              highlights={highlights}
            />
          ))}
          {hits.length > 0 && <GroupLabel label={t('articles')} className="pt-2" />}
        </View>
      )}
    </>
  );
}
