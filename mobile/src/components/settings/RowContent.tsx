import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import type { ColourRole } from '@/theme/tokens';

export interface RowContentProps {
  /** An icon for the tinted disc, or a picture of its own, 32 wide. */
  icon: IconName | ReactElement;
  /** `danger-ink` colours the label too. */
  tone?: ColourRole;
  label: string;
  detail?: string;
  value?: string;
  trailing?: ReactNode;
}

export function RowContent(props: RowContentProps) {
  const { icon, tone = 'accent', label, detail, value, trailing } = props;
  // Large text needs the icon's room, and takes the value under the label.
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <Text variant="detail" tone="muted">
      {value}
    </Text>
  );
  const picture =
    typeof icon === 'string' ? <IconDisc icon={icon} size="small" tone={tone} /> : icon;

  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {!hasLargeText && picture}
      <View className="flex-1">
        <Text tone={tone === 'danger-ink' ? tone : 'ink'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
    </View>
  );
}
