import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { ArticleHit } from '@vrelo/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NewsCard } from '@/components/article/NewsCard';
import { ListEnd } from '@/components/feed/ListEnd';
import { OrderedCell } from '@/components/feed/OrderedCell';
import { TopicProgress, TopicTile } from '@/components/topic/TopicTile';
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
  <View className="px-4 pb-3">
    <NewsCard {...item} />
  </View>
);

interface HitListProps {
  results: SearchHits;
  onBrowse: () => void;
}

export function HitList({ results: { hits, topics, more, loadMore }, onBrowse }: HitListProps) {
  const { t } = useTranslation('search');
  const listRef = useRef<FlashListRef<ArticleHit>>(null);
  const screensAhead = useScreensAhead();
  useScrollToTop(listRef);

  const header = (
    <View className="gap-2 px-4 pb-2 pt-1">
      <GroupLabel label={t('topics')} />
      <View className="gap-3 pb-2">
        {topics.map(({ topic, highlights }) => (
          <TopicTile
            key={topic.id}
            id={topic.id}
            title={topic.title}
            caption={<TopicProgress topic={topic} />}
            highlights={highlights}
          />
        ))}
      </View>
      {hits.length > 0 && <GroupLabel label={t('articles')} />}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      testID="story-list"
      data={hits}
      keyExtractor={keyOf}
      renderItem={renderHit}
      CellRendererComponent={OrderedCell}
      ListHeaderComponent={topics.length > 0 ? header : null}
      ListFooterComponent={<ListEnd more={more} onLoadMore={loadMore} />}
      onEndReached={more === 'idle' ? loadMore : undefined}
      onEndReachedThreshold={screensAhead}
      onScrollBeginDrag={onBrowse}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}
