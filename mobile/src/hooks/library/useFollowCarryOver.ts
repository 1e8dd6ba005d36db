import type { Topic } from '@vrelo/core';
import { useEffect } from 'react';
import { library } from '@/store/library';

/** Moves a follow of `requestedId` to `topic`, when that is the one it was merged into. */
export function useFollowCarryOver(requestedId: string, topic: Topic | undefined): void {
  useEffect(() => {
    if (topic) void library.carryFollowOver(requestedId, topic);
  }, [requestedId, topic]);
}
