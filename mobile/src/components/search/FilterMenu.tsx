import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface FilterChoiceProps {
  label: string;
  symbol: ReactNode;
  isChosen: boolean;
  onPress: () => void;
}

function FilterChoice({ label, symbol, isChosen, onPress }: FilterChoiceProps) {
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

interface FilterMenuProps<Value> {
  kind: 'category' | 'source' | 'period';
  options: readonly ({ value: Value } & Pick<FilterChoiceProps, 'label' | 'symbol'>)[];
  value: Value | null | undefined;
  onChoose: (value: Value | undefined) => void;
}

/** A chip that opens a sheet of choices, and once one is made, shows it with a cross to remove it. */
export function FilterMenu<Value extends string>({
  kind,
  options,
  value,
  onChoose,
}: FilterMenuProps<Value>) {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`${kind}.name`);
  const chosen = options.find((option) => option.value === value);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(choice: Value | undefined) {
    setIsOpen(false);
    onChoose(choice);
  }

  return (
    <View className="flex-row">
      {/* Drawn behind its two buttons, whose touch targets are taller than the chip. */}
      <View
        className={clsx(
          'absolute inset-x-0 inset-y-[3px] rounded-full border',
          chosen ? 'border-accent bg-accent' : 'border-line bg-card',
        )}
      />
      <Touchable
        aria-label={chosen ? `${name}: ${chosen.label}` : name}
        aria-expanded={isOpen}
        className="min-h-touch flex-row items-center gap-1.5 rounded-full py-2.5 pl-3.5 pr-3"
        onPress={open}
      >
        <Text
          variant="detail"
          weight="bold"
          tone={chosen ? 'on-accent' : 'ink'}
          className="min-w-9 text-center"
        >
          {chosen?.label ?? name}
        </Text>
        {!chosen && <Icon name="chevron-down" size={16} />}
      </Touchable>
      {chosen && (
        <Touchable
          aria-label={t('removeFilter', { name: chosen.label })}
          className="-ml-4 w-touch items-center justify-center rounded-full"
          onPress={() => onChoose(undefined)}
        >
          <Icon name="close" size={16} tone="on-accent" />
        </Touchable>
      )}
      <Sheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={name}>
          <FilterChoice
            label={t(`${kind}.any`)}
            symbol={<Icon name="infinite" tone="muted" />}
            isChosen={!chosen}
            onPress={() => choose(undefined)}
          />
          {options.map((option) => (
            <FilterChoice
              key={option.value}
              {...option}
              isChosen={option === chosen}
              onPress={() => choose(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
