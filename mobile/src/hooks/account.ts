import { useMutation } from '@tanstack/react-query';
import { signInProblemOf, type SignInProblem } from '@vrelo/core';
import { mailCode } from '@/api/account';
import { i18n } from '@/i18n/i18n';
import { randomSecret } from '@/platform/randomSecret';
import { flushSaved } from '@/saved/saved';
import { signIn, signOut } from '@/saved/session';
import { readerLanguage, useDevice } from '@/store/device';
import { beginSignIn, noteCodeEnded, noteCodeSent, useSignInDraft } from '@/store/signInDraft';
import { showToast } from '@/store/toast';
import { useRootNavigation } from './navigation';

const ENDED: SignInProblem[] = ['expiredCode', 'tooManyTries'];

export function useOpenSignIn(purpose: { wantsDigest: boolean }): () => void {
  const navigation = useRootNavigation();
  return () => {
    beginSignIn(purpose);
    navigation.navigate('SignIn');
  };
}

export function useCodeRequest() {
  return useMutation({
    networkMode: 'always',
    mutationFn: (email: string) => mailCode(email, readerLanguage()),
    onSuccess: ({ resendIn }, email) => noteCodeSent(email, resendIn),
  });
}

export function useCodeCheck(email: string) {
  return useMutation({
    networkMode: 'always',
    mutationFn: async (code: string) => {
      useSignInDraft.setState(({ attemptId }) => ({ attemptId: attemptId ?? randomSecret() }));
      const { attemptId, wantsDigest } = useSignInDraft.getState();
      const { timezone } = useDevice.getState();
      await signIn({ email, code, attemptId, wantsDigest, language: readerLanguage(), timezone });
      if (wantsDigest) showToast({ message: i18n.t('account:digestOn') });
    },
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
