import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/Titles';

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
