import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { SECOND } from '@vrelo/core';
import { FirebaseError } from 'firebase/app';

export const ACCESS_KEY = 'access';

/** The first part of a query's key. An action names the subjects that it changes. */
export type Subject =
  'overview' | 'desk' | 'suggestions' | 'articles' | 'topics' | 'sources' | 'pushes';

function isDenial(error: Error): boolean {
  return error instanceof FirebaseError && /permission-denied|unauthenticated/.test(error.code);
}

/** A denied read or action may mean that the role was revoked, which closes the console. */
function recheckAccess(error: Error): void {
  if (isDenial(error)) void queryClient.invalidateQueries({ queryKey: [ACCESS_KEY] });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, { queryKey }) {
      if (queryKey[0] !== ACCESS_KEY) recheckAccess(error);
    },
  }),
  mutationCache: new MutationCache({ onError: recheckAccess }),
  // Offline, an action must fail at once. Queued, a push could go out hours after its click.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 15 * SECOND },
    mutations: { networkMode: 'always' },
  },
});
