import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';

interface SettingsRowProps extends RowContentProps {
  onPress?: () => void;
  /** Shows the chevron of a row that opens something. */
  leadsOn?: boolean;
  disabled?: boolean;
  /** Controls or notes that belong under the row. */
  children?: ReactNode;
}

export function SettingsRow({ onPress, leadsOn, disabled, children, ...props }: SettingsRowProps) {
  const chevron = leadsOn && <Icon name="chevron-forward" size={18} tone="muted" />;
  const content = <RowContent trailing={chevron} {...props} />;
  return (
    <RowFrame below={children}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </RowFrame>
  );
}
