import type { Article, Source } from '@vrelo/core';
import { useStore } from 'zustand';
import { save, unsave } from '@/components/saved/libraryActions';
import { isKept } from '@/library/entry';
import { library } from '@/store/library';

/** `source` is stored with the save. An article whose source is unknown is shown nowhere. */
export function useSaveToggle(article: Article, source: Source | undefined) {
  const isSaved = useStore(library.saved.store, ({ entries }) => isKept(entries.get(article.id)));

  function toggle() {
    if (isSaved) void unsave(article.id);
    else if (source) void save({ article, source });
  }

  return { isSaved, toggle };
}
