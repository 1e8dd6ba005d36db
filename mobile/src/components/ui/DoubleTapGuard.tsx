import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

const DOUBLE_TAP_MS = 400;

interface DoubleTapGuardProps {
  rowCount: number;
  className?: string;
  children: ReactNode;
}

/** Takes no touch for a moment after a row goes, since the next one is then under the finger. */
export function DoubleTapGuard({ rowCount, className, children }: DoubleTapGuardProps) {
  const [seen, setSeen] = useState({ rowCount, removals: 0 });
  if (rowCount !== seen.rowCount)
    setSeen({ rowCount, removals: seen.removals + Number(rowCount < seen.rowCount) });
  const [settledRemovals] = useDebounce(seen.removals, DOUBLE_TAP_MS);
  const isSettling = settledRemovals !== seen.removals;
  return (
    <View
      // In a browser a child can take touches again, and a row that swipes does.
      className={clsx(className, isSettling && 'web:[&_*]:!pointer-events-none')}
      style={{ pointerEvents: isSettling ? 'none' : 'auto' }}
      // A busy phone may have queued the second tap before its view stopped taking touches.
      onStartShouldSetResponderCapture={() => isSettling}
    >
      {children}
    </View>
  );
}
