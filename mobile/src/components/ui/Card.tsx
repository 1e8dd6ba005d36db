import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

/** For a card that is itself a control. */
export const CARD_SURFACE = 'overflow-hidden rounded-control border border-line/70 bg-card';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD_SURFACE, className)} {...props} />;
}
