import { clsx } from 'clsx';
import { View } from 'react-native';
import type { SwitchMarkProps } from './SwitchMark';

/** Drawn, since the web's Switch is an input, which may not sit inside another control. */
export function SwitchMark({ isOn }: SwitchMarkProps) {
  return (
    <View className={clsx('h-7 w-12 rounded-full p-0.5', isOn ? 'bg-accent' : 'bg-track')}>
      <View
        className={clsx(
          'size-6 rounded-full bg-paper motion-safe:transition-transform',
          isOn && 'translate-x-5',
        )}
      />
    </View>
  );
}
