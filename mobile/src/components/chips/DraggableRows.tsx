import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { tapLightly } from '@/platform/haptics';
import { TOUCH_TARGET } from '@/theme/tokens';
import { dropPlaceOf, placeAt, shiftOf, type Drag } from './dragging';

/** Less than it takes to scroll the list or to close iOS's sheet, so that the drag wins. */
const START_DISTANCE = 4;

const HELD = { zIndex: 1, boxShadow: '0 2px 12px rgba(0, 0, 0, 0.25)' };
const GLIDE = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface DraggableRowsProps {
  /** The rows, each with a key. */
  children: ReactElement[];
  onDrop: (from: number, to: number) => void;
}

/** Lets the reader drag a row to another place, by the handle at its end. */
export function DraggableRows({ children: rows, onDrop }: DraggableRowsProps) {
  const isMotionReduced = useReducedMotion();
  const [heightByKey, setHeightByKey] = useState(new Map<string | null, number>());
  const [drag, setDrag] = useState<Drag | null>(null);
  const heights = rows.map(({ key }) => heightByKey.get(key) ?? 0);
  const startY = useSharedValue(0);
  const dragTo = (y: number) => ({
    from: placeAt(startY.get(), heights),
    distance: y - startY.get(),
  });

  // One gesture for all rows: a phone moves a row's view to raise it, which may end the row's own.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(START_DISTANCE)
    .hitSlop({ right: 0, width: TOUCH_TARGET })
    .onBegin(({ y }) => startY.set(y))
    .onStart(tapLightly)
    .onUpdate(({ y }) => setDrag(dragTo(y)))
    .onEnd(({ y }, isDropped) => {
      if (isDropped) onDrop(dragTo(y).from, dropPlaceOf(dragTo(y), heights));
      setDrag(null);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {rows.map((row, place) => (
          <Animated.View
            key={row.key}
            style={[
              { transform: [{ translateY: drag ? shiftOf(place, drag, heights) : 0 }] },
              place === drag?.from ? HELD : drag && !isMotionReduced && GLIDE,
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
