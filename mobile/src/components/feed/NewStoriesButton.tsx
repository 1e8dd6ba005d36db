import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GRID, TOUCH_TARGET } from '@/theme/tokens';

const CENTRED = { alignSelf: 'center' } as const;

interface NewStoriesButtonProps {
  count: number;
  /** How far the list is scrolled. */
  offset: SharedValue<number>;
  headerHeight: SharedValue<number>;
  onShow: () => Promise<void>;
}

/** Stays at the foot of the list's header, so that it covers no banner, until that scrolls away. */
export function NewStoriesButton({ count, offset, headerHeight, onShow }: NewStoriesButtonProps) {
  const label = useTranslation('feed').t('newStories', { count });
  const [isLoading, setIsLoading] = useState(false);
  const place = useAnimatedStyle(() => {
    // A header ends in a short title, beside which the button has room.
    const headerFoot = headerHeight.get() - TOUCH_TARGET - offset.get();
    return { transform: [{ translateY: Math.max(2 * GRID, headerFoot) }] };
  });

  function onPress() {
    setIsLoading(true);
    void onShow().finally(() => setIsLoading(false));
  }

  return (
    <Animated.View style={[CENTRED, place]}>
      <Touchable
        aria-label={label}
        aria-live="polite"
        className="min-h-touch flex-row items-center gap-1.5 rounded-full bg-accent px-4 py-1 shadow-lg"
        onPress={onPress}
      >
        {isLoading ? <Spinner tone="on-accent" /> : <Icon name="arrow-up" tone="on-accent" />}
        <Text variant="detail" weight="bold" tone="on-accent" className="shrink">
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}
