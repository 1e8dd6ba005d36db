import { useQuery } from '@tanstack/react-query';
import { MINUTE, readOverviewContract } from '@vrelo/core';
import { callFunction } from '../api/callFunction';

export function useOverview() {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => callFunction(readOverviewContract, null),
    refetchInterval: MINUTE,
  });
}
