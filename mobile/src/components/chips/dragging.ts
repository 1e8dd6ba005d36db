export interface Drag {
  /** The place of the row that is held. */
  from: number;
  /** How far down the finger has taken it. */
  distance: number;
}

const topOf = (place: number, heights: readonly number[]) =>
  heights.slice(0, place).reduce((sum, height) => sum + height, 0);

/** The row at this depth, or the nearest one. */
export function placeAt(y: number, heights: readonly number[]): number {
  return heights.filter((_, place) => place > 0 && topOf(place, heights) <= y).length;
}

/** The place under the middle of the held row. */
export function dropPlaceOf({ from, distance }: Drag, heights: readonly number[]): number {
  const middle = (topOf(from, heights) + topOf(from + 1, heights)) / 2;
  return placeAt(middle + distance, heights);
}

/** The held row follows the finger, and those that it has passed make room. */
export function shiftOf(place: number, drag: Drag, heights: readonly number[]): number {
  const { from, distance } = drag;
  if (place === from) return distance;
  const to = dropPlaceOf(drag, heights);
  const isPassed = place >= Math.min(from, to) && place <= Math.max(from, to);
  return isPassed ? Math.sign(from - to) * (heights[from] ?? 0) : 0;
}
