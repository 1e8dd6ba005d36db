import { useQuery } from '@tanstack/react-query';
import { testFeedContract, type FeedToTest } from '@vrelo/core';
import { callFunction } from '../../api/callFunction';

export function useFeedTrial(feed: FeedToTest) {
  return useQuery({
    queryKey: ['feedTrial', feed],
    queryFn: () => callFunction(testFeedContract, feed),
    // The portal is asked once for each press, and at no other time.
    staleTime: 'static',
    gcTime: 0,
  });
}
