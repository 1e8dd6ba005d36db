import type { Category } from '@vrelo/core';
import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the chosen chip in the middle of its row. Give `chipRef` to that chip alone. */
export function useCentredChip(chosen: Category, order: readonly Category[], rowWidth: number) {
  const rowRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const chipRef = useRef<View>(null);
  const hasCentred = useRef(false);
  const isMotionReduced = useReducedMotion();

  // Measured afresh each time: a dot that comes or goes moves every chip after it.
  const centre = useCallback(() => {
    if (!contentRef.current) return;
    chipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      if (width === 0) return;
      const x = Math.max(0, left + (width - rowWidth) / 2);
      rowRef.current?.scrollTo({ x, animated: hasCentred.current && !isMotionReduced });
      hasCentred.current = true;
    });
  }, [isMotionReduced, rowWidth]);

  useEffect(centre, [centre, chosen, order]);

  return { rowRef, contentRef, chipRef, centre };
}
