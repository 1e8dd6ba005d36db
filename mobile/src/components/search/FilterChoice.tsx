import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export interface FilterChoiceProps {
  label: string;
  symbol: ReactNode;
  isChosen: boolean;
  onPress: () => void;
}

export function FilterChoice({ label, symbol, isChosen, onPress }: FilterChoiceProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      spokenAs={label}
      className="min-h-12 flex-row items-center gap-3 py-2 pl-4 pr-6"
      onPress={onPress}
    >
      <View className="w-6 items-center">{symbol}</View>
      <Text weight={isChosen ? 'bold' : 'regular'} className="flex-1">
        {label}
      </Text>
      {isChosen && <Icon name="checkmark" size={22} tone="accent" />}
    </Touchable>
  );
}
