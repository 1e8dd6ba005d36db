import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface NewStoriesButtonProps {
  count: number;
  onPress: () => void;
}

export function NewStoriesButton({ count, onPress }: NewStoriesButtonProps) {
  const label = useTranslation('feed').t('newStories', { count });
  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      className="mx-4 mt-2 min-h-touch flex-row items-center gap-1.5 self-center rounded-full bg-accent px-4 py-1 shadow-lg"
      onPress={onPress}
    >
      <Icon name="arrow-up" size={18} tone="on-accent" />
      <Text variant="detail" weight="bold" tone="on-accent" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
