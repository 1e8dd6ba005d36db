import { View } from 'react-native';
import { IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColumnWidth } from '@/hooks/theme';
import { useTextScale } from '@/platform/textScale';

/** In a narrower column the picture would break an ordinary address in two. */
const ROOMY_WIDTH = 375;

interface IdentityProps {
  title: string;
  detail: string;
}

export function Identity({ title, detail }: IdentityProps) {
  const hasRoom = useColumnWidth() / useTextScale() >= ROOMY_WIDTH;
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {hasRoom && <IconDisc icon="person" size="medium" />}
      <View className="shrink">
        <Text variant="headline">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
