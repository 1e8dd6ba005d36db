import { useMutation } from '@tanstack/react-query';
import { languageSchema, signInProblemOf, type SignInProblem } from '@vrelo/core';
import { getCalendars } from 'expo-localization';
import { mailCode } from '@/api/account';
import { i18n } from '@/i18n/i18n';
import { flushSaved } from '@/saved/saved';
import { signIn, signOut } from '@/saved/session';
import { noteCodeEnded, noteCodeSent } from '@/store/signInDraft';

const ENDED: SignInProblem[] = ['expiredCode', 'tooManyTries'];

const language = () => languageSchema.parse(i18n.language);

export function useCodeRequest() {
  return useMutation({
    networkMode: 'always',
    mutationFn: (email: string) => mailCode(email, language()),
    onSuccess: ({ resendIn }, email) => noteCodeSent(email, resendIn),
  });
}

export function useCodeCheck(email: string) {
  return useMutation({
    networkMode: 'always',
    mutationFn: (code: string) =>
      signIn({
        email,
        code,
        language: language(),
        timezone: getCalendars()[0].timeZone ?? undefined,
      }),
    onError: (error) => {
      if (ENDED.includes(signInProblemOf(error))) noteCodeEnded();
    },
  });
}

/** Signs out once everything has synced. If that fails, as it does offline, it waits for `confirm`. */
export function useSignOut() {
  const flush = useMutation({
    networkMode: 'always',
    mutationFn: () => flushSaved(),
    onSuccess: (isSynced) => (isSynced ? signOut() : undefined),
  });
  return {
    start: () => flush.mutate(),
    isBusy: flush.isPending,
    needsConfirming: flush.data === false || flush.isError,
    confirm: () => void signOut(),
    cancel: flush.reset,
  };
}
