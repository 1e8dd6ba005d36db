import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Its ring keeps it apart from any picture. */
export function VideoDisc({ children }: PropsWithChildren) {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="size-16 items-center justify-center rounded-full border-2 border-on-accent bg-accent">
        {children}
      </View>
    </View>
  );
}
