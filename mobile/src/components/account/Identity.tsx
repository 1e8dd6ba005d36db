import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface IdentityProps {
  title: string;
  detail: string;
}

export function Identity({ title, detail }: IdentityProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View className="max-w-full shrink grow flex-row items-center gap-3">
      {!hasLargeText && (
        <View className="size-touch items-center justify-center rounded-full bg-accent/tint">
          <Icon name="person" tone="accent" />
        </View>
      )}
      <View className="shrink">
        <Text variant="headline">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
