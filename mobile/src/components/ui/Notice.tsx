import { View } from 'react-native';
import type { ColourRole } from '@/theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface NoticeProps {
  icon: IconName;
  tone?: ColourRole;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for content that is empty or failed, and says what to do next. */
export function Notice({ icon, tone = 'muted', title, detail, action }: NoticeProps) {
  return (
    <View className="grow items-center justify-center gap-1 px-8 py-10">
      <IconDisc icon={icon} size="large" tone={tone} />
      <Text role="status" aria-live="polite" variant="lead" className="mt-3 max-w-full text-center">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" tone="muted" className="max-w-full text-center">
          {detail}
        </Text>
      )}
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}
