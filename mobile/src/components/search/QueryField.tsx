import { QUERY_MAX_LENGTH, QUERY_MIN_LENGTH } from '@vrelo/core';
import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Loading';
import { InlineError } from '@/components/ui/Notice';
import { hasCyrillic, Text } from '@/components/ui/Text';
import { useColours, useHasLargeText } from '@/hooks/theme';

interface QueryFieldProps {
  text: string;
  isBusy: boolean;
  onType: (text: string) => void;
  onSubmit: () => void;
  onClear: () => void;
}

export function QueryField({ text, isBusy, onType, onSubmit, onClear }: QueryFieldProps) {
  const { t } = useTranslation('search');
  const colours = useColours();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef<TextInput>(null);
  const [hasFocus, setHasFocus] = useState(false);

  function clear() {
    onClear();
    inputRef.current?.focus();
  }

  return (
    <View
      className={clsx(
        'mx-4 flex-row items-center rounded-full border bg-card pl-4 pr-1',
        hasFocus ? 'border-accent' : 'border-line',
      )}
    >
      {isBusy ? <Spinner tone="muted" /> : <Icon name="search" tone="muted" />}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('field')}
        placeholder={t(hasLargeText ? 'shortField' : 'field')}
        placeholderTextColor={colours.muted}
        cursorColor={colours.accent}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        // No line height: with one, iOS draws an input's text off centre.
        className={clsx(
          'min-h-12 min-w-0 flex-1 px-3 py-2 text-[1rem] text-ink web:outline-none',
          !hasCyrillic(text) && 'font-sans',
        )}
        value={text}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
      />
      {text !== '' && (
        <IconButton kind="plain" icon="close-circle" label={t('clearField')} onPress={clear} />
      )}
    </View>
  );
}

interface QueryLimitProps {
  length: number;
}

/** Says why a query of this length is not searched for. */
export function QueryLimit({ length }: QueryLimitProps) {
  const { t } = useTranslation('search');
  if (length === 0) return null;
  return (
    <View className="px-5 py-1">
      {length > QUERY_MAX_LENGTH ? (
        <InlineError message={t('tooLong', { length: QUERY_MAX_LENGTH })} />
      ) : (
        <Text variant="detail" tone="muted">
          {t('tooShort', { length: QUERY_MIN_LENGTH })}
        </Text>
      )}
    </View>
  );
}
