import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  languageSchema,
  signInProblemOf,
  type ProfileSettings,
  type SignInProblem,
} from '@vrelo/core';
import { getCalendars } from 'expo-localization';
import { fetchProfileSettings, mailCode, saveProfileSettings } from '@/api/account';
import { readInTime, withDeadline } from '@/api/queryClient';
import { i18n } from '@/i18n/i18n';
import { flushSaved } from '@/saved/saved';
import { signIn, signOut } from '@/saved/session';
import { noteCodeEnded, noteCodeSent } from '@/store/signInDraft';
import { useIsInForeground } from './device';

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

/** Signs out once everything has synced. If something cannot, it waits for `confirm`. */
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

type Change = Partial<ProfileSettings>;

const keyOf = (uid: string) => ['profile', uid];

/** What the server holds. Once stale, it is read again whenever the reader comes back to it. */
export function useStoredSettings(uid: string, watch: { isWanted: boolean; staleTime: number }) {
  return useQuery({
    queryKey: keyOf(uid),
    queryFn: readInTime(() => fetchProfileSettings(uid)),
    enabled: useIsInForeground() && watch.isWanted,
    staleTime: watch.staleTime,
  });
}

/** Changes are sent one after another, so the last tap is the one that stands. */
export function useSettingsChange(uid: string) {
  const client = useQueryClient();
  const queryKey = keyOf(uid);

  async function remember(change: Change) {
    // A read that set out before the write would bring the old value back.
    await client.cancelQueries({ queryKey });
    client.setQueryData<ProfileSettings>(queryKey, (stored) => stored && { ...stored, ...change });
  }

  /** A write that was overdue has succeeded after all. */
  function acceptLate(change: Change): void {
    void remember(change);
    reset();
  }

  const { mutate, isError, reset } = useMutation({
    mutationKey: queryKey,
    scope: { id: uid },
    networkMode: 'always',
    mutationFn: (change: Change) =>
      withDeadline(saveProfileSettings(uid, change), { onLate: () => acceptLate(change) }),
    onSuccess: (_, change) => remember(change),
  });
  return { mutate, isError };
}

/** The changes on their way, oldest first. One that fails leaves the list, and so is undone. */
export function usePendingChanges(uid: string): Change[] {
  return useMutationState({
    filters: { mutationKey: keyOf(uid), status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
}
