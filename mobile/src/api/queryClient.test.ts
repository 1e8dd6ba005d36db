import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { queryClient, READ_DEADLINE, readInTime } from './queryClient';

const queryKey = ['digestHour'];
const readSlowly = () => new Promise((answer) => setTimeout(answer, 2 * READ_DEADLINE, 7));

beforeEach(async () => {
  vi.useFakeTimers();
  void queryClient.prefetchQuery({ queryKey, queryFn: readInTime(readSlowly) });
  await vi.advanceTimersByTimeAsync(READ_DEADLINE);
});
afterEach(() => {
  queryClient.clear();
  vi.useRealTimers();
});

test('an overdue read fails, and recovers when its answer comes', async () => {
  expect(queryClient.getQueryState(queryKey).status).toBe('error');
  await vi.advanceTimersByTimeAsync(READ_DEADLINE);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ status: 'success', data: 7 });
});

test('a late answer does not replace a newer value', async () => {
  queryClient.setQueryData(queryKey, 9);
  await vi.advanceTimersByTimeAsync(READ_DEADLINE);
  expect(queryClient.getQueryData(queryKey)).toBe(9);
});
