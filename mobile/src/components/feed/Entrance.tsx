import { useEffect, useState, type ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const ANIMATED_ROWS = 5;
const DURATION = 240;
const STAGGER = 40;
const RISE = {
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

interface EntranceProps {
  /** The row's place in the list, from 0. */
  place: number;
  children: ReactNode;
}

/** Fades a list's first rows in. It decides on mounting, so a recycled row never moves. */
export function Entrance({ place, children }: EntranceProps) {
  const isMotionReduced = useReducedMotion();
  const [isEntering, setIsEntering] = useState(place < ANIMATED_ROWS && !isMotionReduced);

  // A browser replays an animation that is left on a row whenever the row is shown again.
  useEffect(() => {
    if (!isEntering) return;
    const timer = setTimeout(() => setIsEntering(false), DURATION + ANIMATED_ROWS * STAGGER);
    return () => clearTimeout(timer);
  }, [isEntering]);

  return (
    <Animated.View
      style={
        isEntering && place < ANIMATED_ROWS
          ? {
              animationName: RISE,
              animationDuration: DURATION,
              animationDelay: place * STAGGER,
              animationTimingFunction: 'ease-out',
              animationFillMode: 'backwards',
            }
          : undefined
      }
    >
      {children}
    </Animated.View>
  );
}
