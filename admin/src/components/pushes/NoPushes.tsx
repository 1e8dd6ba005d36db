import { Bell } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';
import { PageLink } from '../ui/PageLink';

export function NoPushes() {
  const { t } = useTranslation('pushes', { keyPrefix: 'none' });
  return (
    <Notice icon={Bell} title={t('title')} hint={t('hint')}>
      <PageLink to="/articles">{t('action')}</PageLink>
    </Notice>
  );
}
