import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

interface PagerProps {
  pageCount: number;
  pageWidth: number;
  index: number;
  /** Called as soon as a swipe has brought more than half of another page into view. */
  onSwipe: (index: number) => void;
  /** The pages, each placed absolutely at its multiple of `pageWidth`. */
  children: ReactNode;
}

export function Pager({ pageCount, pageWidth, index, onSwipe, children }: PagerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const indexInView = useRef(index);
  const alignedWidth = useRef(0);
  const [firstOffset] = useState({ x: index * pageWidth, y: 0 });

  // A jump shows the page in the next frame, and passes over none of those in between.
  useLayoutEffect(() => {
    if (indexInView.current === index) return;
    indexInView.current = index;
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }, [index, pageWidth]);

  function align(contentWidth: number) {
    alignedWidth.current = contentWidth / pageCount;
    scrollRef.current?.scrollTo({ x: indexInView.current * alignedWidth.current, animated: false });
  }

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { width } = nativeEvent.layoutMeasurement;
    // Resizing scrolls too, and until `align` has run the offset means nothing.
    if (width === 0 || Math.abs(width - alignedWidth.current) > 1) return;
    const nearest = Math.round(nativeEvent.contentOffset.x / width);
    if (nearest === indexInView.current) return;
    indexInView.current = nearest;
    onSwipe(nearest);
  }

  // The web snaps only to children, so each page has an empty one beneath it.
  const stops = useMemo(
    () =>
      Array.from({ length: pageCount }, (_, stop) => (
        <View key={stop} style={{ width: pageWidth }} />
      )),
    [pageCount, pageWidth],
  );

  return (
    <ScrollView
      ref={scrollRef}
      testID="pager"
      horizontal
      pagingEnabled
      directionalLockEnabled
      bounces={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      contentOffset={firstOffset}
      onContentSizeChange={align}
      onScroll={follow}
    >
      {stops}
      <View className="absolute inset-y-0 right-0" style={{ width: pageCount * pageWidth }}>
        {children}
      </View>
    </ScrollView>
  );
}
