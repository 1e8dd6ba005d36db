import { Compass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/layout/Page';
import { Notice } from '../components/ui/Notice';
import { PageLink } from '../components/ui/PageLink';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('console')}>
      <Notice icon={Compass} title={t('notFound.title')}>
        <PageLink to="/">{t('notFound.action')}</PageLink>
      </Notice>
    </Page>
  );
}
