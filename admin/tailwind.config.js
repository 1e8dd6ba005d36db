import plugin from 'tailwindcss/plugin';
import app from '../mobile/src/theme/colours.json';

/** The app's palettes, and the roles that only the console needs. */
const light = {
  ...app.light,
  page: '#F9FAFB',
  // The app's amber is too light for small text on its own tint.
  sport: '#A34A08',
  edge: '#8E8E98',
  good: '#046C4E',
  bad: '#B91C1C',
};
const dark = { ...app.dark, edge: '#71717A', good: '#6EE7B7', bad: '#FCA5A5' };

const mapRoles = (palette, change) => Object.fromEntries(Object.entries(palette).map(change));
const channels = (hex) => [...Buffer.from(hex.slice(1), 'hex')].join(' ');
const variablesOf = (palette) => mapRoles(palette, ([role, hex]) => [`--${role}`, channels(hex)]);

/** @type {import('tailwindcss').Config} */
export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // Components build these from a role or a category, where Tailwind cannot see them.
  safelist: Object.keys(light).flatMap((role) => [`text-${role}`, `bg-${role}/10`]),
  theme: {
    colors: {
      ...mapRoles(light, ([role]) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
      transparent: 'transparent',
      brand: app.brand,
      veil: '#00000080',
      sidebar: { DEFAULT: '#111827', raised: '#1F2937', text: '#D1D5DB', chosen: app.light.accent },
    },
    fontFamily: {
      sans: ['DM Sans Variable', 'system-ui', 'sans-serif'],
      display: ['Syne', 'system-ui', 'sans-serif'],
    },
    extend: { borderColor: { DEFAULT: 'rgb(var(--line))' } },
  },
  plugins: [
    plugin(({ addBase, addVariant }) => {
      // A table goes by its own width, since the sidebar takes its share of a window.
      addVariant('stacked', '@container (width < 52rem)');
      addVariant('columned', '@container (width >= 52rem)');
      addVariant('cramped', '@container (width < 30rem)');
      addVariant('tall', '@media (height >= 32rem)');
      addBase({
        ':root': variablesOf(light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(dark) },
      });
    }),
  ],
};
