import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { Platform, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useNewsText } from '@/hooks/theme';

/** A scroll takes the touch within this time, and so dims no card. A quicker tap still shows. */
export const PRESS_DELAY_MS = 100;

interface TouchableProps extends ComponentProps<typeof Pressable> {
  /**
   * What a phone's screen reader says for content of several parts. A browser reads the visible
   * text itself, and WCAG 2.5.3 asks that no label reword it.
   */
  spokenAs?: string;
}

/** Anything that can be tapped, with the app's one pressed state. */
export function Touchable({ className, spokenAs, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const label = useNewsText(Platform.OS === 'web' ? undefined : spokenAs);
  return (
    <Pressable
      role="button"
      unstable_pressDelay={PRESS_DELAY_MS}
      aria-label={label || undefined}
      className={clsx(
        'active:opacity-80',
        !isMotionReduced && 'active:pressed-in',
        props.disabled && !props['aria-busy'] && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
