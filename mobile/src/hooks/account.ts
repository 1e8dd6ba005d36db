import { useMutation } from '@tanstack/react-query';
import { signInProblemOf, type SignInProblem } from '@vrelo/core';
import { useState } from 'react';
import { mailCode } from '@/api/account';
import { i18n } from '@/i18n/i18n';
import { randomSecret } from '@/platform/randomSecret';
import { flushSaved } from '@/saved/saved';
import { signIn, signOut } from '@/saved/session';
import { getOwnChips } from '@/store/chips';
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

/** Syncs a last time, and names what signing out would still cost. */
async function findSignOutRisk(): Promise<'offline' | 'ownChips' | null> {
  if (!(await flushSaved())) return 'offline';
  return getOwnChips().length > 0 ? 'ownChips' : null;
}

/** Signs out at once if there is no `risk`, and otherwise waits for `confirm`. */
export function useSignOut() {
  const [needsConfirming, setNeedsConfirming] = useState(false);
  const check = useMutation({
    networkMode: 'always',
    mutationFn: findSignOutRisk,
    onSuccess: (risk) => (risk ? setNeedsConfirming(true) : signOut()),
  });
  return {
    start: () => check.mutate(),
    isBusy: check.isPending,
    risk: check.data,
    needsConfirming,
    confirm: () => void signOut(),
    cancel: () => setNeedsConfirming(false),
  };
}
