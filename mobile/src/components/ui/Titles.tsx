import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/theme';
import type { ColourRole } from '@/theme/tokens';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  leading?: ReactNode;
  /** Shown at the far end of the row, or under the title when there is no room. */
  children?: ReactNode;
}

export function ScreenTitle({ title, leading, children }: ScreenTitleProps) {
  // Like a system bar's title, it grows less than the text below, and so keeps to one row.
  const variant = useHasLargeText() ? 'compactTitle' : 'title';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-1 px-4 py-2">
      <View className="min-h-touch max-w-full flex-row items-center gap-2.5">
        {leading}
        <Text role="heading" variant={variant} maxFontSizeMultiplier={2} className="shrink">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <Text role="heading" aria-level={2} variant="section" className="px-4 pb-3">
      {title}
    </Text>
  );
}

interface GroupLabelProps {
  label: string;
  tone?: ColourRole;
  className?: string;
}

/** The small heading over a group of cards or rows. */
export function GroupLabel({ label, tone = 'muted', className }: GroupLabelProps) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      tone={tone}
      className={clsx('px-1', className)}
    >
      {label}
    </Text>
  );
}

/** A few words that stand out beside a caption. */
export function Tag({ label }: { label: string }) {
  return (
    <View className="max-w-full rounded-full bg-accent-tint px-2 py-0.5">
      <Text variant="caption" weight="bold" tone="accent">
        {label}
      </Text>
    </View>
  );
}
