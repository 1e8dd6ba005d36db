import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface FullStoryButtonProps {
  url: string;
  sourceName: string;
}

export function FullStoryButton({ url, sourceName }: FullStoryButtonProps) {
  const { t } = useTranslation('article');
  const [hasFailed, setHasFailed] = useState(false);

  function open() {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return (
    <View className="gap-2">
      <Button
        label={t('readFullStory', { source: sourceName })}
        icon="open-outline"
        onPress={open}
      />
      {hasFailed && (
        <Text role="alert" variant="detail" tone="muted" className="text-center">
          {t('linkFailed')}
        </Text>
      )}
    </View>
  );
}
