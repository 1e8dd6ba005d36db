import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import {
  HOUR,
  languageSchema,
  MINUTE,
  requestCode,
  retryTimeOf,
  SECOND,
  signInProblemOf,
} from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../api/callFunction';
import { ACCESS_KEY } from '../api/queryClient';
import { endSession, readAccess, signInByCode } from '../api/session';
import { useUid } from '../store/session';
import { useNow } from './time';

export function useAccess() {
  const uid = useUid();
  const access = useQuery({
    queryKey: [ACCESS_KEY, uid],
    queryFn: uid ? () => readAccess(uid) : skipToken,
  });
  return { isSignedOut: uid === null, access, signOut: () => void endSession() };
}

export interface SentCode {
  email: string;
  resendAt: number;
}

/** Words a failed step, and counts down the wait that a refusal names. */
function useSignInProblem(error: Error | null): string | undefined {
  const { t } = useTranslation('signIn');
  const wait = (retryTimeOf(error) ?? 0) - useNow(SECOND);
  if (wait >= 2 * HOUR) return t('waitHours', { hours: Math.ceil(wait / HOUR) });
  if (wait > 0) return t('waitMinutes', { minutes: Math.ceil(wait / MINUTE) });
  return error ? t(`problems.${signInProblemOf(error)}`) : undefined;
}

export type CodeSignIn = ReturnType<typeof useCodeSignIn>;

export function useCodeSignIn() {
  const { i18n } = useTranslation();
  const language = languageSchema.parse(i18n.language);
  const [sent, setSent] = useState<SentCode | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const reporting = { onMutate: () => setError(null), onError: (cause: Error) => setError(cause) };

  const ask = useMutation({
    ...reporting,
    mutationFn: (email: string) => callFunction(requestCode, { email, language }),
    onSuccess: ({ resendIn }, email) => setSent({ email, resendAt: Date.now() + resendIn }),
  });
  const verify = useMutation({
    ...reporting,
    mutationFn: (attempt: { email: string; code: string }) =>
      signInByCode({ ...attempt, language }),
  });

  function startOver() {
    setSent(null);
    setError(null);
  }

  return {
    sent,
    ask,
    verify,
    startOver,
    problem: useSignInProblem(error),
  };
}
