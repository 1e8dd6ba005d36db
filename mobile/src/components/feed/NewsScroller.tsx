import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { NewsCard } from '@/components/article/NewsCard';
import { TimelineEvent } from '@/components/topic/TimelineEvent';
import { useScreensAhead } from '@/hooks/lists';
import { useColours } from '@/hooks/theme';
import { GRID } from '@/theme/tokens';
import { DayDivider, GapDivider } from './Dividers';
import { Entrance } from './Entrance';
import type { ListRow } from './listRows';
import { RecyclingList } from './RecyclingList';

const GROW = { flexGrow: 1 };

const keyOf = (row: ListRow) => row.key;
const kindOf = (row: ListRow) => row.kind;

interface NewsScrollerProps {
  rows: ListRow[];
  today: number;
  showsCategory: boolean;
  /** Room for what floats over the top of the list. */
  topInset: number;
  header: ReactNode;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onNearEnd: (() => void) | undefined;
  onScroll: (offset: number) => void;
  onHeaderHeight: (height: number) => void;
  ref: Ref<FlashListRef<ListRow>>;
}

/** Memoised, because FlashList measures all its rows again on every render. */
export const NewsScroller = memo(function NewsScroller({ ref, ...props }: NewsScrollerProps) {
  const { today, showsCategory, topInset, header, onHeaderHeight } = props;
  const colours = useColours();
  const screensAhead = useScreensAhead();

  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item: row, index }) =>
      row.kind === 'top' ? (
        <View style={{ paddingTop: topInset + GRID }}>
          <View onLayout={(event) => onHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        </View>
      ) : (
        <Entrance place={index - 1}>
          {row.kind === 'day' && <DayDivider day={row.day} today={today} />}
          {row.kind === 'gap' && <GapDivider />}
          {row.kind === 'event' && <TimelineEvent article={row.article} />}
          {row.kind === 'card' && (
            <View className="px-4 pb-1.5">
              <NewsCard article={row.article} showsCategory={showsCategory} />
            </View>
          )}
        </Entrance>
      ),
    [header, onHeaderHeight, showsCategory, today, topInset],
  );

  return (
    <RecyclingList
      ref={ref}
      testID="story-list"
      data={props.rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      // At the list's end, a browser needs as much room below to scroll the inset out of sight.
      contentContainerStyle={{ ...GROW, paddingBottom: topInset }}
      ListFooterComponent={props.footer}
      ListFooterComponentStyle={GROW}
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={screensAhead}
      onScroll={({ nativeEvent }) => props.onScroll(nativeEvent.contentOffset.y)}
      refreshControl={
        <RefreshControl
          refreshing={props.isRefreshing}
          onRefresh={props.onRefresh}
          progressViewOffset={topInset}
          tintColor={colours.muted}
          colors={[colours.accent]}
          progressBackgroundColor={colours.card}
        />
      }
    />
  );
});
