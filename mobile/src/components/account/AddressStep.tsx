import { zodResolver } from '@hookform/resolvers/zod';
import { requestCode, signInProblemOf } from '@vrelo/core';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeRequest } from '@/hooks/account/useSignIn';
import { noteAddress } from '@/store/signInDraft';
import { AddressField } from './AddressField';
import { SignInStep } from './SignInStep';

const resolver = zodResolver(requestCode.request.pick({ email: true }));

interface AddressStepProps {
  typedEarlier: string;
}

export function AddressStep({ typedEarlier }: AddressStepProps) {
  const { t } = useTranslation('account');
  const request = useCodeRequest();
  const form = useForm({ resolver, defaultValues: { email: typedEarlier } });

  const problem = form.formState.errors.email
    ? 'invalidEmail'
    : request.error && signInProblemOf(request.error);
  const submit = () => {
    if (!request.isPending) void form.handleSubmit(({ email }) => request.mutate(email))();
  };

  const input = (
    <Controller
      control={form.control}
      name="email"
      render={({ field }) => (
        <AddressField
          ref={field.ref}
          address={field.value}
          isInvalid={problem === 'invalidEmail' || problem === 'addressRejected'}
          onChange={(address) => {
            field.onChange(address);
            noteAddress(address);
            if (request.isError) request.reset();
          }}
          onSubmit={submit}
        />
      )}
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
