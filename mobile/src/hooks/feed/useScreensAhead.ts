import { useIsSavingData } from '@/hooks/device/useIsSavingData';

/** How many screens before a list's end its next page is asked for. */
export function useScreensAhead(): number {
  return useIsSavingData() ? 0 : 2;
}
