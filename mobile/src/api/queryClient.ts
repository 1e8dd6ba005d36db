import { QueryClient, type QueryFunction } from '@tanstack/react-query';
import { MINUTE } from '@vrelo/core';
import { withDeadline } from './deadline';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * MINUTE,
      // Offline, a read fails at once and shows its retry button, rather than pausing unseen.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
    },
  },
});

/** A query function that fails when overdue, and recovers by itself if the answer still comes. */
export function readInTime<T>(read: () => Promise<T>): QueryFunction<T> {
  return ({ client, queryKey }) => {
    const lastUpdate = () => client.getQueryState(queryKey)?.dataUpdatedAt;
    const before = lastUpdate();
    const onLate = (answer: T) => {
      // Whatever was read or saved in the meantime is newer.
      if (lastUpdate() === before) client.setQueryData(queryKey, answer);
    };
    return withDeadline(read(), { onLate });
  };
}
