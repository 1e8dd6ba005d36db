import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="overline" tone="muted" className="px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card border border-line/70 bg-card">
        {/* Every row draws a line above itself, and this pulls the first one out of sight. */}
        <View className="-mt-px">{children}</View>
      </View>
    </View>
  );
}
