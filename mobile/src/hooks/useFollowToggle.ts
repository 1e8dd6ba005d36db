import type { Topic } from '@vrelo/core';
import { useStore } from 'zustand';
import { tapLightly } from '@/components/category/tapLightly';
import { announceFailure, announceRemoval } from '@/components/saved/announce';
import { isKept } from '@/library/entry';
import { library } from '@/store/library';

export function useFollowToggle({ id, title }: Pick<Topic, 'id' | 'title'>) {
  const { followed } = library;
  const isFollowed = useStore(followed.store, ({ entries }) => isKept(entries.get(id)));

  function toggle() {
    tapLightly();
    if (isFollowed)
      void followed.remove(id).then((removal) => announceRemoval(removal, 'unfollowed'));
    else void followed.add(id, { title }).then(announceFailure);
  }

  return { isFollowed, toggle };
}
