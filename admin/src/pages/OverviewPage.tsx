import { useTranslation } from 'react-i18next';
import { Page } from '../components/layout/Page';
import { BadDocuments } from '../components/overview/BadDocuments';
import { CategoryChart } from '../components/overview/CategoryChart';
import { DigestFigures } from '../components/overview/DigestFigures';
import { FailingFeeds, LateIngestion } from '../components/overview/Health';
import { Figures } from '../components/overview/Figures';
import { LatestPushes } from '../components/overview/LatestPushes';
import { NoChannelNotice } from '../components/pushes/Audience';
import { Loaded } from '../components/ui/Loaded';
import { useOverview } from '../hooks/desk';
import { useToday } from '../hooks/time';

export function OverviewPage() {
  const { t } = useTranslation();
  const query = useOverview();
  const today = useToday();
  return (
    <Page title={t('pages.overview')} subtitle={today}>
      <NoChannelNotice />
      <Loaded query={query} needsCard>
        {(overview) => (
          <div className="space-y-6">
            {overview.lastIngestion && (
              <LateIngestion lastRunAt={overview.lastIngestion.startedAt} />
            )}
            <BadDocuments documents={overview.badDocuments} />
            <Figures overview={overview} />
            <div className="grid gap-6 xl:grid-cols-2">
              <CategoryChart counts={overview.articlesToday} />
              <FailingFeeds overview={overview} />
              <LatestPushes />
              <DigestFigures counts={overview.digests} />
            </div>
          </div>
        )}
      </Loaded>
    </Page>
  );
}
