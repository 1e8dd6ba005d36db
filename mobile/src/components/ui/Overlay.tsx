import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '@/hooks/theme';
import { GUTTER } from '@/theme/tokens';
import { Button, IconButton } from './Button';
import { InlineError } from './Notice';
import { Text, TextScroller } from './Text';

interface OverlayProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Another screen does not close it: its owner hides it until the reader is back. */
  returnsWithScreen?: boolean;
  /** Places the content on the screen. */
  className: string;
  children: ReactNode;
}

/** Content over the dimmed screen. Back, Escape or a tap beside it closes it. */
export function Overlay({
  isOpen,
  title,
  onClose,
  returnsWithScreen,
  className,
  children,
}: OverlayProps) {
  const { top, left, right } = useSafeAreaInsets();
  const screen = use(NavigationContext);

  // A link or a tapped push opens another screen, which a modal would go on covering.
  useEffect(
    () => (isOpen && !returnsWithScreen ? screen?.addListener('blur', onClose) : undefined),
    [screen, isOpen, returnsWithScreen, onClose],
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

type SheetProps = Omit<OverlayProps, 'className'>;

/** A panel at the bottom of the screen, as tall as its content, which scrolls when it must. */
export function Sheet({ children, ...props }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const titleVariant = useHasLargeText() ? 'compactTitle' : 'section';
  const scroller = useRef<ScrollView>(null);
  // A hidden modal drops its content, and with it the reader's place.
  const offset = useRef(0);
  return (
    <Overlay className="justify-end" {...props}>
      <View className="mt-12 w-full max-w-column shrink rounded-t-card bg-card">
        <View className="flex-row items-center gap-3 py-3 pl-4 pr-3.5">
          <Text role="heading" aria-level={2} variant={titleVariant} className="flex-1">
            {props.title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={props.onClose} />
        </View>
        <TextScroller
          ref={scroller}
          className="grow-0"
          contentContainerStyle={{ paddingBottom: bottom + GUTTER }}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
          onLayout={() => scroller.current?.scrollTo({ y: offset.current, animated: false })}
        >
          {children}
        </TextScroller>
      </View>
    </Overlay>
  );
}

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** While the confirmed action runs, the dialog can be neither answered nor closed. */
  isBusy?: boolean;
  error?: string;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isOpen, title, message, confirmLabel, onConfirm, onCancel, isBusy, error } = props;
  const { t } = useTranslation();
  const titleVariant = useHasLargeText() ? 'headline' : 'lead';
  const close = () => {
    if (!isBusy) onCancel();
  };
  return (
    <Overlay isOpen={isOpen} title={title} onClose={close} className="justify-center">
      <View className="my-6 w-11/12 max-w-[360px] shrink rounded-card bg-card">
        <TextScroller className="grow-0" contentContainerClassName="gap-2 px-5 pt-6">
          <Text role="heading" aria-level={2} variant={titleVariant}>
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
        </TextScroller>
        {/* Reversed, so that the dialog's first focus falls on the harmless answer. */}
        <View className="flex-col-reverse gap-2 px-5 pb-3 pt-4">
          <Button kind="plain" label={t('cancel')} disabled={isBusy} onPress={onCancel} />
          <Button kind="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          {error !== undefined && <InlineError message={error} />}
        </View>
      </View>
    </Overlay>
  );
}
