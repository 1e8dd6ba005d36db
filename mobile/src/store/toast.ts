import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'failure';
  action?: { label: string; onPress: () => void };
}

export const useShownToast = create<Toast | null>(() => null);

/** Says briefly what happened, in place of any earlier toast. A tap dismisses it. */
export function showToast(toast: Toast): void {
  useShownToast.setState(toast, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export const hideToast = () => useShownToast.setState(null, true);
