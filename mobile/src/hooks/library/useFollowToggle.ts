import type { Topic } from '@vrelo/core';
import { useStore } from 'zustand';
import { follow, unfollow } from '@/components/saved/libraryActions';
import { isKept } from '@/library/entry';
import { library } from '@/store/library';

export function useFollowToggle({ id, title }: Pick<Topic, 'id' | 'title'>) {
  const isFollowed = useStore(library.followed.store, ({ entries }) => isKept(entries.get(id)));
  return { isFollowed, toggle: () => void (isFollowed ? unfollow(id) : follow(id, title)) };
}
