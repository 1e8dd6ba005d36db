import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

interface RowFrameProps {
  below: ReactNode;
  children: ReactNode;
}

export function RowFrame({ below, children }: RowFrameProps) {
  return (
    <View className="border-t border-subtle">
      {children}
      {Children.toArray(below).length > 0 && <View className="gap-2 px-4 pb-3">{below}</View>}
    </View>
  );
}
