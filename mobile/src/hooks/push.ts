import { pushChannel } from '@/config/pushChannel';
import { openSystemSettings } from '@/config/systemSettings';
import { i18n } from '@/i18n/i18n';
import { usePushState } from '@/push/pushState';
import { showToast } from '@/store/toast';

export function usePushPermission() {
  return usePushState(({ permission }) => (pushChannel ? permission : 'noChannel'));
}

export function goToSystemSettings(): void {
  openSystemSettings().catch(() => {
    showToast({ message: i18n.t('push:denied.failure'), tone: 'failure' });
  });
}
