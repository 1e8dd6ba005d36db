import type { Article } from '@vrelo/core';
import { useRootNavigation } from '@/components/navigation/routes';

export function useOpenOriginal({ id }: Article): () => void {
  const navigation = useRootNavigation();
  return () => navigation.navigate('Browser', { articleId: id });
}
