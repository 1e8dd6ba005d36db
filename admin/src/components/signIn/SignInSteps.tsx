import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LIFETIME, MINUTE, requestCode, SECOND, verifyCode } from '@vrelo/core';
import { Mail } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCodeSignIn, type CodeSignIn, type SentCode } from '../../hooks/session';
import { useNow } from '../../hooks/time';
import { Button } from '../ui/Button';
import { Field, TextField } from '../ui/Field';
import { SignInLayout } from './SignInLayout';

export function SignInSteps() {
  const { t } = useTranslation('signIn');
  const signIn = useCodeSignIn();
  const { sent } = signIn;
  return (
    <SignInLayout title={t(sent ? 'codeTitle' : 'title')}>
      {sent ? (
        <CodeForm key={sent.resendAt} sent={sent} signIn={signIn} />
      ) : (
        <AddressForm signIn={signIn} />
      )}
    </SignInLayout>
  );
}

interface AddressFormProps {
  signIn: CodeSignIn;
}

function AddressForm({ signIn: { ask, problem } }: AddressFormProps) {
  const { t } = useTranslation('signIn');
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(requestCode.request.pick({ email: true })),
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

interface CodeFormProps {
  sent: SentCode;
  signIn: CodeSignIn;
}

function CodeForm({ sent: { email, resendAt }, signIn }: CodeFormProps) {
  const { t } = useTranslation('signIn');
  const { ask, verify, startOver, problem } = signIn;
  const { register, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(verifyCode.request.pick({ code: true })),
  });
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
