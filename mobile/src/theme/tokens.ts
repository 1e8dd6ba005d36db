const light = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  bar: '#FFFFFF',
  subtle: '#F4F4F5',
  line: '#E4E4E7',
  ink: '#18181B',
  muted: '#52525B',
  accent: '#0059CC',
  'accent-tint': '#E6F0FF',
  'on-accent': '#FFFFFF',
  danger: '#DC2626',
  'on-danger': '#FFFFFF',
  highlight: '#FEF08A',
  caution: '#78350F',
  'caution-tint': '#FEF3C7',
  /** Portals draw their logos for a white page. */
  paper: '#FFFFFF',

  politics: '#1D4ED8',
  bih: '#6D28D9',
  world: '#0F766E',
  sport: '#B45309',
  entertainment: '#BE185D',
  crime: '#B91C1C',
  economy: '#047857',
  other: '#52525B',
};

export type ColourRole = keyof typeof light;
export type Palette = Record<ColourRole, string>;

const dark: Palette = {
  page: '#000000',
  card: '#18181B',
  bar: '#000000',
  subtle: '#27272A',
  line: '#27272A',
  ink: '#FFFFFF',
  muted: '#A1A1AA',
  accent: '#66A7FF',
  'accent-tint': '#002C66',
  'on-accent': '#09090B',
  danger: '#DC2626',
  'on-danger': '#FFFFFF',
  highlight: '#713F12',
  caution: '#FDE68A',
  'caution-tint': '#422006',
  paper: '#FFFFFF',

  politics: '#93C5FD',
  bih: '#C4B5FD',
  world: '#5EEAD4',
  sport: '#FCD34D',
  entertainment: '#F9A8D4',
  crime: '#FCA5A5',
  economy: '#6EE7B7',
  other: '#D4D4D8',
};

export const PALETTES = { light, dark };

export const BRAND_COLOUR = '#006FFF';

/** Grounds for the white initial of a source that has no logo. */
export const MONOGRAM_COLOURS = [
  '#0E7490',
  '#4338CA',
  '#15803D',
  '#C2410C',
  '#A21CAF',
  '#BE123C',
  '#0369A1',
  '#4D7C0F',
];

/** Font size and line height, before the reader's text size multiplies them. */
export const TYPE_SCALE = {
  display: [34, 42],
  title: [28, 34],
  heading: [24, 30],
  section: [20, 26],
  lead: [19, 25],
  headline: [16, 22],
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
  lineHeight: 16,
} as const;

export const GRID = 4;
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 640;
export const TAB_BAR_HEIGHT = 56;
export const RADII = { picture: 12, control: 16, card: 20 };
export const TINT_OPACITY = 0.13;
export const PICTURE_FADE_MS = 200;
