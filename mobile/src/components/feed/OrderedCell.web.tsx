import type { ComponentProps } from 'react';
import { View } from 'react-native';

interface OrderedCellProps extends ComponentProps<typeof View> {
  index: number;
}

/** Recycling shuffles the rows in the document, which the Tab key and a screen reader follow. */
export function OrderedCell({ index, style, ...props }: OrderedCellProps) {
  const place = { position: 'absolute', readingOrder: String(index) } as const;
  return (
    <View
      className="web:[div:has(>&)]:[reading-flow:source-order]"
      style={[style, place]}
      {...props}
    />
  );
}
