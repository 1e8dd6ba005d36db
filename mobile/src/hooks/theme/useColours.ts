import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/theme/tokens';

/** The current colours, for props that take no class name. */
export function useColours(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
