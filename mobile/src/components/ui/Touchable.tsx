import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type TouchableProps = ComponentProps<typeof Pressable>;

/** Anything that can be tapped, with the app's one pressed state. */
export function Touchable({ className, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      className={clsx(
        'active:opacity-80',
        !isMotionReduced && 'active:pressed-in',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
