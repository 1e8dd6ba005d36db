import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

/** Keeps the Tab key out of a screen that is covered, or belongs to another tab. */
export function FocusScope({ children }: PropsWithChildren) {
  return (
    <div inert={!useIsFocused()} className="flex min-h-0 flex-1 flex-col">
      {children}
    </div>
  );
}
