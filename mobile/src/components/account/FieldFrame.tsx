import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface FieldFrameProps {
  isInvalid: boolean;
  hasFocus: boolean;
  className: string;
  children: ReactNode;
}

export function FieldFrame({ isInvalid, hasFocus, className, children }: FieldFrameProps) {
  const calmEdge = hasFocus ? 'border-accent' : 'border-muted/60';
  return (
    <View
      className={clsx(
        'flex-row items-center justify-center bg-card',
        // The padding gives way to the thicker edge, so that nothing moves.
        hasFocus ? 'border-2' : 'border p-px',
        isInvalid ? 'border-danger-ink' : calmEdge,
        className,
      )}
    >
      {children}
    </View>
  );
}
