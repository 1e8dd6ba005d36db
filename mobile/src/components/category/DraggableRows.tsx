import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { tapLightly } from '@/platform/haptics';
import { GRID, TOUCH_TARGET } from '@/theme/tokens';
import { dropPlaceOf, placeAt, shiftOf, type Drag } from './dragging';

/** A finger that moves sooner scrolls the list, or closes iOS's sheet. */
const HOLD_MS = 200;

/** At the end of each row. A slow press there stays a press. */
const BUTTONS_WIDTH = 2 * TOUCH_TARGET + 2 * GRID;

const HELD_SCALE = 1.03;
const GLIDE = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface DraggableRowsProps {
  /** The rows, each with a key. */
  children: ReactElement[];
  onDrop: (from: number, to: number) => void;
}

/** Lets the reader hold a row and drag it to another place. */
export function DraggableRows({ children: rows, onDrop }: DraggableRowsProps) {
  const isMotionReduced = useReducedMotion();
  const [heightByKey, setHeightByKey] = useState(new Map<string | null, number>());
  const [drag, setDrag] = useState<Drag | null>(null);
  const heights = rows.map(({ key }) => heightByKey.get(key) ?? 0);

  // One gesture for all rows: a phone moves a row's view to raise it, which may end the row's own.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .hitSlop({ right: -BUTTONS_WIDTH })
    .onStart(({ y }) => {
      tapLightly();
      setDrag({ from: placeAt(y, heights), distance: 0 });
    })
    .onUpdate(({ translationY }) => setDrag((held) => held && { ...held, distance: translationY }))
    .onEnd(({ y, translationY: distance }, isDropped) => {
      const from = drag?.from ?? placeAt(y - distance, heights);
      if (isDropped) onDrop(from, dropPlaceOf({ from, distance }, heights));
      setDrag(null);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {rows.map((row, place) => (
          <Animated.View
            key={row.key}
            style={[
              {
                transform: [
                  { translateY: drag ? shiftOf(place, drag, heights) : 0 },
                  { scale: place === drag?.from ? HELD_SCALE : 1 },
                ],
              },
              place === drag?.from ? { zIndex: 1 } : drag && !isMotionReduced && GLIDE,
            ]}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeightByKey((known) => new Map(known).set(row.key, layout.height))
            }
          >
            {row}
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}
