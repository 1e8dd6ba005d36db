import { listTopicsContract } from '@vrelo/core';
import { useSearchParams } from 'react-router';

const { shape } = listTopicsContract.request;

/** Kept in the address, so that Back from a topic returns to the same search. */
export function useTopicFilter() {
  const [params, setParams] = useSearchParams();
  const filter = {
    query: shape.query.safeParse(params.get('query')).data ?? '',
    status: shape.status.safeParse(params.get('status')).data ?? null,
  };

  function setFilter(name: keyof typeof filter, value: string) {
    const entries = Object.entries({ ...filter, [name]: value });
    const filled = entries.flatMap(([key, text]) => (text ? [[key, text]] : []));
    setParams(new URLSearchParams(filled), { replace: true, flushSync: true });
  }

  return { filter, setFilter };
}
