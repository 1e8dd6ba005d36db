import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { watchUid } from '../api/session';

/** Null when nobody is signed in, and undefined until that is known. */
export const useUid = create<string | null | undefined>(() => undefined);

watchUid((uid) => {
  queryClient.clear();
  useUid.setState(uid);
});
