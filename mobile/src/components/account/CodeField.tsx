import { CODE_LENGTH } from '@vrelo/core';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { FieldFrame } from './SignInStep';
import { typedCode } from './typedCode';

interface CodeFieldProps {
  ref: Ref<TextInput>;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Six boxes under one unseen input, so that paste, autofill and screen readers meet one field. */
export function CodeField({ ref, code, isInvalid, onChange, onSubmit }: CodeFieldProps) {
  const { t } = useTranslation('account');
  const [hasFocus, setHasFocus] = useState(false);
  const variant = useHasLargeText() ? 'headline' : 'heading';
  const cursor = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <FieldFrame
            key={place}
            isInvalid={isInvalid}
            hasFocus={hasFocus && place === cursor}
            className="min-h-16 flex-1 rounded-picture"
          >
            <Text variant={variant} weight="bold">
              {code[place]}
            </Text>
          </FieldFrame>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={t('code.label')}
        aria-invalid={isInvalid}
        value={code}
        onChangeText={(text) => onChange(typedCode(code, text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        submitBehavior="submit"
        // Android offers Paste only where it shows a caret, which the opacity hides anyway.
        caretHidden={Platform.OS !== 'android'}
        // iOS gives no touches, and so no Paste menu, to a view that is wholly transparent.
        className="absolute size-full text-body text-transparent opacity-[0.02] web:outline-none"
      />
    </View>
  );
}
