import type { Save } from '@vrelo/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { library } from '@/store/library';

export function useSavedStory(id: string): Save | undefined {
  // A link can open a saved article before the launch has got round to reading the saves.
  useEffect(() => void library.restore(), []);
  return useStore(library.saved.store, ({ entries }) => entries.get(id)?.content ?? undefined);
}
