import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Palette } from '@/theme/tokens';

function watchAppearance(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const currentPalette = () =>
  Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;

/**
 * The current colours, for props that take no class name. The web's `useColorScheme` would miss a
 * change that comes while a screen is opening.
 */
export function useColours(): Palette {
  return useSyncExternalStore(watchAppearance, currentPalette);
}
