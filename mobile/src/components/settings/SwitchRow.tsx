import type { KeyboardEvent, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
  /** Controls or notes that belong under the row. */
  children?: ReactNode;
}

/** In a browser, Space presses only a button by itself. */
function onSpace(press: () => void) {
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
