import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { warmSearch } from '@/api/search';

/** Starts the function when the tab opens, unless that was done a few minutes ago. */
export function useWarmSearch(): void {
  useQuery({
    queryKey: ['searchWarmUp'],
    queryFn: warmSearch,
    enabled: useIsFocused(),
    notifyOnChangeProps: [],
  });
}
