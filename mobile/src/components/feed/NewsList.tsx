import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useNewsList } from '@/hooks/lists';
import type { ListKey } from '@/lists/listKey';
import { ListEnd } from './ListEnd';
import { ListStandIn, type EmptyNotice } from './ListStandIn';
import { NewStoriesButton } from './NewStoriesButton';
import { OfflineStrip } from './OfflineStrip';
import { RefreshSpinner } from './RefreshSpinner';
import { NewsScroller } from './NewsScroller';
import type { ListRow } from './listRows';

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
  withLead?: boolean;
  /** Headlines along a line of time, in place of cards. */
  asTimeline?: boolean;
  /** False for a list that waits out of sight: it keeps its rows and its place, and reads nothing. */
  isActive?: boolean;
  ref?: Ref<NewsListHandle>;
}

export function NewsList({
  listKey,
  emptyNotice,
  header,
  withLead = false,
  asTimeline = false,
  isActive = true,
  ref,
}: NewsListProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const list = useNewsList(listKey, isActive && isFocused);
  const { status, more, loadMore, refresh, setAtTop } = list;
  const scrollerRef = useRef<FlashListRef<ListRow>>(null);
  const isAtTop = useRef(true);
  const [stripHeight, setStripHeight] = useState(0);

  const hasStrip = list.isOffline && status === 'ready';
  const onRefresh = useCallback(() => void refresh(), [refresh]);
  const onLoadMore = useCallback(() => void loadMore(), [loadMore]);
  const onAtTop = useCallback(
    (value: boolean) => {
      isAtTop.current = value;
      setAtTop(value);
    },
    [setAtTop],
  );

  async function goToTop({ animated } = { animated: !isMotionReduced }) {
    if (!isAtTop.current) await scrollerRef.current?.scrollToIndex({ index: 0, animated });
  }

  // In this order, because rows that arrive during a glide would stop it short.
  async function showNew() {
    await list.showNew();
    await goToTop();
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: () => void (isAtTop.current ? refresh() : goToTop()),
    refresh: () => void goToTop({ animated: false }).then(refresh),
  }));

  const footer = useMemo(
    () =>
      status === 'ready' ? (
        <ListEnd more={more} onLoadMore={onLoadMore} />
      ) : (
        <ListStandIn
          {...{ status, more, withLead, asTimeline, emptyNotice, onRefresh, onLoadMore }}
        />
      ),
    [status, more, withLead, asTimeline, emptyNotice, onRefresh, onLoadMore],
  );

  return (
    <View className="flex-1">
      {/* These float, so that their coming and going moves no row. */}
      <View className="absolute inset-x-0 top-0 z-10" style={styles.touchesPassThrough}>
        {hasStrip && <OfflineStrip onRetry={onRefresh} onHeight={setStripHeight} />}
        {list.isRefreshing && <RefreshSpinner />}
        {list.newCount > 0 && !list.isRefreshing && (
          <NewStoriesButton count={list.newCount} onShow={showNew} />
        )}
      </View>
      <NewsScroller
        ref={scrollerRef}
        articles={list.articles}
        withLead={withLead}
        asTimeline={asTimeline}
        topInset={hasStrip ? stripHeight : 0}
        header={header}
        footer={footer}
        isRefreshing={list.isRefreshing}
        onRefresh={onRefresh}
        onNearEnd={status === 'ready' && more === 'idle' ? onLoadMore : undefined}
        onAtTop={onAtTop}
      />
    </View>
  );
}

const styles = StyleSheet.create({ touchesPassThrough: { pointerEvents: 'box-none' } });
