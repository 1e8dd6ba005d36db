import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { goToSystemSettings, usePushPermission } from '@/hooks/push';
import { setPushToggle, usePushState } from '@/push/pushState';

/** Tells a topic's follower that its pushes cannot arrive, and offers the way to change that. */
export function TopicPushHint() {
  const { t } = useTranslation('push');
  const permission = usePushPermission();
  const isOn = usePushState((state) => state.pushTopics);
  if (permission === 'noChannel' || (permission === 'allowed' && isOn)) return null;

  const action =
    permission === 'denied'
      ? { label: t('denied.label'), onPress: goToSystemSettings }
      : { label: t('topicsOff.action'), onPress: () => void setPushToggle('pushTopics', true) };
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="detail" tone="muted" className="max-w-full text-center">
        {t('topicsOff.detail')}
      </Text>
      <View className="max-w-full">
        <Button kind="plain" {...action} />
      </View>
    </View>
  );
}
