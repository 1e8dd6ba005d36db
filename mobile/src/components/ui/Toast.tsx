import { useEffect } from 'react';
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '@/hooks/theme';
import { hideToast, useShownToast, type Toast } from '@/store/toast';
import { TAB_BAR_HEIGHT } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = { briefly: 3000, toActOn: 8000, toReachByEar: 30_000 };

async function timeFor({ action, tone }: Toast): Promise<number> {
  if (!action) return tone ? SHOWN_MS.toActOn : SHOWN_MS.briefly;
  // A browser always claims to have a screen reader.
  const isHeard = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
  return isHeard ? SHOWN_MS.toReachByEar : SHOWN_MS.toActOn;
}

/** Mounted once, over every screen. */
export function ToastHost() {
  const toast = useShownToast();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;

  useEffect(() => {
    if (!toast) return;
    const timer = timeFor(toast).then((time) => setTimeout(hideToast, time));
    return () => void timer.then(clearTimeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="absolute w-full max-w-column self-center px-4 pb-3" style={{ bottom }}>
      <Animated.View entering={FadeInDown.duration(200)}>
        <ToastBar {...toast} />
      </Animated.View>
    </View>
  );
}

function ToastBar({ message, tone, action }: Toast) {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="alert"
      testID="toast"
      className="min-h-12 flex-row flex-wrap content-center items-center justify-end rounded-control bg-ink shadow-lg"
    >
      <Pressable
        className="max-w-full grow flex-row items-center gap-2 px-4 py-3"
        onPress={hideToast}
      >
        {tone === 'failure' && !hasLargeText && <Icon name="alert-circle" tone="page" />}
        <Text variant="detail" weight="semibold" tone="page" className="shrink">
          {message}
        </Text>
      </Pressable>
      {action && (
        <Touchable
          aria-label={action.label}
          className="min-h-touch justify-center px-4"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="detail" weight="bold" tone="page" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
