import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type { Language, ProfileSettings } from '@vrelo/core';
import { fetchProfileSettings, saveProfileSettings } from '@/api/account';
import { readInTime, withDeadline } from '@/api/queryClient';
import { useAccount } from '@/store/account';
import { setPreferences } from '@/store/preferences';
import { useIsInForeground } from './device';

type Change = Partial<ProfileSettings>;

const keyOf = (uid: string) => ['profile', uid];

let lastChangedAt = 0;

/** Each write is stamped, and the rules refuse an earlier stamp, so the last tap stands. */
async function send(client: QueryClient, uid: string, change: Change): Promise<void> {
  const queryKey = keyOf(uid);
  const storedAt = () => client.getQueryData<ProfileSettings>(queryKey)?.changedAt ?? 0;
  const changedAt = (lastChangedAt = Math.max(Date.now(), storedAt() + 1, lastChangedAt + 1));
  await saveProfileSettings(uid, { ...change, changedAt });

  // A read that set out before the write would bring the old value back.
  await client.cancelQueries({ queryKey });
  if (storedAt() > changedAt) void client.invalidateQueries({ queryKey });
  else
    client.setQueryData<ProfileSettings>(
      queryKey,
      (stored) => stored && { ...stored, ...change, changedAt },
    );
}

/** The account's settings, with the changes that are on their way. One that fails is taken back. */
export function useDigestSettings(uid: string, isOnScreen: boolean) {
  const client = useQueryClient();
  const queryKey = keyOf(uid);
  const stored = useQuery({
    queryKey,
    queryFn: readInTime(() => fetchProfileSettings(uid)),
    enabled: useIsInForeground() && isOnScreen,
    // An e-mail's link or another device may have turned the digest off.
    staleTime: 0,
  });
  const { mutate, isError, reset } = useMutation({
    mutationKey: queryKey,
    scope: { id: uid },
    networkMode: 'always',
    mutationFn: (change: Change): Promise<void> => {
      const sending = send(client, uid, change);
      const changedAt = lastChangedAt;
      // An overdue write has succeeded after all, so its error goes, unless a later one has its own.
      return withDeadline(sending, { onLate: () => changedAt === lastChangedAt && reset() });
    },
    onError: () => void client.invalidateQueries({ queryKey }),
  });
  const pending = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });

  return {
    settings:
      stored.data && pending.reduce<ProfileSettings>((all, it) => ({ ...all, ...it }), stored.data),
    isUnavailable: stored.isError,
    retry: () => void stored.refetch(),
    change: mutate,
    isUnsaved: isError,
  };
}

/** A language that the reader chooses is the digest's too. Offline, that waits for a connection. */
export function useLanguageChoice(): (language: Language) => void {
  const client = useQueryClient();
  const { mutate } = useMutation({
    scope: { id: 'language' },
    retry: 3,
    mutationFn: ({ uid, language }: { uid: string; language: Language }) =>
      send(client, uid, { language }),
  });
  return (language) => {
    const { account } = useAccount.getState();
    setPreferences({ language });
    if (account) mutate({ uid: account.uid, language });
  };
}
