import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentProps,
  type Ref,
} from 'react';
import { Platform, View } from 'react-native';

const RowCountContext = createContext({ current: 0 });

/**
 * A FlashList whose data may get shorter. FlashList itself can then keep a cell past the new end,
 * or hear late of such a cell's size, and throws "not enough layouts" (Shopify/flash-list#2460).
 */
export function RecyclingList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  const count = props.data?.length ?? 0;
  const [seen, setSeen] = useState({ count, cuts: 0 });
  if (count !== seen.count) setSeen({ count, cuts: seen.cuts + Number(count < seen.count) });
  const countRef = useRef(count);
  useLayoutEffect(() => void (countRef.current = count), [count]);

  return (
    <RowCountContext value={countRef}>
      <FlashList
        {...props}
        CellRendererComponent={Cell}
        // It keeps such a cell only for a row of the cell's type, so each cut renames the types.
        getItemType={(row, index) => `${seen.cuts}/${props.getItemType?.(row, index) ?? 'row'}`}
      />
    </RowCountContext>
  );
}

function Cell({ index, style, ...props }: ComponentProps<typeof View> & { index: number }) {
  const countRef = use(RowCountContext);
  // Recycling shuffles the rows in the document, which the Tab key and a screen reader follow.
  const place = { position: 'absolute', readingOrder: String(index) } as const;
  return (
    <View
      {...props}
      className="web:[div:has(>&)]:[reading-flow:source-order]"
      style={[style, Platform.OS === 'web' && place]}
      onLayout={(event) => index < countRef.current && props.onLayout?.(event)}
    />
  );
}
