import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePushPermission } from '@/hooks/push';
import { WelcomeScreen } from './screens/WelcomeScreen';

interface FirstLaunchProps {
  children: ReactNode;
}

/** The app runs unseen behind the explainer, so the news loads and no link is lost meanwhile. */
export function FirstLaunch({ children }: FirstLaunchProps) {
  const isExplaining = usePushPermission() === 'unasked';
  return (
    <>
      <View aria-hidden={isExplaining} className={clsx('flex-1', isExplaining && 'invisible')}>
        {children}
      </View>
      {isExplaining && (
        <View className="absolute inset-0">
          <WelcomeScreen />
        </View>
      )}
    </>
  );
}
