import type { Article } from '@vrelo/core';
import { openOutside } from '@/components/browser/openOutside';

/** Portals refuse to be framed, and a browser allows a new tab only from the press itself. */
export function useOpenOriginal({ url }: Article): () => void {
  return () => openOutside(url);
}
