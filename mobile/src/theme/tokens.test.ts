import { CATEGORIES, MONOGRAM_COLOURS } from '@vrelo/core';
import { describe, expect, it } from 'vitest';
import { PALETTES } from './tokens';

const WCAG_AA = 4.5;

function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const TEXT_ON_GROUND = [
  ...['ink', 'muted', 'accent', 'danger-ink', ...CATEGORIES].flatMap((text) =>
    ['page', 'card', 'bar', 'subtle'].map((ground) => [text, ground]),
  ),
  ...['accent', ...CATEGORIES].map((ground) => ['on-accent', ground]),
  ['accent', 'accent-tint'],
  ['on-danger', 'danger'],
  ['caution', 'caution-tint'],
  ['ink', 'highlight'],
  ['ink', 'raised'],
];

describe('contrast', () => {
  it.each(['light', 'dark'])('meets WCAG AA for all text in the %s theme', (theme) => {
    const palette = PALETTES[theme];
    const faint = TEXT_ON_GROUND.filter(
      ([text, ground]) => contrast(palette[text], palette[ground]) < WCAG_AA,
    );
    expect(faint).toEqual([]);
  });

  it("meets WCAG AA for a source's initial", () => {
    const { paper } = PALETTES.light;
    expect(MONOGRAM_COLOURS.filter((ground) => contrast(paper, ground) < WCAG_AA)).toEqual([]);
  });
});
