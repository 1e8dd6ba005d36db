import { Layers, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Page } from '../components/layout/Page';
import { NewTopicDialog } from '../components/topics/NewTopicDialog';
import { TopicFilters } from '../components/topics/TopicFilters';
import { TopicTable } from '../components/topics/TopicTable';
import { TopicTaskDialog, type TopicTask } from '../components/topics/TopicTaskDialog';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { NoMatch } from '../components/ui/Filters';
import { Notice } from '../components/ui/Notice';
import { Pager } from '../components/ui/Pager';
import { useTopicListing } from '../hooks/topics';

export function TopicsPage() {
  const { t } = useTranslation(['topics', 'common']);
  const navigate = useNavigate();
  const listing = useTopicListing();
  const { query, pager, filter, clearFilters } = listing;
  const [task, setTask] = useState<TopicTask | null>(null);
  const [isCreating, setCreating] = useState(false);

  const create = (
    <Button icon={Plus} onClick={() => setCreating(true)}>
      {t('create.action')}
    </Button>
  );
  const nothing =
    filter.query || filter.status ? (
      <NoMatch onClear={clearFilters} />
    ) : (
      <Notice icon={Layers} title={t('empty.title')} hint={t('empty.hint')} />
    );

  return (
    <Page title={t('common:pages.topics')} subtitle={t('subtitle')} actions={create}>
      <Card isFlush>
        <TopicFilters listing={listing} />
        <Loaded query={query} skeletonRows={8}>
          {({ rows }) =>
            rows.length > 0 ? <TopicTable topics={rows} onTask={setTask} /> : nothing
          }
        </Loaded>
        <Pager {...pager} />
      </Card>
      {task && <TopicTaskDialog {...task} onClose={() => setTask(null)} />}
      {isCreating && (
        <NewTopicDialog
          articles={[]}
          onDone={({ topicId }) => void navigate(`/topics/${topicId}`)}
          onClose={() => setCreating(false)}
        />
      )}
    </Page>
  );
}
