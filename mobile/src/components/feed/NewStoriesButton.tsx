import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface NewStoriesButtonProps {
  count: number;
  onShow: () => Promise<void>;
}

export function NewStoriesButton({ count, onShow }: NewStoriesButtonProps) {
  const label = useTranslation('feed').t('newStories', { count });
  const [isLoading, setIsLoading] = useState(false);

  function onPress() {
    setIsLoading(true);
    void onShow().finally(() => setIsLoading(false));
  }

  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      className="mx-4 mt-2 min-h-touch flex-row items-center gap-1.5 self-center rounded-full bg-accent px-4 py-1 shadow-lg"
      onPress={onPress}
    >
      {isLoading ? <Spinner tone="on-accent" /> : <Icon name="arrow-up" tone="on-accent" />}
      <Text variant="detail" weight="bold" tone="on-accent" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
