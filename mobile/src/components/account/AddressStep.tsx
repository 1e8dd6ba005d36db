import { emailSchema, signInProblemOf } from '@vrelo/core';
import { useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Button, TextButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { publisher, PUBLISHER_LINKS } from '@/config/publisher';
import { useCodeRequest } from '@/hooks/account';
import { openOutside } from '@/hooks/navigation';
import { useColours } from '@/hooks/theme';
import { noteAddress } from '@/store/signInDraft';
import { FieldFrame, SignInStep } from './SignInStep';

interface AddressStepProps {
  typedEarlier: string;
}

export function AddressStep({ typedEarlier }: AddressStepProps) {
  const { t } = useTranslation('account');
  const request = useCodeRequest();
  const field = useRef<TextInput>(null);
  const [address, setAddress] = useState(typedEarlier);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const email = emailSchema.safeParse(address).data;
  const problem =
    wasSubmitted && !email ? 'invalidEmail' : request.error && signInProblemOf(request.error);

  function change(typed: string) {
    setAddress(typed);
    noteAddress(typed);
    if (request.isError) request.reset();
  }

  function submit() {
    if (request.isPending) return;
    setWasSubmitted(true);
    if (email) request.mutate(email);
    else field.current?.focus();
  }

  const input = (
    <AddressField
      ref={field}
      address={address}
      isInvalid={problem === 'invalidEmail' || problem === 'addressRejected'}
      onChange={change}
      onSubmit={submit}
    />
  );

  return (
    <SignInStep
      icon="person"
      title={t('address.title')}
      lead={t('address.lead')}
      field={input}
      problem={problem}
      error={request.error}
    >
      <Button
        label={t(request.isPending ? 'address.busy' : 'address.submit')}
        isBusy={request.isPending}
        onPress={submit}
      />
      <Text variant="detail" tone="muted" className="text-center">
        {t('address.privacy')}
      </Text>
      <Publisher />
    </SignInStep>
  );
}

function Publisher() {
  const { t } = useTranslation('settings', { keyPrefix: 'publisher' });
  return (
    <View className="items-center">
      <View className="flex-row flex-wrap justify-center gap-x-5 self-stretch">
        {PUBLISHER_LINKS.map(({ id, url }) => (
          <TextButton key={id} role="link" label={t(id)} onPress={() => openOutside(url)} />
        ))}
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {t('name', { name: publisher.name })}
      </Text>
    </View>
  );
}

interface AddressFieldProps {
  ref: Ref<TextInput>;
  address: string;
  isInvalid: boolean;
  onChange: (address: string) => void;
  onSubmit: () => void;
}

function AddressField({ ref, address, isInvalid, onChange, onSubmit }: AddressFieldProps) {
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
