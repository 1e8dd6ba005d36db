import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/theme';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TextScroller } from './TextScroller';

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
