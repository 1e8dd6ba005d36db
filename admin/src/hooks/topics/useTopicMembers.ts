import type { Cursor } from '../../api/documents';
import { readMemberPage } from '../../api/topics';
import { usePagedRows } from '../usePagedRows';

export function useTopicMembers(id: string) {
  return usePagedRows(['members', id], (after: Cursor | null) => readMemberPage(id, after));
}
