// JSON, because the app config reads the splash's colours and cannot import TypeScript.
import colours from './colours.json';

export type ColourRole = keyof typeof colours.light;
export type Palette = Record<ColourRole, string>;

export const PALETTES: Record<'light' | 'dark', Palette> = colours;

/** Font size and line height, before the reader's text size multiplies them. */
export const TYPE_SCALE = {
  display: [34, 42],
  title: [28, 34],
  heading: [24, 30],
  section: [20, 26],
  lead: [19, 25],
  headline: [16, 22],
  compact: [15, 19],
  body: [16, 24],
  detail: [14, 21],
  caption: [12, 16],
} as const;

export const FONTS = {
  sans: 'DMSans_400Regular',
  'sans-semibold': 'DMSans_600SemiBold',
  'sans-bold': 'DMSans_700Bold',
  display: 'Syne_700Bold',
} as const;

export const TAB_LABEL = {
  fontFamily: FONTS['sans-semibold'],
  fontWeight: 'normal',
  fontSize: 11,
  // Takes back the tab's padding, without which "Categories" is cut on the narrowest phones.
  marginHorizontal: -5,
  maxWidth: 96,
  lineHeight: 16,
} as const;

/** Syne's own zero looks like the letter o. */
export const LINING_FIGURES = { fontVariant: ['lining-nums' as const] };

export const GRID = 4;
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 640;
export const TAB_BAR_HEIGHT = 56;
export const RADII = { thumbnail: 10, picture: 12, control: 16, card: 20 };
export const TINT_OPACITY = 0.13;
export const PICTURE_FADE_MS = 200;
