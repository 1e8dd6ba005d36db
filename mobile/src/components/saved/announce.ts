import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n/i18n';
import type { Outcome, Removal } from '@/library/Shelf';

/** A success needs no words: the control that was pressed shows it. */
export function announceFailure(outcome: Outcome): void {
  if (outcome !== 'done') showToast({ message: i18n.t(`saved:${outcome}`), tone: 'failure' });
}

export function announceRemoval({ outcome, undo }: Removal, what: 'unsaved' | 'unfollowed'): void {
  announceFailure(outcome);
  if (!undo) return;
  showToast({
    message: i18n.t(`saved:${what}`),
    action: { label: i18n.t('saved:undo'), onPress: () => void undo().then(announceFailure) },
  });
}
