import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { keptIn } from '@/library/entry';
import { library } from '@/store/library';

/** Newest follow first. Undefined until they have been read from the device. */
export function useFollowedTopicIds(): string[] | undefined {
  return useStore(
    library.followed.store,
    useShallow(({ entries, isRestored }) =>
      isRestored ? keptIn(entries).map(({ id }) => id) : undefined,
    ),
  );
}
