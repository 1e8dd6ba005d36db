import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface RemarkProps {
  icon: IconName;
  text: string;
}

export function Remark({ icon, text }: RemarkProps) {
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-subtle px-4 py-3">
      <Icon name={icon} tone="muted" />
      <Text role="status" aria-live="polite" variant="detail" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
