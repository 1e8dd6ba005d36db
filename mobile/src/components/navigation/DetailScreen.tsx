import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/Screen';
import { GUTTER } from '@/theme/tokens';
import { BackBar } from './BackBar';

/** Scrolling content under a bar that holds the way back. */
export function DetailScreen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <BackBar />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + GUTTER }}>
        {children}
      </ScrollView>
    </Screen>
  );
}
