import { useEffect } from 'react';
import type { ListKey } from '@/lists/listKey';
import { newsClient } from '@/store/news';
import { useIsSavingData } from '@/hooks/device/useIsSavingData';

/** Long enough that chips which the reader only passes through fetch no neighbours. */
const IDLE_DELAY = 400;

/** Loads these lists' first pages once the reader has settled. Memoise `keys`. */
export function useListPrefetch(keys: readonly ListKey[]): void {
  const isSavingData = useIsSavingData();

  useEffect(() => {
    if (isSavingData) return;
    const timer = setTimeout(() => void newsClient.prefetch(keys), IDLE_DELAY);
    return () => clearTimeout(timer);
  }, [keys, isSavingData]);
}
