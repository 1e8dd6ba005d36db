import { useTranslation } from 'react-i18next';
import { Notice, type NoticeProps } from './Notice';

interface RetryNoticeProps extends Pick<NoticeProps, 'title' | 'detail'> {
  onRetry: () => void;
}

/** Stands in for content that could not be loaded. */
export function RetryNotice({ onRetry, ...text }: RetryNoticeProps) {
  const { t } = useTranslation();
  return <Notice icon="cloud-offline" action={{ label: t('retry'), onPress: onRetry }} {...text} />;
}
