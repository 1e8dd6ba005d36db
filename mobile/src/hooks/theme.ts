import { DefaultTheme, type Theme } from '@react-navigation/native';
import { toLatin } from '@vrelo/core';
import { useMemo, useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreferences } from '@/store/preferences';
import { COLUMN_WIDTH, PALETTES, type Palette } from '@/theme/tokens';
import { useTextScale } from '@/platform/textScale';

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

export function useNavigationTheme(): Theme {
  const colours = useColours();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colours === PALETTES.dark,
      colors: {
        primary: colours.accent,
        background: colours.page,
        card: colours.bar,
        text: colours.ink,
        border: colours.line,
        notification: colours.danger,
      },
    }),
    [colours],
  );
}

/** The width of a `Screen`'s column, known before the first layout. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH);
}

/** From this size up, a headline no longer fits beside anything on a small phone. */
const LARGE_TEXT_SCALE = 1.5;

export function useHasLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}

/** News text in the reader's alphabet, for what `Text` does not draw: labels, titles and shares. */
export function useNewsText(text = ''): string {
  return usePreferences(({ isLatinOnly }) => isLatinOnly) ? toLatin(text) : text;
}
