import { useSearchParams } from 'react-router';

/** A list keeps its filters in the address, so that Back, reloads and links all work. */
export function useFilterParams() {
  const [params, setParams] = useSearchParams();

  function setFilter(name: string, value: string) {
    const changed = new URLSearchParams(params);
    changed.delete('after');
    if (value) changed.set(name, value);
    else changed.delete(name);
    // A search is one step in the history, however often the typing pauses.
    setParams(changed, { replace: name === 'query' && params.has(name), flushSync: true });
  }

  return { params, setParams, setFilter, clearFilters: () => setParams({}) };
}
