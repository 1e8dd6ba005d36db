import type { Article, Source } from '@vrelo/core';
import { useStore } from 'zustand';
import { tapLightly } from '@/components/category/tapLightly';
import { announceFailure, announceRemoval } from '@/components/saved/announce';
import { isKept } from '@/library/entry';
import { library } from '@/store/library';

/** `source` is stored with the save. An article whose source is unknown is shown nowhere. */
export function useSaveToggle(article: Article, source: Source | undefined) {
  const { saved } = library;
  const isSaved = useStore(saved.store, ({ entries }) => isKept(entries.get(article.id)));

  function toggle() {
    tapLightly();
    if (isSaved)
      void saved.remove(article.id).then((removal) => announceRemoval(removal, 'unsaved'));
    else if (source) void saved.add(article.id, { article, source }).then(announceFailure);
  }

  return { isSaved, toggle };
}
