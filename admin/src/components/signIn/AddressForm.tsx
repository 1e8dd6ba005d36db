import { zodResolver } from '@hookform/resolvers/zod';
import { requestCode } from '@vrelo/core';
import { Mail } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CodeSignIn } from '../../hooks/signIn/useCodeSignIn';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

const resolver = zodResolver(requestCode.request.pick({ email: true }));

interface AddressFormProps {
  signIn: CodeSignIn;
}

export function AddressForm({ signIn: { ask, problem } }: AddressFormProps) {
  const { t } = useTranslation('signIn');
  const { register, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { email: ask.variables ?? '' },
  });
  const submit = handleSubmit(({ email }) => ask.mutate(email));
  return (
    <form noValidate onSubmit={(event) => void submit(event)} className="space-y-5">
      <p className="text-muted">{t('lead')}</p>
      <TextField
        {...register('email')}
        label={t('email')}
        icon={Mail}
        type="email"
        autoComplete="email"
        autoFocus
        error={formState.errors.email ? t('problems.invalidEmail') : problem}
      />
      <Button type="submit" isBusy={ask.isPending} className="w-full">
        {t('sendCode')}
      </Button>
    </form>
  );
}
