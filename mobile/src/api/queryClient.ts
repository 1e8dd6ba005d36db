import {
  hashKey,
  QueryClient,
  type QueryExecuteOptions,
  type QueryFunction,
  type QueryKey,
} from '@tanstack/react-query';
import { MINUTE, SECOND } from '@vrelo/core';

export const READ_DEADLINE = 4 * SECOND;

/**
 * Rejects when `work` is overdue, so that the reader is told. The work carries on, and on a slow
 * network often succeeds: its answer, already paid for, then goes to `onLate`.
 */
export function withDeadline<T>(
  work: Promise<T>,
  { deadline = READ_DEADLINE, onLate }: { deadline?: number; onLate?: (answer: T) => void },
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error('The server did not answer in time'));
      work.then(onLate, reject);
    }, deadline);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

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

/** For a query that stays for the whole session, and is fetched whenever the app asks for it. */
export const READ_ON_DEMAND = {
  gcTime: Infinity,
  // Zero would count the data as fresh after the device's clock was set back.
  staleTime: -Infinity,
  initialDataUpdatedAt: 0,
  structuralSharing: false,
};

/** Fetches a query, or joins its running fetch. False if that failed. */
export function tryQuery<T, Key extends QueryKey>(
  options: QueryExecuteOptions<T, Error, T, T, Key>,
): Promise<boolean> {
  return queryClient.query(options).then(
    () => true,
    () => false,
  );
}

export const hasFailed = ({ queryKey }: { queryKey: QueryKey }) =>
  queryClient.getQueryState(queryKey)?.status === 'error';

/** Calls `listener` with the query's data after each answer, timely or late. */
export function onAnswer(
  { queryKey }: { queryKey: QueryKey },
  listener: (data: unknown) => void,
): void {
  const hash = hashKey(queryKey);
  queryClient.getQueryCache().subscribe((event) => {
    const isAnswer = event.type === 'updated' && event.action.type === 'success';
    if (isAnswer && event.query.queryHash === hash) listener(event.query.state.data);
  });
}

/** As `onAnswer`, for the answers that change the data. */
export function onNewData(query: { queryKey: QueryKey }, listener: () => void): void {
  let known: unknown;
  onAnswer(query, (data) => {
    if (data === known) return;
    known = data;
    listener();
  });
}

/** A query function that fails when overdue, and recovers by itself if the answer still comes. */
export function readInTime<T>(read: () => Promise<T>): QueryFunction<T> {
  return ({ client, queryKey }) => {
    const lastUpdate = () => client.getQueryState(queryKey)?.dataUpdatedAt;
    const before = lastUpdate();
    // Whatever was read or saved in the meantime stands, and makes up for a failure.
    const isOvertaken = () => lastUpdate() !== before;
    const onLate = (answer: T) => {
      if (!isOvertaken()) client.setQueryData(queryKey, answer);
    };
    return withDeadline(read(), { onLate }).catch((error: unknown) => {
      if (!isOvertaken()) throw error;
      return client.getQueryData(queryKey) as T;
    });
  };
}
