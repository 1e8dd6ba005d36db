import { clsx } from 'clsx';
import { useRef } from 'react';
import { View } from 'react-native';
import { tabStop, useTabListKeys } from '@/components/ui/tabSemantics';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/theme';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** One choice out of a few, side by side, or in more lines where the text needs them. */
export function Segments<Value>({ label, options, chosen, onChoose }: SegmentsProps<Value>) {
  const hasLargeText = useHasLargeText();
  const chosenRef = useRef<View>(null);
  const tabs = options.map((option) => option.value);
  const keys = useTabListKeys({ tabs, chosen, chosenRef, onPress: onChoose });
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-picture bg-subtle px-[3px]"
      {...keys}
    >
      {options.map((option) => {
        const isChosen = option.value === chosen;
        return (
          <Touchable
            key={option.label}
            ref={isChosen ? chosenRef : undefined}
            role="radio"
            aria-checked={isChosen}
            {...tabStop(isChosen)}
            className="min-h-touch min-w-touch grow rounded-picture py-[3px]"
            onPress={() => onChoose(option.value)}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] border py-1',
                hasLargeText ? 'px-2.5' : 'px-0.5',
                isChosen ? 'border-line bg-raised' : 'border-transparent',
              )}
            >
              <Text
                variant="detail"
                weight={isChosen ? 'bold' : 'semibold'}
                tone={isChosen ? 'ink' : 'muted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
