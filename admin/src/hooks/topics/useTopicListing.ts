import type { TopicFilter } from '@vrelo/core';
import { readTopicPage } from '../../api/topics';
import { usePagedRows } from '../usePagedRows';

export function useTopicListing(filter: Omit<TopicFilter, 'after'>) {
  return usePagedRows(['topics', filter], (after: TopicFilter['after']) =>
    readTopicPage({ ...filter, after }),
  );
}
