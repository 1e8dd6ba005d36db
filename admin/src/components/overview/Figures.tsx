import type { Overview } from '@vrelo/core';
import { Bell, Clock, Newspaper, Rss } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { formatNumber } from '../../i18n/i18n';
import { IconTile, type IconTileProps } from '../ui/Badge';
import { ElapsedTime } from '../ui/ElapsedTime';
import { enabledFeeds } from './Health';

interface FiguresProps {
  overview: Overview;
}

export function Figures({ overview }: FiguresProps) {
  const { t, i18n } = useTranslation('overview');
  const { lastIngestion, sources, articlesToday, activeTopicCount, pushesToday } = overview;
  const articleCount = Object.values(articlesToday).reduce((sum, count) => sum + count, 0);
  const feeds = enabledFeeds(overview);
  const working = feeds.filter(({ failure }) => !failure).length;
  return (
    <div className="grid grid-cols-2 gap-4 sm:gap-6 xl:grid-cols-4">
      <StatCard
        to="/articles"
        icon={Newspaper}
        tone="accent"
        label={t('articlesToday')}
        figure={formatNumber(articleCount, i18n.language)}
        detail={t('activeTopics', { count: activeTopicCount })}
      />
      <StatCard
        to="/articles"
        icon={Clock}
        tone="bih"
        label={t('ingestion.label')}
        figure={
          lastIngestion ? <ElapsedTime time={lastIngestion.startedAt} /> : t('ingestion.never')
        }
        detail={t('ingestion.added', { count: lastIngestion?.addedCount ?? 0 })}
      />
      <StatCard
        to={working < feeds.length ? '/sources?show=failing' : '/sources'}
        icon={Rss}
        tone={working < feeds.length ? 'bad' : 'good'}
        label={t('feeds.label')}
        figure={t('feeds.working', { working, total: feeds.length })}
        detail={t('feeds.enabledSources', {
          count: sources.filter(({ enabled }) => enabled).length,
        })}
      />
      <StatCard
        to="/pushes"
        icon={Bell}
        tone="sport"
        label={t('pushes.label')}
        figure={formatNumber(pushesToday.count, i18n.language)}
        detail={t('pushes.messages', { count: pushesToday.recipients })}
      />
    </div>
  );
}

interface StatCardProps extends IconTileProps {
  to: string;
  label: string;
  figure: ReactNode;
  detail: string;
}

function StatCard({ to, label, figure, detail, ...tile }: StatCardProps) {
  return (
    <Link
      to={to}
      className="row-span-3 grid grid-rows-subgrid gap-0 rounded-xl border bg-card p-4 shadow-sm hover:border-accent sm:p-5"
    >
      <div className="flex gap-3 sm:items-center">
        <div className="max-sm:hidden">
          <IconTile {...tile} />
        </div>
        <p className="font-medium text-muted">{label}</p>
      </div>
      <p className="mt-3 text-xl font-bold *:whitespace-normal sm:text-2xl">{figure}</p>
      <p className="mt-1 text-xs text-muted">{detail}</p>
    </Link>
  );
}
