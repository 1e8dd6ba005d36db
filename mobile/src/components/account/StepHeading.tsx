import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** On a shorter screen the picture would push the button under the keyboard. */
const ROOMY_HEIGHT = 800;

interface StepHeadingProps {
  icon: IconName;
  title: string;
  lead: string;
}

export function StepHeading({ icon, title, lead }: StepHeadingProps) {
  const hasLargeText = useHasLargeText();
  const hasRoom = useWindowDimensions().height >= ROOMY_HEIGHT && !hasLargeText;
  return (
    <View className="gap-3">
      {hasRoom && (
        <View className="mb-1 mt-4 size-20 items-center justify-center rounded-full bg-accent/tint">
          <Icon name={icon} size={36} tone="accent" />
        </View>
      )}
      <Text role="heading" variant={hasLargeText ? 'section' : 'title'} maxFontSizeMultiplier={2}>
        {title}
      </Text>
      <Text tone="muted">{lead}</Text>
    </View>
  );
}
