import { Compass, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/layout/Page';
import { Button } from '../components/ui/Button';
import { PageLink } from '../components/ui/Links';
import { Notice } from '../components/ui/Notice';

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

export function CrashPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('console')}>
      <Notice icon={TriangleAlert} tone="bad" title={t('crash.title')}>
        <Button onClick={() => location.reload()}>{t('crash.action')}</Button>
      </Notice>
    </Page>
  );
}
