const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');
const tokens = require('./src/theme/tokens');

const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value, key)]));

const px = (points) => `${points}px`;
const rem = (points) => `${points / 16}rem`;
const channels = (hex) => [...Buffer.from(hex.slice(1), 'hex')].join(' ');

const variablesOf = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--${role}`, channels(hex)]));

const { light, dark } = tokens.PALETTES;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,src}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  // Components build these from a role or a category, where Tailwind cannot see them.
  safelist: Object.keys(light).flatMap((role) => [
    `text-${role}`,
    `border-${role}`,
    `bg-${role}`,
    `bg-${role}/tint`,
  ]),
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(light, (_, role) => `rgb(var(--${role}) / <alpha-value>)`),
    },
    // Only type is in rem: a larger text size then grows the text alone, as it does on a phone.
    fontSize: mapValues(tokens.TYPE_SCALE, (sizes) => sizes.map(rem)),
    spacing: {
      ...mapValues(defaultTheme.spacing, (_, step) => px(step * tokens.GRID)),
      px: px(1),
      touch: px(tokens.TOUCH_TARGET),
    },
    extend: {
      fontFamily: tokens.FONTS,
      borderRadius: mapValues(tokens.RADII, px),
      maxWidth: { column: px(tokens.COLUMN_WIDTH) },
      opacity: { tint: String(tokens.TINT_OPACITY) },
      aspectRatio: { cover: '21 / 10' },
      animation: { pulse: 'pulse 1s ease-in-out infinite' },
    },
  },
  plugins: [
    plugin(({ addBase, addUtilities }) => {
      addBase({
        ':root': variablesOf(light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(dark) },
        // A browser shows this before the app draws, and colours its scrollbars by it.
        body: { backgroundColor: 'rgb(var(--page))', colorScheme: 'light dark' },
      });
      // By axis: NativeWind turns `scale()` into a malformed prop of the native view.
      addUtilities({ '.pressed-in': { transform: 'scaleX(0.98) scaleY(0.98)' } });
    }),
  ],
};
