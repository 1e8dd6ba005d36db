import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  round: { ground: 'bg-subtle', tone: 'ink' },
  tinted: { ground: 'bg-accent-tint', tone: 'accent' },
  plain: { ground: null, tone: 'muted' },
} as const;

interface IconButtonProps {
  /** A name, or an icon that brings its own colour and motion. */
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
}

export function IconButton({ icon, label, kind = 'round', ...props }: IconButtonProps) {
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      className="size-touch items-center justify-center rounded-full"
      {...props}
    >
      <View className={clsx('size-10 items-center justify-center rounded-full', ground)}>
        {typeof icon === 'string' ? <Icon name={icon} tone={tone} /> : icon}
      </View>
    </Touchable>
  );
}
