import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';

export function useIsInForeground(): boolean {
  return useDevice((device) => device.isInForeground);
}

/** Data saver is on, and the network may be paid for by the megabyte. */
export function useIsSavingData(): boolean {
  const dataSaver = usePreferences((preferences) => preferences.dataSaver);
  return useNetwork(({ isMetered }) => dataSaver && isMetered !== false);
}

export function useReaderLanguage() {
  const chosen = usePreferences((preferences) => preferences.language);
  return useDevice(({ language }) => chosen ?? language);
}

function watchKeyboard(onChange: () => void) {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const listeners = events.map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
