import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColours } from '@/hooks/theme';
import type { ColourRole } from '@/theme/tokens';

interface SkeletonProps {
  className?: string;
  children: ReactNode;
}

/** Pulses its grey shapes while content loads. A screen reader says "Loading" once. */
export function Skeleton({ className, children }: SkeletonProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <View className={clsx(!isMotionReduced && 'animate-pulse', className)}>{children}</View>
    </View>
  );
}

interface SpinnerProps {
  tone?: ColourRole;
}

export function Spinner({ tone = 'accent' }: SpinnerProps) {
  const { t } = useTranslation('common');
  return <ActivityIndicator aria-label={t('loading')} color={useColours()[tone]} />;
}
