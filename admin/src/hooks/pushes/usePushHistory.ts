import { readPushes } from '../../api/pushes';
import { usePagedRows } from '../usePagedRows';

export function usePushHistory() {
  return usePagedRows(['pushes'], readPushes);
}
