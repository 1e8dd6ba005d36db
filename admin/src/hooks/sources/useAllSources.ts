import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@vrelo/core';
import { readAllSources } from '../../api/sources';

export function useAllSources() {
  return useQuery({ queryKey: ['allSources'], queryFn: readAllSources, staleTime: 5 * MINUTE });
}
