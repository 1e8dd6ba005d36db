import { CODE_LENGTH, CODE_LIFETIME, codeSchema, MINUTE, signInProblemOf } from '@vrelo/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeCheck, useCodeRequest } from '@/hooks/account';
import { useSecondsUntil } from '@/hooks/time';
import { noteAddress } from '@/store/signInDraft';
import { CodeField } from './CodeField';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  email: string;
  resendAt: number;
}

export function CodeStep({ email, resendAt }: CodeStepProps) {
  const { t } = useTranslation('account');
  const check = useCodeCheck(email);
  const request = useCodeRequest();
  const field = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  const error = request.error ?? check.error;
  const problem = isIncomplete ? 'incompleteCode' : error && signInProblemOf(error);

  function submit(typed: string) {
    if (check.isPending) return;
    if (!request.isPending) request.reset();
    const isWhole = codeSchema.safeParse(typed).success;
    setIsIncomplete(!isWhole);
    if (isWhole) check.mutate(typed);
    else field.current?.focus();
  }

  function change(typed: string) {
    if (check.isPending || typed === code) return;
    setCode(typed);
    setIsIncomplete(false);
    check.reset();
    if (typed.length === CODE_LENGTH) submit(typed);
  }

  function resend() {
    change('');
    field.current?.focus();
    request.mutate(email);
  }

  const input = (
    <CodeField
      ref={field}
      code={code}
      isInvalid={problem !== null && problem !== 'unreachable' && !request.isError}
      onChange={change}
      onSubmit={() => submit(code)}
    />
  );

  return (
    <SignInStep
      icon="mail"
      title={t('code.title')}
      // A long address then breaks before its @, and not in the middle of a word.
      lead={t('code.lead', {
        email: email.replace('@', '\u200B@'),
        minutes: CODE_LIFETIME / MINUTE,
      })}
      field={input}
      problem={problem}
      error={error}
    >
      {request.isSuccess && (
        <Text role="status" aria-live="polite" variant="detail" tone="muted">
          {t('code.resent')}
        </Text>
      )}
      <Button
        label={t(check.isPending ? 'code.busy' : 'code.submit')}
        isBusy={check.isPending}
        onPress={() => submit(code)}
      />
      <View>
        <ResendButton availableAt={resendAt} isBusy={request.isPending} onPress={resend} />
        <Button kind="plain" label={t('code.changeAddress')} onPress={() => noteAddress(email)} />
      </View>
    </SignInStep>
  );
}

interface ResendButtonProps {
  /** Until then a countdown stands in for the button. */
  availableAt: number;
  isBusy: boolean;
  onPress: () => void;
}

function ResendButton({ availableAt, isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation('account');
  const seconds = useSecondsUntil(availableAt);
  if (seconds === 0) {
    const label = t(isBusy ? 'address.busy' : 'code.resend');
    return <Button kind="plain" label={label} isBusy={isBusy} onPress={onPress} />;
  }
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View className="min-h-touch justify-center py-2">
      <Text role="timer" variant="detail" tone="muted" className="text-center">
        {t('code.countdown', { time })}
      </Text>
    </View>
  );
}
