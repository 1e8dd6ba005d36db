import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, useEffect, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface OverlayProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Places the content on the screen. */
  className: string;
  children: ReactNode;
}

/** Content over the dimmed screen. Back, Escape or a tap beside it closes it. */
export function Overlay({ isOpen, title, onClose, className, children }: OverlayProps) {
  const { top, left, right } = useSafeAreaInsets();
  const screen = use(NavigationContext);

  // A link or a tapped push opens another screen, which a modal would go on covering.
  useEffect(
    () => (isOpen ? screen?.addListener('blur', onClose) : undefined),
    [screen, isOpen, onClose],
  );

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        className={clsx('flex-1 items-center', className)}
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        onAccessibilityEscape={onClose}
      >
        {/* Not a Pressable, which would take the dialog's first focus. */}
        <View
          testID="scrim"
          className="absolute inset-0 bg-scrim/60"
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // A browser would follow the touch with a click on whatever the scrim covered.
            event.preventDefault();
            onClose();
          }}
        />
        {children}
      </View>
    </Modal>
  );
}
