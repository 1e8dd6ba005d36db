import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@vrelo/core';
import { readSourceProfiles } from '../../api/sources';

export function useSourceProfiles() {
  return useQuery({
    queryKey: ['sourceProfiles'],
    queryFn: readSourceProfiles,
    refetchInterval: MINUTE,
  });
}
