import { clsx } from 'clsx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useHasLargeText } from '@/hooks/theme';
import type { ColourRole } from '@/theme/tokens';
import { Button } from './Button';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';

export interface NoticeProps {
  icon: IconName;
  tone?: ColourRole;
  title: string;
  detail?: string;
  /** Without the icon and the wide margins. */
  isCompact?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Replaces content that is empty or failed, and says what to do next. */
export function Notice({
  icon,
  tone = 'muted',
  title,
  detail,
  isCompact = false,
  action,
}: NoticeProps) {
  // With large text, the disc and the margins would push the action out of sight.
  const isPlain = useHasLargeText() || isCompact;
  return (
    <View
      className={clsx('grow items-center justify-center gap-1', isPlain ? 'p-4' : 'px-8 py-10')}
    >
      {!isPlain && <IconDisc icon={icon} size="large" tone={tone} />}
      <Text
        role="status"
        aria-live="polite"
        variant={isPlain ? 'headline' : 'lead'}
        className="mt-3 max-w-full text-center"
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" tone="muted" className="max-w-full text-center">
          {detail}
        </Text>
      )}
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

interface RetryNoticeProps extends Pick<NoticeProps, 'title' | 'detail'> {
  onRetry: () => void;
}

/** Replaces content that could not be loaded. */
export function RetryNotice({ onRetry, ...text }: RetryNoticeProps) {
  const { t } = useTranslation();
  return <Notice icon="cloud-offline" action={{ label: t('retry'), onPress: onRetry }} {...text} />;
}

interface InlineErrorProps {
  message: string;
}

/** What went wrong, beside the control that it concerns. */
export function InlineError({ message }: InlineErrorProps) {
  // A browser reads an alert out by itself; a phone must be asked.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="alert-circle" size={18} tone="danger-ink" />
      <Text role="alert" variant="detail" tone="danger-ink" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface InlineRetryProps {
  message: string;
  onRetry: () => void;
}

/** Replaces one part of a screen that could not be loaded. */
export function InlineRetry({ message, onRetry }: InlineRetryProps) {
  const { t } = useTranslation();
  return (
    <View className="items-center rounded-control bg-subtle px-4 pb-1 pt-4">
      <Text variant="detail" tone="muted" className="max-w-full text-center">
        {message}
      </Text>
      <Button kind="plain" label={t('retry')} onPress={onRetry} />
    </View>
  );
}
