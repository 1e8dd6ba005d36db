import { listTopicsContract } from '@vrelo/core';
import { useFilterParams } from '../useFilterParams';

const { shape } = listTopicsContract.request;

export function useTopicFilter() {
  const { params, setFilter, clearFilters } = useFilterParams();
  const filter = {
    query: shape.query.safeParse(params.get('query')).data ?? '',
    status: shape.status.safeParse(params.get('status')).data ?? null,
  };
  return { filter, setFilter, clearFilters };
}
