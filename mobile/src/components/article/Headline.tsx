import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { LINING_FIGURES } from '@/theme/tokens';

/** Syne is wide: a longer headline, or one in capitals, would fill a phone's screen. */
function suitsDisplayFace(text: string): boolean {
  return text.length <= 100 && !/\p{Lu}{6}/u.test(text);
}

interface HeadlineProps {
  text: string;
}

/** A screen's heading in a portal's words. */
export function Headline({ text }: HeadlineProps) {
  const hasLargeText = useHasLargeText();
  const variant = suitsDisplayFace(text) && !hasLargeText ? 'heading' : 'lead';
  return (
    <Text selectable role="heading" variant={variant} style={LINING_FIGURES}>
      {text}
    </Text>
  );
}
