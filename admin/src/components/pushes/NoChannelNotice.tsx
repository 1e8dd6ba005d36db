import { useTranslation } from 'react-i18next';
import { usePushReach } from '../../hooks/usePushReach';
import { Callout } from '../ui/Callout';

export function NoChannelNotice() {
  const { t } = useTranslation('pushes');
  const { data } = usePushReach();
  return data?.hasChannel === false && <Callout tone="caution">{t('refusals.noChannel')}</Callout>;
}
