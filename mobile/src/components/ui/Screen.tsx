import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

interface ScreenProps {
  /** Which of the top and bottom to keep clear. The sides always are. */
  edges?: readonly Edge[];
  children: ReactNode;
}

/** The page, holding one centred column inside the safe area. */
export function Screen({ edges = ['top'], children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View className="flex-1 bg-page" style={safeArea}>
      <View role="main" className="w-full max-w-column flex-1 self-center">
        {children}
      </View>
    </View>
  );
}
