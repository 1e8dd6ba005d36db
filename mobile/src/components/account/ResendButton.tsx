import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSecondsUntil } from '@/hooks/time';

interface ResendButtonProps {
  /** Until then a countdown stands in for the button. */
  availableAt: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendButton({ availableAt, isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation('account');
  const seconds = useSecondsUntil(availableAt);
  if (seconds === 0) {
    const label = t(isBusy ? 'address.busy' : 'code.resend');
    return <Button kind="plain" label={label} isBusy={isBusy} onPress={onPress} />;
  }
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View className="min-h-touch justify-center py-2">
      <Text role="timer" variant="detail" tone="muted" className="text-center">
        {t('code.countdown', { time })}
      </Text>
    </View>
  );
}
