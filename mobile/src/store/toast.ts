import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { i18n } from '@/i18n/i18n';
import { forgetAtSignOut } from './deviceRecord';

export interface Toast {
  message: string;
  tone?: 'failure';
  action?: { label: string; onPress: () => void };
  /** What its Undo takes back, latest first. */
  undos?: (() => void)[];
}

export const useShownToast = create<Toast | null>(() => null);
// Its Undo would bring back what the last reader removed.
forgetAtSignOut(useShownToast);

/** Says briefly what happened, in place of any earlier toast. A tap dismisses it. */
export function showToast(toast: Toast): void {
  useShownToast.setState(toast, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export const hideToast = () => useShownToast.setState(null, true);

/** Reports a removal. Those made while the toast shows share its Undo. */
export function offerUndo(message: string, undo: () => void): void {
  const undos = [undo, ...(useShownToast.getState()?.undos ?? [])];
  showToast({
    message: undos.length > 1 ? i18n.t('removed', { total: undos.length }) : message,
    action: { label: i18n.t('undo'), onPress: () => undos.forEach((takeBack) => takeBack()) },
    undos,
  });
}
