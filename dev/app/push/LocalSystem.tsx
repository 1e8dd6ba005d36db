import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LockScreen } from './LockScreen';
import { useTray } from './notifications';
import { PermissionPrompt } from './PermissionPrompt';
import { PushBanner } from './PushBanner';
import { useSystemWindow } from './systemPermission';
import { SystemSettings } from './SystemSettings';

interface LocalSystemProps {
  children?: ReactNode;
}

/** Draws around the app what a phone's system would: notifications, its prompt and its settings. */
export function LocalSystem({ children }: LocalSystemProps) {
  const { phase, pushes } = useTray();
  const window = useSystemWindow();
  const [newest] = pushes;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {phase === 'locked' && <LockScreen pushes={pushes} />}
      {phase === 'running' && children}
      {phase === 'running' && newest && (
        <View
          role="alert"
          className="absolute w-full max-w-column self-center px-4 py-2"
          style={{ top: initialWindowMetrics?.insets.top ?? 0 }}
        >
          <PushBanner push={newest} othersCount={pushes.length - 1} />
        </View>
      )}
      {window === 'prompt' && <PermissionPrompt />}
      {window === 'settings' && <SystemSettings />}
    </SafeAreaProvider>
  );
}
