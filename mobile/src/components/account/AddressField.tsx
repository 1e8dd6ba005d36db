import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useColours } from '@/hooks/theme';
import { FieldFrame } from './FieldFrame';

interface AddressFieldProps {
  ref: Ref<TextInput>;
  address: string;
  isInvalid: boolean;
  onChange: (address: string) => void;
  onSubmit: () => void;
}

export function AddressField({ ref, address, isInvalid, onChange, onSubmit }: AddressFieldProps) {
  const { t } = useTranslation('account');
  const colours = useColours();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View className="gap-2">
      <Text aria-hidden variant="overline" tone="muted" className="px-1">
        {t('address.label')}
      </Text>
      <FieldFrame isInvalid={isInvalid} hasFocus={hasFocus} className="min-h-14 rounded-control">
        <TextInput
          ref={ref}
          aria-label={t('address.label')}
          aria-invalid={isInvalid}
          placeholder={t('address.example')}
          placeholderTextColor={colours.muted}
          value={address}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          // No line height: with one, iOS draws an input's text off centre.
          className="min-w-0 flex-1 self-stretch px-4 py-3 font-sans text-[1rem] text-ink web:outline-none"
        />
      </FieldFrame>
    </View>
  );
}
