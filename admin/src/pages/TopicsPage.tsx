import { topicSchema } from '@vrelo/core';
import { Layers, Plus, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Page } from '../components/layout/Page';
import { NewTopicDialog } from '../components/topics/NewTopicDialog';
import { TopicTable } from '../components/topics/TopicTable';
import type { TopicTask } from '../components/topics/topicTask';
import { TopicTaskDialog } from '../components/topics/TopicTaskDialog';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { Notice } from '../components/ui/Notice';
import { Pager } from '../components/ui/Pager';
import { SearchField } from '../components/ui/SearchField';
import { SelectField } from '../components/ui/SelectField';
import { useTopicFilter } from '../hooks/useTopicFilter';
import { useTopicListing } from '../hooks/useTopicListing';

export function TopicsPage() {
  const { t } = useTranslation(['topics', 'common']);
  const navigate = useNavigate();
  const { filter, setFilter } = useTopicFilter();
  const { query, pager } = useTopicListing(filter);
  const [task, setTask] = useState<TopicTask | null>(null);
  const [isCreating, setCreating] = useState(false);

  const create = (
    <Button icon={Plus} onClick={() => setCreating(true)}>
      {t('create.action')}
    </Button>
  );
  const nothing =
    filter.query || filter.status ? (
      <Notice icon={SearchX} title={t('noMatch.title')} hint={t('noMatch.hint')} />
    ) : (
      <Notice icon={Layers} title={t('empty.title')} hint={t('empty.hint')} />
    );

  return (
    <Page title={t('common:pages.topics')} subtitle={t('subtitle')} actions={create}>
      <Card isFlush>
        <div role="search" className="flex flex-wrap gap-3 border-b p-4 sm:px-6">
          <SearchField
            label={t('search')}
            query={filter.query}
            onSearch={(text) => setFilter('query', text)}
            className="flex-[8_1_18rem]"
          />
          <SelectField
            label={t('columns.status')}
            isLabelHidden
            value={filter.status ?? ''}
            onChange={(event) => setFilter('status', event.target.value)}
            className="flex-[1_1_11rem]"
          >
            <option value="">{t('status.any')}</option>
            {topicSchema.shape.status.options.map((status) => (
              <option key={status} value={status}>
                {t(`status.${status}`)}
              </option>
            ))}
          </SelectField>
        </div>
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
