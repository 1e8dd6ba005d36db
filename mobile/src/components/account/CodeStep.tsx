import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH, CODE_LIFETIME, MINUTE, signInProblemOf, verifyCode } from '@vrelo/core';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeCheck, useCodeRequest } from '@/hooks/account/useSignIn';
import { noteAddress } from '@/store/signInDraft';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SignInStep } from './SignInStep';

const resolver = zodResolver(verifyCode.request.pick({ code: true }));

interface CodeStepProps {
  email: string;
  resendAt: number;
}

export function CodeStep({ email, resendAt }: CodeStepProps) {
  const { t } = useTranslation('account');
  const check = useCodeCheck(email);
  const request = useCodeRequest();
  const form = useForm({ resolver, defaultValues: { code: '' } });

  const error = request.error ?? check.error;
  const problem = form.formState.errors.code ? 'incompleteCode' : error && signInProblemOf(error);

  function submit() {
    if (check.isPending) return;
    if (!request.isPending) request.reset();
    void form.handleSubmit(({ code }) => check.mutate(code))();
  }

  function change(code: string) {
    if (check.isPending || code === form.getValues('code')) return;
    form.setValue('code', code);
    form.clearErrors();
    check.reset();
    if (code.length === CODE_LENGTH) submit();
  }

  function resend() {
    change('');
    form.setFocus('code');
    request.mutate(email);
  }

  const input = (
    <Controller
      control={form.control}
      name="code"
      render={({ field }) => (
        <CodeField
          ref={field.ref}
          code={field.value}
          isInvalid={problem !== null && problem !== 'unreachable' && !request.isError}
          onChange={change}
          onSubmit={submit}
        />
      )}
    />
  );

  return (
    <SignInStep
      icon="mail"
      title={t('code.title')}
      lead={t('code.lead', { email, minutes: CODE_LIFETIME / MINUTE })}
      field={input}
      problem={problem}
    >
      {request.isSuccess && (
        <Text role="status" aria-live="polite" variant="detail" tone="muted">
          {t('code.resent')}
        </Text>
      )}
      <Button
        label={t(check.isPending ? 'code.busy' : 'code.submit')}
        isBusy={check.isPending}
        onPress={submit}
      />
      <View>
        <ResendButton availableAt={resendAt} isBusy={request.isPending} onPress={resend} />
        <Button kind="plain" label={t('code.changeAddress')} onPress={() => noteAddress(email)} />
      </View>
    </SignInStep>
  );
}
