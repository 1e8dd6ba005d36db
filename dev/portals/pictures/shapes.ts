import type { Dice } from '../dice';

const WIDTH = 1200;
const HEIGHT = 675;

/** SVG elements, back to front. */
export type Drawing = string | readonly Drawing[];

/** Thumbnails are cropped square, so a scene keeps its subject between x = 270 and x = 930. */
export type Scene = (dice: Dice) => Drawing;

const markup = (drawing: Drawing): string =>
  typeof drawing === 'string' ? drawing : drawing.map(markup).join('');

export const svgOf = (drawing: Drawing) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${markup(drawing)}</svg>`;

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

/** The full width, from `y` down. */
export const ground = (y: number, fill: string) => box(0, y, WIDTH, HEIGHT - y, fill);

export const disc = (x: number, y: number, radius: number, fill: string, radiusY = radius) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radiusY}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** The path of an ellipse, for `line`. */
export const oval = (x: number, y: number, radius: number, radiusY = radius) =>
  `M${x - radius} ${y}a${radius} ${radiusY} 0 1 0 ${2 * radius} 0a${radius} ${radiusY} 0 1 0 ${-2 * radius} 0`;

export const backdrop = ([top, bottom]: readonly [string, string]) =>
  `<linearGradient id="backdrop" x2="0" y2=".8"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>${ground(0, 'url(#backdrop)')}`;

/** Puts a drawing's own origin at a point. */
export const at = (x: number, y: number, drawing: Drawing, { scale = 1, turn = 0 } = {}) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${markup(drawing)}</g>`;

export const mirrored = (drawing: Drawing) =>
  `<g transform="matrix(-1 0 0 1 ${WIDTH} 0)">${markup(drawing)}</g>`;

export const times = (count: number, draw: (index: number) => Drawing): Drawing =>
  Array.from({ length: count }, (_, index) => draw(index));
