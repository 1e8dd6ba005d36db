import { useTextScale } from './useTextScale';

/** From this size up, a headline no longer fits beside anything on a small phone. */
const LARGE_TEXT_SCALE = 1.5;

export function useHasLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
