import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { Article } from '@vrelo/core';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { StoryCard } from '@/components/article/StoryCard';
import { useColours } from '@/hooks/useColours';
import { useIsSavingData } from '@/hooks/useIsSavingData';
import { useNow } from '@/hooks/useNow';
import { GRID } from '@/theme/tokens';
import { DayDivider } from './DayDivider';
import { Entrance } from './Entrance';
import { OrderedCell } from './OrderedCell';
import { dayOf, storyRowsOf, type StoryRow } from './storyRows';

/** How many screens before the end the next page is asked for. */
const SCREENS_AHEAD = { usually: 2, savingData: 0 };
const GROW = { flexGrow: 1 };

const keyOf = (row: StoryRow) => row.key;
const kindOf = (row: StoryRow) => row.kind;

interface StoryScrollerProps {
  articles: readonly Article[];
  withLead: boolean;
  /** Room for what floats over the top of the list. */
  topInset: number;
  header: ReactNode;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onNearEnd: (() => void) | undefined;
  onAtTop: (isAtTop: boolean) => void;
  ref: Ref<FlashListRef<StoryRow>>;
}

/** Memoised, because FlashList measures all its rows again on every render. */
export const StoryScroller = memo(function StoryScroller({
  articles,
  withLead,
  topInset,
  header,
  footer,
  isRefreshing,
  onRefresh,
  onNearEnd,
  onAtTop,
  ref,
}: StoryScrollerProps) {
  const colours = useColours();
  const isSavingData = useIsSavingData();
  const today = useNow(dayOf);
  const rows = useMemo(
    () => storyRowsOf(articles, { today, withLead }),
    [articles, today, withLead],
  );

  const renderRow = useCallback<ListRenderItem<StoryRow>>(
    ({ item: row, index }) =>
      row.kind === 'top' ? (
        <View style={{ paddingTop: topInset + GRID }}>{header}</View>
      ) : (
        <Entrance place={index - 1}>
          {row.kind === 'day' ? (
            <DayDivider day={row.day} today={today} />
          ) : (
            <View className="px-4 pb-3">
              <StoryCard article={row.article} variant={row.kind} />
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
      onEndReachedThreshold={SCREENS_AHEAD[isSavingData ? 'savingData' : 'usually']}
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
