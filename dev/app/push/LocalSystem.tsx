import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LockScreen } from './LockScreen';
import { useTray } from './notifications';
import { PermissionPrompt } from './PermissionPrompt';
import { useSystemWindow } from './systemPermission';
import { SystemSettings } from './SystemSettings';

interface LocalSystemProps {
  children?: ReactNode;
}

/** Draws around the app what a phone's system would: its lock screen, prompt and settings. */
export function LocalSystem({ children }: LocalSystemProps) {
  const { phase, pushes } = useTray();
  const window = useSystemWindow();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {phase === 'locked' && <LockScreen pushes={pushes} />}
      {phase === 'running' && children}
      {window === 'prompt' && <PermissionPrompt />}
      {window === 'settings' && <SystemSettings />}
    </SafeAreaProvider>
  );
}
