import { Plus, Rss } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceProfile } from '../api/sources';
import { Page } from '../components/layout/Page';
import { SourceBrowser } from '../components/sources/SourceBrowser';
import { SourceDialog } from '../components/sources/SourceDialog';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { Notice } from '../components/ui/Notice';
import { useSourceProfiles } from '../hooks/sources';

export function SourcesPage() {
  const { t } = useTranslation(['sources', 'common']);
  const query = useSourceProfiles();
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
      {form && (
        <SourceDialog
          source={form === 'new' ? null : form}
          allSources={query.data ?? []}
          onClose={() => setForm(null)}
        />
      )}
    </Page>
  );
}
