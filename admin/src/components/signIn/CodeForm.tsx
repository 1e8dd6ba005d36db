import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LIFETIME, MINUTE, SECOND, verifyCode } from '@vrelo/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CodeSignIn, SentCode } from '../../hooks/signIn/useCodeSignIn';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';

const resolver = zodResolver(verifyCode.request.pick({ code: true }));

interface CodeFormProps {
  sent: SentCode;
  signIn: CodeSignIn;
}

export function CodeForm({ sent: { email, resendAt }, signIn }: CodeFormProps) {
  const { t } = useTranslation('signIn');
  const { ask, verify, startOver, problem } = signIn;
  const { register, handleSubmit, setFocus, formState } = useForm({ resolver });
  const onError = () => setFocus('code', { shouldSelect: true });
  const submit = handleSubmit(({ code }) => verify.mutate({ email, code }, { onError }));
  const seconds = Math.ceil((resendAt - useNow(SECOND)) / SECOND);
  return (
    <form noValidate onSubmit={(event) => void submit(event)} className="space-y-5">
      <p className="break-words text-muted">
        {t('codeSent', { email, count: CODE_LIFETIME / MINUTE })}
      </p>
      <Field
        label={t('code')}
        error={formState.errors.code ? t('problems.incompleteCode') : problem}
      >
        {(control) => (
          <input
            {...control}
            {...register('code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            className="control text-center text-2xl font-bold tracking-[0.4em]"
          />
        )}
      </Field>
      <Button type="submit" isBusy={verify.isPending} className="w-full">
        {t('submit')}
      </Button>
      <div className="-mx-4 !-mb-3 !mt-3 flex flex-wrap justify-between">
        <Button variant="plain" onClick={startOver}>
          {t('otherAddress')}
        </Button>
        <Button
          variant="plain"
          disabled={seconds > 0}
          isBusy={ask.isPending}
          onClick={() => ask.mutate(email)}
        >
          {seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
        </Button>
      </div>
    </form>
  );
}
