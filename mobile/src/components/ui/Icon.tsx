import { clsx } from 'clsx';
import { View } from 'react-native';
import { useColours } from '@/hooks/theme';
import { Ionicons } from '@/theme/fontFiles';
import type { ColourRole } from '@/theme/tokens';

/** `npm run icons -- NAME` adds one. */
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

const SIZES = {
  small: { disc: 'size-8', glyph: 16 },
  medium: { disc: 'size-touch', glyph: 20 },
  large: { disc: 'size-[88px]', glyph: 40 },
};

interface IconDiscProps {
  icon: IconName;
  size: keyof typeof SIZES;
  tone?: ColourRole;
}

/** An icon on a disc of its own tint. */
export function IconDisc({ icon, size, tone = 'accent' }: IconDiscProps) {
  const { disc, glyph } = SIZES[size];
  return (
    <View className={clsx('items-center justify-center rounded-full', `bg-${tone}/tint`, disc)}>
      <Icon name={icon} size={glyph} tone={tone} />
    </View>
  );
}
