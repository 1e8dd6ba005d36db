import { useQuery } from '@tanstack/react-query';
import { pushReachContract } from '@vrelo/core';
import { callFunction } from '../../api/callFunction';

export function usePushReach() {
  return useQuery({
    queryKey: ['pushReach'],
    queryFn: () => callFunction(pushReachContract, null),
  });
}
