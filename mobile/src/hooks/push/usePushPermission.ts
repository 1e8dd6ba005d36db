import { pushChannel } from '@/config/pushChannel';
import { usePushState } from '@/push/pushState';

export function usePushPermission() {
  return usePushState(({ permission }) => (pushChannel ? permission : 'noChannel'));
}
