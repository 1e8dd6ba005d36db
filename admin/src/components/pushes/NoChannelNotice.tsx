import { useTranslation } from 'react-i18next';
import { usePushReach } from '../../hooks/pushes/usePushReach';
import { Callout } from '../ui/Callout';

export function NoChannelNotice() {
  const { t } = useTranslation('refusals');
  const { data } = usePushReach();
  return data?.hasChannel === false && <Callout tone="caution">{t('reasons.noChannel')}</Callout>;
}
