import { Text } from '@/components/ui/Text';

interface GroupLabelProps {
  label: string;
}

export function GroupLabel({ label }: GroupLabelProps) {
  return (
    <Text role="heading" aria-level={2} variant="overline" tone="muted" className="shrink px-1">
      {label}
    </Text>
  );
}
