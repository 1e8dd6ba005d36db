import { DeviceEventEmitter, Platform } from 'react-native';
import * as z from 'zod';
import { create } from 'zustand';
import { randomSecret } from '@/platform/randomSecret';
import { deviceRecord, keepSettings } from '@/store/deviceRecord';

const permissionSchema = z.object({ isAllowed: z.boolean().nullable(), token: z.string() });

/** What a phone's system would remember. `isAllowed` is null until its prompt is answered. */
export const useSystemPermission = create<z.infer<typeof permissionSchema>>(() => ({
  isAllowed: null,
  token: randomSecret(),
}));

export const useSystemWindow = create<'prompt' | 'settings' | null>(() => null);

const restored = keepSettings(useSystemPermission, deviceRecord('localSystem', permissionSchema));

export async function allowedToken(): Promise<string | null> {
  await restored;
  const { isAllowed, token } = useSystemPermission.getState();
  return isAllowed ? token : null;
}

export async function register(): Promise<string | null> {
  await restored;
  if (useSystemPermission.getState().isAllowed === null) await showUntilClosed('prompt');
  return allowedToken();
}

export async function openSystemSettings(): Promise<void> {
  await showUntilClosed('settings');
  // The real settings are another app, so leaving them is a return to this one.
  if (Platform.OS === 'web') document.dispatchEvent(new Event('visibilitychange'));
  else DeviceEventEmitter.emit('appStateDidChange', { app_state: 'active' });
}

export const setAllowed = (isAllowed: boolean) => useSystemPermission.setState({ isAllowed });

export const closeSystemWindow = () => useSystemWindow.setState(null);

function showUntilClosed(window: 'prompt' | 'settings'): Promise<void> {
  useSystemWindow.setState(window);
  return new Promise((resolve) => {
    const unsubscribe = useSystemWindow.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
