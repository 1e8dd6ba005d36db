import type { TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';

/** Syne is wide: a longer headline, or one in capitals, would fill a phone's screen. */
function suitsDisplayFace(text: string): boolean {
  return text.length <= 100 && !/\p{Lu}{6}/u.test(text);
}

/** Syne's own zero looks like the letter o. */
const FIGURES: TextStyle = { fontVariant: ['lining-nums'] };

interface HeadlineProps {
  text: string;
}

/** A screen's heading in a portal's words. */
export function Headline({ text }: HeadlineProps) {
  const hasLargeText = useHasLargeText();
  const variant = suitsDisplayFace(text) && !hasLargeText ? 'heading' : 'lead';
  return (
    <Text selectable role="heading" variant={variant} style={FIGURES}>
      {text}
    </Text>
  );
}
