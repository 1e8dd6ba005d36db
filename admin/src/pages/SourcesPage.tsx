import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@vrelo/core';
import { Plus, Rss } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readSourceProfiles, type SourceProfile } from '../api/sourceProfiles';
import { Page } from '../components/layout/Page';
import { SourceBrowser } from '../components/sources/SourceBrowser';
import { SourceDialog } from '../components/sources/SourceDialog';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { Notice } from '../components/ui/Notice';

export function SourcesPage() {
  const { t } = useTranslation(['sources', 'common']);
  const query = useQuery({
    queryKey: ['sourceProfiles'],
    queryFn: readSourceProfiles,
    refetchInterval: MINUTE,
  });
  const [form, setForm] = useState<SourceProfile | 'new' | null>(null);

  const add = (
    <Button icon={Plus} onClick={() => setForm('new')}>
      {t('add')}
    </Button>
  );
  return (
    <Page title={t('common:pages.sources')} subtitle={t('subtitle')} actions={add}>
      <Card isFlush>
        <Loaded query={query}>
          {(sources) =>
            sources.length > 0 ? (
              <SourceBrowser sources={sources} onEdit={setForm} />
            ) : (
              <Notice icon={Rss} title={t('empty.all')} hint={t('empty.hint')} />
            )
          }
        </Loaded>
      </Card>
      {form && <SourceDialog source={form === 'new' ? null : form} onClose={() => setForm(null)} />}
    </Page>
  );
}
