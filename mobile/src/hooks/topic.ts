import { useQuery } from '@tanstack/react-query';
import type { Topic } from '@vrelo/core';
import { useCallback } from 'react';
import { readInTime } from '@/api/queryClient';
import { fetchTopic } from '@/api/topics';

type TopicRead = { reread: () => void } & (
  | { status: 'ready'; topic: Topic }
  | { status: 'loading' | 'missing' | 'unavailable'; topic?: undefined }
);

/** For a merged topic this is its successor, whose id differs. */
export function useTopic(id: string): TopicRead {
  const { data, isError, refetch } = useQuery({
    queryKey: ['topic', id],
    queryFn: readInTime(() => fetchTopic(id)),
  });
  const reread = useCallback(() => void refetch(), [refetch]);

  if (data) return { status: 'ready', topic: data, reread };
  if (data === null) return { status: 'missing', reread };
  return { status: isError ? 'unavailable' : 'loading', reread };
}
