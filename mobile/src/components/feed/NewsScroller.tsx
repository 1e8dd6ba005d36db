import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { Article } from '@vrelo/core';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { NewsCard } from '@/components/article/NewsCard';
import { TimelineEvent } from '@/components/topic/TimelineEvent';
import { useColours } from '@/hooks/theme';
import { useNow } from '@/hooks/time';
import { useScreensAhead } from '@/hooks/lists';
import { GRID } from '@/theme/tokens';
import { DayDivider } from './DayDivider';
import { Entrance } from './Entrance';
import { OrderedCell } from './OrderedCell';
import { dayOf, listRowsOf, type ListRow } from './listRows';

const GROW = { flexGrow: 1 };

const keyOf = (row: ListRow) => row.key;
const kindOf = (row: ListRow) => row.kind;

interface NewsScrollerProps {
  articles: readonly Article[];
  withLead: boolean;
  asTimeline: boolean;
  /** Room for what floats over the top of the list. */
  topInset: number;
  header: ReactNode;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onNearEnd: (() => void) | undefined;
  onAtTop: (isAtTop: boolean) => void;
  ref: Ref<FlashListRef<ListRow>>;
}

/** Memoised, because FlashList measures all its rows again on every render. */
export const NewsScroller = memo(function NewsScroller({
  articles,
  withLead,
  asTimeline,
  topInset,
  header,
  footer,
  isRefreshing,
  onRefresh,
  onNearEnd,
  onAtTop,
  ref,
}: NewsScrollerProps) {
  const colours = useColours();
  const screensAhead = useScreensAhead();
  const today = useNow(dayOf);
  const rows = useMemo(
    () => listRowsOf(articles, { today, withLead, asTimeline }),
    [articles, today, withLead, asTimeline],
  );

  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item: row, index }) =>
      row.kind === 'top' ? (
        <View style={{ paddingTop: topInset + GRID }}>{header}</View>
      ) : (
        <Entrance place={index - 1}>
          {row.kind === 'day' ? (
            <DayDivider day={row.day} today={today} />
          ) : row.kind === 'event' ? (
            <TimelineEvent article={row.article} />
          ) : (
            <View className="px-4 pb-2">
              <NewsCard article={row.article} variant={row.kind} />
            </View>
          )}
        </Entrance>
      ),
    [header, today, topInset],
  );

  return (
    <FlashList
      ref={ref}
      testID="story-list"
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      CellRendererComponent={OrderedCell}
      contentContainerStyle={GROW}
      ListFooterComponent={footer}
      ListFooterComponentStyle={GROW}
      onEndReached={onNearEnd}
      onEndReachedThreshold={screensAhead}
      onScroll={({ nativeEvent }) => onAtTop(nativeEvent.contentOffset.y < GRID)}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          progressViewOffset={topInset}
          tintColor={colours.muted}
          colors={[colours.accent]}
          progressBackgroundColor={colours.card}
        />
      }
    />
  );
});
