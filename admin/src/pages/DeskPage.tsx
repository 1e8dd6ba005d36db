import { Mail } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleTaskDialog, type ArticleTask } from '../components/articles/ArticleTaskDialog';
import { DigestPreview } from '../components/desk/DigestPreview';
import { Banner, Rising, TopStories } from '../components/desk/Stories';
import { Suggestions } from '../components/desk/Suggestions';
import { Page } from '../components/layout/Page';
import { LateIngestion } from '../components/overview/Health';
import { Button } from '../components/ui/Button';
import { Loaded } from '../components/ui/Loaded';
import { useDesk } from '../hooks/desk';
import { useToday } from '../hooks/time';

export function DeskPage() {
  const { t } = useTranslation(['desk', 'common']);
  const query = useDesk();
  const today = useToday();
  const [task, setTask] = useState<ArticleTask | null>(null);
  const [showsDigest, setShowsDigest] = useState(false);

  const previewDigest = (
    <Button variant="secondary" icon={Mail} onClick={() => setShowsDigest(true)}>
      {t('digest.action')}
    </Button>
  );
  return (
    <Page title={t('common:pages.desk')} subtitle={today} actions={previewDigest}>
      <Loaded query={query} skeletonRows={8} needsCard>
        {({ banner, topStories, rising, lastIngestionAt }) => (
          <div className="space-y-6">
            {lastIngestionAt !== null && <LateIngestion lastRunAt={lastIngestionAt} />}
            <Banner entry={banner} onTask={setTask} />
            <div className="grid items-start gap-6 xl:grid-cols-[minmax(0,5fr)_minmax(0,3fr)]">
              <TopStories stories={topStories} onTask={setTask} />
              <Rising events={rising} onTask={setTask} />
            </div>
            <Suggestions />
          </div>
        )}
      </Loaded>
      {task && <ArticleTaskDialog {...task} onClose={() => setTask(null)} />}
      {showsDigest && <DigestPreview onClose={() => setShowsDigest(false)} />}
    </Page>
  );
}
