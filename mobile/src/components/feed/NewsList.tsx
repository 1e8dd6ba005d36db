import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useNewsList } from '@/hooks/lists';
import { useToday } from '@/hooks/time';
import { isCategoryList, isTopicList, type ListKey } from '@/lists/listKey';
import { GRID } from '@/theme/tokens';
import { ListEnd } from './ListEnd';
import { listRowsOf, type ListRow } from './listRows';
import { ListStandIn, type EmptyNotice } from './ListStandIn';
import { NewsScroller } from './NewsScroller';
import { NewStoriesButton } from './NewStoriesButton';
import { OfflineStrip } from './OfflineStrip';
import { RefreshSpinner } from './RefreshButton';

export interface NewsListHandle {
  /** Goes to the top, and refreshes when already there. `useScrollToTop` calls it by this name. */
  scrollToTop: () => void;
  refresh: () => void;
}

interface NewsListProps {
  listKey: ListKey;
  emptyNotice: EmptyNotice;
  /** Scrolls with the rows. Like `emptyNotice`, it redraws the list unless it is memoised. */
  header?: ReactNode;
  /** False for a list that waits out of sight: it keeps its rows and its place, and reads nothing. */
  isActive?: boolean;
  ref?: Ref<NewsListHandle>;
}

/** A row of the first screenful is shown from the top, so that the header stays in view. */
async function scrollToRow(scroller: FlashListRef<ListRow>, index: number, animated: boolean) {
  const { y = 0, height = 0 } = scroller.getLayout(index) ?? {};
  const isOnFirstScreen = y + height <= scroller.getWindowSize().height;
  await scroller.scrollToIndex({ index: isOnFirstScreen ? 0 : index, animated });
}

export const NewsList = memo(function NewsList({ ref, ...props }: NewsListProps) {
  const { listKey, emptyNotice, header, isActive = true } = props;
  const isFocused = useIsFocused();
  const animated = !useReducedMotion();
  const list = useNewsList(listKey, isActive && isFocused);
  const { articles, gaps, firstNew, status, more, loadMore, refresh, noteScroll } = list;
  const scrollerRef = useRef<FlashListRef<ListRow>>(null);
  const isAtTop = useRef(true);
  const offset = useSharedValue(0);
  const headerHeight = useSharedValue(0);
  const [stripHeight, setStripHeight] = useState(0);

  const today = useToday();
  const asTimeline = isTopicList(listKey);
  const rows = useMemo(
    () => listRowsOf(articles, { today, gaps, asTimeline }),
    [articles, today, gaps, asTimeline],
  );

  // A topic's header is a saved copy even when it has no rows.
  const hasStrip = list.isOffline && (status === 'unavailable' ? asTimeline : status !== 'loading');
  const onRefresh = useCallback(() => void refresh(), [refresh]);
  const onLoadMore = useCallback(() => void loadMore(), [loadMore]);
  const onHeaderHeight = useCallback((height: number) => headerHeight.set(height), [headerHeight]);
  const onScroll = useCallback(
    (y: number) => {
      offset.set(y);
      isAtTop.current = y < GRID;
      noteScroll(isAtTop.current);
    },
    [noteScroll, offset],
  );

  const shownNew = useRef(firstNew);
  useEffect(() => {
    const index = rows.findIndex(({ key }) => key === firstNew?.id);
    if (firstNew === shownNew.current || index < 0 || !scrollerRef.current) return;
    shownNew.current = firstNew;
    void scrollToRow(scrollerRef.current, index, animated);
  }, [animated, firstNew, rows]);

  async function goToTop(options: { animated: boolean }) {
    if (!isAtTop.current) await scrollerRef.current?.scrollToIndex({ index: 0, ...options });
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: () => void (isAtTop.current ? refresh() : goToTop({ animated })),
    refresh: () => void goToTop({ animated: false }).then(refresh),
  }));

  const footer = useMemo(
    () =>
      status === 'ready' ? (
        <ListEnd more={more} onLoadMore={onLoadMore} />
      ) : (
        <ListStandIn {...{ status, more, asTimeline, emptyNotice, onRefresh, onLoadMore }} />
      ),
    [status, more, asTimeline, emptyNotice, onRefresh, onLoadMore],
  );

  return (
    <View className="flex-1">
      {/* These float, so that their coming and going moves no row. */}
      <View className="absolute inset-0 z-10 overflow-hidden" style={styles.touchesPassThrough}>
        {hasStrip && (
          <OfflineStrip
            onRetry={() => (isAtTop.current ? onRefresh() : list.retry())}
            onHeight={setStripHeight}
          />
        )}
        {list.isRefreshing && <RefreshSpinner />}
        {list.newCount > 0 && !list.isRefreshing && (
          <NewStoriesButton
            count={list.newCount}
            onShow={list.showNew}
            {...{ offset, headerHeight }}
          />
        )}
      </View>
      <NewsScroller
        ref={scrollerRef}
        {...{ rows, today, header, footer, onRefresh, onScroll, onHeaderHeight }}
        showsCategory={!isCategoryList(listKey)}
        topInset={hasStrip ? stripHeight : 0}
        isRefreshing={list.isRefreshing}
        onNearEnd={status === 'ready' && more === 'idle' ? onLoadMore : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({ touchesPassThrough: { pointerEvents: 'box-none' } });
