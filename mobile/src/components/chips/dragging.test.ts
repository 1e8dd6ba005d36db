import { expect, test } from 'vitest';
import { dropPlaceOf, shiftOf } from './dragging';

/** The third row has wrapped, as one does in large text. */
const HEIGHTS = [60, 60, 120, 60];

test.each([
  [1, 29, 1, [0, 29, 0, 0]],
  [1, 31, 2, [0, 31, -60, 0]],
  [2, -70, 1, [0, 120, -70, 0]],
  [0, 900, 3, [900, -60, -60, -60]],
  [3, -900, 0, [60, 60, 60, -900]],
])('row %i, dragged by %i, drops at %i', (from, distance, to, shifts) => {
  expect(dropPlaceOf({ from, distance }, HEIGHTS)).toBe(to);
  expect(HEIGHTS.map((_, place) => shiftOf(place, { from, distance }, HEIGHTS))).toEqual(shifts);
});
