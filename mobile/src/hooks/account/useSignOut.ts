import { useMutation } from '@tanstack/react-query';
import { flushLibrary } from '@/store/library';
import { signOut } from '@/store/session';

/** Signs out once everything has synced. If something cannot, it waits for `confirm`. */
export function useSignOut() {
  const flush = useMutation({
    networkMode: 'always',
    mutationFn: () => flushLibrary(),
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
