import type { Article } from '@vrelo/core';
import { Platform } from 'react-native';
import { openOutside } from '@/components/browser/openOutside';
import { useRootNavigation } from '@/components/navigation/routes';
import { isLoadable } from '@/components/source/isLoadable';

/** Opens the portal's page in the app, or in the reader's browser where the app cannot load it. */
export function useOpenOriginal({ id, url }: Article): () => void {
  const navigation = useRootNavigation();
  // Portals refuse to be framed, and a browser allows a new tab only from the press itself.
  if (Platform.OS === 'web' || !isLoadable(url)) return () => openOutside(url);
  return () => navigation.navigate('Browser', { articleId: id });
}
