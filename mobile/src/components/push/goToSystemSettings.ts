import { showToast } from '@/store/toast';
import { openSystemSettings } from '@/config/systemSettings';
import { i18n } from '@/i18n/i18n';

export function goToSystemSettings(): void {
  openSystemSettings().catch(() => {
    showToast({ message: i18n.t('push:denied.failure'), tone: 'failure' });
  });
}
