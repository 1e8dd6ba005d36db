import type { Overview } from '@vrelo/core';
import { Bell, Clock, Newspaper, Rss } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatNumber';
import { Moment } from '../ui/Moment';
import { enabledFeeds } from './enabledFeeds';
import { StatCard } from './StatCard';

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
        figure={lastIngestion ? <Moment time={lastIngestion.startedAt} /> : t('ingestion.never')}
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
        detail={t('pushes.deliveries', { count: pushesToday.recipients })}
      />
    </div>
  );
}
