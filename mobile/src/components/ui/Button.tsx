import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Loading';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BLOCK = 'min-h-14 rounded-control px-5 py-3';

const KINDS = {
  filled: { frame: `${BLOCK} bg-accent`, tone: 'on-accent' },
  tinted: { frame: `${BLOCK} bg-accent-tint`, tone: 'accent' },
  destructive: { frame: `${BLOCK} bg-danger`, tone: 'on-danger' },
  plain: { frame: 'min-h-touch min-w-touch px-3 py-1', tone: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  leadingIcon?: IconName;
  disabled?: boolean;
  /** Its action is running: it shows a spinner, and takes no press. */
  isBusy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'filled', icon, leadingIcon, disabled = false, isBusy } = props;
  const { frame, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      className={clsx('flex-row items-center justify-center gap-2', frame)}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
    >
      {isBusy && (
        <View aria-hidden>
          <Spinner tone={tone} />
        </View>
      )}
      {!isBusy && leadingIcon && <Icon name={leadingIcon} size={18} tone={tone} />}
      <Text variant="headline" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {icon && <Icon name={icon} size={18} tone={tone} />}
    </Touchable>
  );
}

interface TextButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  role?: 'button' | 'link';
}

/** A small action that lines up with the text around it. */
export function TextButton({ label, ...props }: TextButtonProps) {
  return (
    <Touchable className="min-h-touch min-w-touch max-w-full justify-center" {...props}>
      <Text variant="detail" weight="bold" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const ICON_KINDS = {
  round: { ground: 'bg-subtle', tone: 'ink' },
  tinted: { ground: 'bg-accent-tint', tone: 'accent' },
  plain: { ground: null, tone: 'muted' },
} as const;

interface IconButtonProps {
  /** A name, or an icon that brings its own colour and motion. */
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  kind?: keyof typeof ICON_KINDS;
  disabled?: boolean;
}

export function IconButton({ icon, label, kind = 'round', ...props }: IconButtonProps) {
  const { ground, tone } = ICON_KINDS[kind];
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
