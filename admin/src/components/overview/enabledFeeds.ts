import type { Overview } from '@vrelo/core';

/** The feeds of the last run, less those whose source has been disabled since. */
export function enabledFeeds({ lastIngestion, sources }: Overview) {
  return (lastIngestion?.feeds ?? []).flatMap((health) => {
    const source = sources.find(({ id }) => id === health.sourceId);
    return source?.enabled ? [{ ...health, source }] : [];
  });
}
