import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { Pressable } from 'react-native';

type TouchableProps = ComponentProps<typeof Pressable>;

/** Anything that can be tapped, with the app's one pressed state. */
export function Touchable({ className, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      className={clsx(
        'active:opacity-80 motion-safe:active:pressed-in',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
