import { QUERY_MAX_LENGTH, QUERY_MIN_LENGTH } from '@vrelo/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/Notice';
import { hasCyrillic } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSourceChoices } from '@/hooks/sources';
import { useColours, useHasLargeText } from '@/hooks/theme';
import { tapLightly } from '@/platform/haptics';
import { MAX_OWN_CHIPS, pinChip, useOwnChips, type NamedChip } from '@/store/chips';
import { ChipPill } from './ChipTab';
import { chipTypedAs, suggestionsFor } from './suggestions';

/** A field for a new own chip, over a row of suggestions. */
export function AddChip() {
  const { t } = useTranslation(['categories', 'search']);
  const colours = useColours();
  const hasLargeText = useHasLargeText();
  const pins = useOwnChips((state) => state.pins);
  const sources = useSourceChoices()?.flatMap((it) => (it.isHidden ? [] : it.source)) ?? [];
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [hasFocus, setHasFocus] = useState(false);

  function type(typed: string) {
    setText(typed);
    setError(undefined);
  }

  function add(chip: NamedChip) {
    const outcome = pinChip(chip);
    const message = t(`own.${outcome}`, { name: chip.name, total: MAX_OWN_CHIPS });
    setError(outcome === 'added' ? undefined : message);
    if (outcome !== 'added') return;
    setText('');
    tapLightly();
    AccessibilityInfo.announceForAccessibility(message);
  }

  function submit() {
    const typed = chipTypedAs(text, sources);
    const length = typed === 'tooLong' ? QUERY_MAX_LENGTH : QUERY_MIN_LENGTH;
    if (typeof typed !== 'string') add(typed);
    else if (text !== '') setError(t(`search:${typed}`, { length }));
  }

  return (
    <View className="gap-1.5">
      <View
        className={clsx(
          'mx-4 flex-row items-center rounded-full border bg-card pl-4',
          hasFocus ? 'border-accent' : 'border-line',
        )}
      >
        <Icon name="add" tone="muted" />
        <TextInput
          aria-label={t('own.field')}
          placeholder={t(hasLargeText ? 'own.shortField' : 'own.field')}
          placeholderTextColor={colours.muted}
          cursorColor={colours.accent}
          enterKeyHint="done"
          autoComplete="off"
          autoCorrect={false}
          className={clsx(
            'min-h-12 min-w-0 flex-1 py-2 pl-2 pr-3 text-[1rem] text-ink web:outline-none',
            !hasCyrillic(text) && 'font-sans',
          )}
          value={text}
          onChangeText={type}
          onSubmitEditing={submit}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
        />
      </View>
      {error !== undefined && (
        <View className="px-5">
          <InlineError message={error} />
        </View>
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="min-h-touch flex-row gap-2 px-4">
          {suggestionsFor(text, sources, pins).map((suggestion) => (
            <Touchable
              key={suggestion.chip}
              aria-label={t('own.add', { name: suggestion.name })}
              className="min-h-touch justify-center rounded-full"
              onPress={() => add(suggestion)}
            >
              <ChipPill name={suggestion.name} icon="add" tone="accent" />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
