import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PulseProps {
  className?: string;
  children: ReactNode;
}

/** Holds a skeleton's grey shapes. */
export function Pulse({ className, children }: PulseProps) {
  const isMotionReduced = useReducedMotion();
  return <View className={clsx(!isMotionReduced && 'animate-pulse', className)}>{children}</View>;
}
