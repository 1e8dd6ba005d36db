import { clsx } from 'clsx';
import { Text } from './Text';

interface GroupLabelProps {
  label: string;
  className?: string;
}

/** The small heading over a group of cards or rows. */
export function GroupLabel({ label, className }: GroupLabelProps) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      className={clsx('px-1', className)}
    >
      {label}
    </Text>
  );
}
