import { Children, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { GroupLabel } from '@/components/ui/Titles';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/theme';
import type { ColourRole } from '@/theme/tokens';
import { SwitchMark } from './SwitchMark';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <View className="gap-2">
      {title !== undefined && <GroupLabel label={title} />}
      <Card>
        {/* Every row draws a line above itself, and this pulls the first one out of sight. */}
        <View className="-mt-px">{children}</View>
      </Card>
    </View>
  );
}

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

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
  /** Controls or notes that belong under the row. */
  children?: ReactNode;
}

/** In a browser, Space presses only a button by itself. */
export function onSpace(press: () => void) {
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  }
  return Platform.OS === 'web' && { onKeyDown };
}

/** The whole row is the switch: one target for a thumb, and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, disabled, children, ...props }: SwitchRowProps) {
  const flip = () => onChange(!isOn);
  return (
    <RowFrame below={children}>
      <Touchable
        role="switch"
        aria-checked={isOn}
        disabled={disabled}
        onPress={flip}
        {...(!disabled && onSpace(flip))}
      >
        <RowContent trailing={<SwitchMark isOn={isOn} />} {...props} />
      </Touchable>
    </RowFrame>
  );
}

interface RowFrameProps {
  below: ReactNode;
  children: ReactNode;
}

function RowFrame({ below, children }: RowFrameProps) {
  return (
    <View className="border-t border-subtle">
      {children}
      {Children.toArray(below).length > 0 && <View className="gap-2 px-4 pb-3">{below}</View>}
    </View>
  );
}

interface RowContentProps {
  /** An icon for the tinted disc, or a picture of its own, 32 wide. */
  icon: IconName | ReactElement;
  /** `danger-ink` colours the label too. */
  tone?: ColourRole;
  label: string;
  detail?: string;
  value?: string;
  trailing?: ReactNode;
}

function RowContent(props: RowContentProps) {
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
