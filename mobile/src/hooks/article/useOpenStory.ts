import { useQueryClient } from '@tanstack/react-query';
import type { Article } from '@vrelo/core';
import { useRootNavigation } from '@/components/navigation/routes';
import { storyQueryKey } from './useStory';

/** Hands the article over, so that one which is in no list, such as a search result, shows at once. */
export function useOpenStory(article: Article): () => void {
  const navigation = useRootNavigation();
  const client = useQueryClient();
  return () => {
    client.setQueryData<Article>(storyQueryKey(article.id), (known) => known ?? article, {
      updatedAt: 0,
    });
    navigation.navigate('Article', { id: article.id }, { pop: true });
  };
}
