import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { keptIn, type KeptEntry } from '@/library/entry';
import type { Shelf } from '@/library/Shelf';

/** What a shelf holds, newest first. Undefined until it has been read from the device. */
export function useShelf<Content>(shelf: Shelf<Content>): KeptEntry<Content>[] | undefined {
  const { entries, isRestored } = useStore(shelf.store);
  useEffect(() => void shelf.restore(), [shelf]);
  return useMemo(() => (isRestored ? keptIn(entries) : undefined), [entries, isRestored]);
}
