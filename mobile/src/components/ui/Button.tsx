import { clsx } from 'clsx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  filled: { frame: 'min-h-14 rounded-control bg-accent px-5 py-3', tone: 'on-accent' },
  plain: { frame: 'min-h-touch min-w-touch px-3', tone: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ label, kind = 'filled', icon, ...props }: ButtonProps) {
  const { frame, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      className={clsx('flex-row items-center justify-center gap-2', frame)}
      {...props}
    >
      <Text variant="headline" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {icon && <Icon name={icon} size={18} tone={tone} />}
    </Touchable>
  );
}
