import { Layers } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Navigate, useParams } from 'react-router';
import { Page } from '../components/layout/Page';
import { TopicDetails } from '../components/topics/TopicDetails';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { Notice } from '../components/ui/Notice';
import { PageLink } from '../components/ui/Links';
import { useOpenedFrom, useTopicById } from '../hooks/topics';

export function TopicPage() {
  const { t } = useTranslation('topics');
  const { id = '' } = useParams();
  const query = useTopicById(id);
  const openedFrom = useOpenedFrom();

  const topic = query.data;
  if (topic?.mergedInto)
    return <Navigate to={`/topics/${topic.mergedInto}`} state={openedFrom} replace />;
  const listAddress = `/topics${openedFrom.listSearch}`;
  if (topic) return <TopicDetails key={id} topic={topic} listAddress={listAddress} />;
  return (
    <Page title={t('columns.topic')}>
      <Card isFlush>
        <Loaded query={query}>
          {() => (
            <Notice icon={Layers} title={t('gone')}>
              <PageLink to={listAddress}>{t('all')}</PageLink>
            </Notice>
          )}
        </Loaded>
      </Card>
    </Page>
  );
}
