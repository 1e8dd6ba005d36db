import Ionicons from '@expo/vector-icons/Ionicons';
import { useColours } from '@/hooks/theme';
import type { ColourRole } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColourRole;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
