import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { watchUid } from '../api/session';
import { clearChosen } from './chosenArticles';

/** Null when nobody is signed in, and undefined until that is known. */
export const useUid = create<string | null | undefined>(() => undefined);

watchUid((uid) => {
  queryClient.clear();
  clearChosen();
  useUid.setState(uid);
});
