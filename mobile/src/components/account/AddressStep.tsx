import { emailSchema, signInProblemOf } from '@vrelo/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeRequest } from '@/hooks/account';
import { noteAddress } from '@/store/signInDraft';
import { AddressField } from './AddressField';
import { SignInStep } from './SignInStep';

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
    >
      <Button
        label={t(request.isPending ? 'address.busy' : 'address.submit')}
        isBusy={request.isPending}
        onPress={submit}
      />
      <Text variant="detail" tone="muted" className="text-center">
        {t('address.privacy')}
      </Text>
    </SignInStep>
  );
}
