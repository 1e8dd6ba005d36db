import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps {
  message: string;
}

/** What went wrong, beside the control that it concerns. */
export function InlineError({ message }: InlineErrorProps) {
  // A browser reads an alert out by itself; a phone must be asked.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="alert-circle" size={18} tone="danger-ink" />
      <Text role="alert" variant="detail" tone="danger-ink" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
