import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { PALETTES } from '@/theme/tokens';
import { useColours } from './useColours';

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
