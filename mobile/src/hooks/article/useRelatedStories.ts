import { useQuery } from '@tanstack/react-query';
import type { Article } from '@vrelo/core';
import { fetchRelatedStories } from '@/api/search';
import { usePreferences } from '@/store/preferences';

interface RelatedStories {
  stories: Article[];
  status: 'loading' | 'ready' | 'unavailable';
  retry: () => void;
}

export function useRelatedStories({ id, topicId }: Article): RelatedStories {
  const hiddenSourceIds = usePreferences((preferences) => preferences.hiddenSourceIds);
  const { data, isError, refetch } = useQuery({
    queryKey: ['related', id, topicId, hiddenSourceIds],
    queryFn: () => fetchRelatedStories({ articleId: id, hiddenSourceIds }),
  });
  const retry = () => void refetch();
  if (data) return { stories: data, status: 'ready', retry };
  return { stories: [], status: isError ? 'unavailable' : 'loading', retry };
}
