import type { Topic } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

export function StatusBadge({ status }: Pick<Topic, 'status'>) {
  const { t } = useTranslation('topics');
  return <Badge tone={status === 'active' ? 'good' : 'muted'}>{t(`status.${status}`)}</Badge>;
}
