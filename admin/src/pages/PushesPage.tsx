import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleTaskDialog, type ArticleTask } from '../components/articles/ArticleTaskDialog';
import { Page } from '../components/layout/Page';
import { NoChannelNotice } from '../components/pushes/Audience';
import { NoPushes, PushTable } from '../components/pushes/PushTable';
import { Card } from '../components/ui/Card';
import { Loaded, RefreshButton } from '../components/ui/Loaded';
import { Pager } from '../components/ui/Pager';
import { usePushHistory, usePushReach } from '../hooks/pushes';

export function PushesPage() {
  const { t } = useTranslation(['pushes', 'common']);
  const { query, pager } = usePushHistory();
  const reach = usePushReach().data;
  const [task, setTask] = useState<ArticleTask | null>(null);
  const listeners = reach?.hasChannel && (
    <p className="text-muted">{t('reach', { count: reach.devices })}</p>
  );
  return (
    <Page
      title={t('common:pages.pushes')}
      subtitle={t('subtitle')}
      actions={<RefreshButton query={query} />}
    >
      <NoChannelNotice />
      <Card title={t('history.title')} action={listeners} isFlush>
        <Loaded query={query}>
          {({ rows }) =>
            rows.length > 0 ? <PushTable pushes={rows} onTask={setTask} /> : <NoPushes />
          }
        </Loaded>
        <Pager {...pager} />
      </Card>
      {task && <ArticleTaskDialog {...task} onClose={() => setTask(null)} />}
    </Page>
  );
}
