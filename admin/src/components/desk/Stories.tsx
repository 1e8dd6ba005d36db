import { pointsSchema, type Desk, type DeskEntry } from '@vrelo/core';
import { clsx } from 'clsx';
import { sum } from 'es-toolkit';
import { BellRing, Newspaper, TrendingUp, Zap } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlagButtons } from '../articles/ArticleActions';
import { ArticleLine, EventButton, Thumbnail, TopicLink } from '../articles/ArticleLine';
import type { OnTask } from '../articles/ArticleTaskDialog';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { PageLink } from '../ui/Links';
import { Notice } from '../ui/Notice';
import { ElapsedTime } from '../ui/ElapsedTime';

interface BannerProps {
  entry: DeskEntry | null;
  onTask: OnTask;
}

export function Banner({ entry, onTask }: BannerProps) {
  const { t } = useTranslation('desk', { keyPrefix: 'banner' });
  return (
    <section
      aria-label={t('title')}
      className={clsx(
        'overflow-hidden rounded-xl border',
        entry ? 'border-danger bg-card shadow-sm' : 'border-dashed border-edge/60',
      )}
    >
      <div
        className={clsx(
          'flex flex-wrap items-center gap-x-2 px-4 sm:px-6',
          entry ? 'bg-danger py-2 text-on-danger' : 'py-3 text-muted',
        )}
      >
        <Zap className="size-4" fill={entry ? 'currentColor' : 'none'} />
        <h2 className="mr-2 font-bold">{t('title')}</h2>
        {!entry && <p>{t('none')}</p>}
      </div>
      {entry && (
        <div className="px-4 py-3 sm:px-6">
          <Story entry={entry} onTask={onTask} />
        </div>
      )}
    </section>
  );
}

interface TopStoriesProps {
  stories: Desk['topStories'];
  onTask: OnTask;
}

export function TopStories({ stories, onTask }: TopStoriesProps) {
  const { t } = useTranslation(['desk', 'articles']);
  return (
    <Card title={t('top.title')} hint={t('top.hint')} isFlush>
      {stories.length === 0 && (
        <Notice icon={Newspaper} title={t('top.none')} hint={t('articles:none.hint')}>
          <PageLink to="/sources">{t('articles:none.action')}</PageLink>
        </Notice>
      )}
      <ol aria-label={t('top.title')} className="divide-y">
        {stories.map((story, index) => (
          <li key={story.article.id} className="flex gap-3 px-4 py-3 sm:items-center sm:px-6">
            <span aria-hidden className="w-6 shrink-0 text-lg font-bold leading-5 text-accent">
              {index + 1}
            </span>
            <Story
              entry={story}
              onTask={onTask}
              note={<Points story={story} first={stories[0] ?? story} />}
            />
          </li>
        ))}
      </ol>
    </Card>
  );
}

type TopStory = Desk['topStories'][number];

const totalOf = ({ points }: TopStory) => sum(Object.values(points));

interface PointsProps {
  story: TopStory;
  first: TopStory;
}

/** Why a story ranks where it does. */
function Points({ story, first }: PointsProps) {
  const { t } = useTranslation('desk', { keyPrefix: 'points' });
  const { points, article } = story;
  const reasons = pointsSchema
    .keyof()
    .options.filter((reason) => points[reason] > 0)
    .map((reason) => t(reason, { points: points[reason], count: article.sourceCount }));
  return (
    <p className="mt-1 text-xs text-muted">
      <b className="text-ink">{t('total', { count: totalOf(story) })}</b> {reasons.join(' + ')}
      {totalOf(story) > totalOf(first) && <span className="block">{t('afterBanner')}</span>}
    </p>
  );
}

interface RisingProps {
  events: Desk['rising'];
  onTask: OnTask;
}

export function Rising({ events, onTask }: RisingProps) {
  const { t } = useTranslation('desk', { keyPrefix: 'rising' });
  const gainOf = (count: number) => (
    <p className="mt-1 flex items-center gap-1.5 text-xs font-bold text-good">
      <TrendingUp className="size-3.5" />
      {t('gained', { count })}
    </p>
  );
  return (
    <Card title={t('title')} hint={t('hint')} isFlush>
      {events.length === 0 && <Notice icon={TrendingUp} tone="muted" title={t('none')} />}
      <ol aria-label={t('title')} className="divide-y">
        {events.map((event) => (
          <li key={event.article.id} className="px-4 py-3 sm:px-6">
            <Story entry={event} onTask={onTask} note={gainOf(event.gained)} />
          </li>
        ))}
      </ol>
    </Card>
  );
}

interface StoryProps {
  entry: DeskEntry;
  note?: ReactNode;
  onTask: OnTask;
}

/** Its buttons stand beside the headline where there is room, and else beside the note. */
function Story({ entry: { article, pushedAt }, note, onTask }: StoryProps) {
  const { t } = useTranslation('desk');
  return (
    <div className="min-w-0 grow [container-type:inline-size]">
      <div className="grid grid-cols-[auto_minmax(0,1fr)_auto] items-center gap-x-4 cramped:gap-x-0">
        <div className="row-span-2">
          <Thumbnail article={article} />
        </div>
        <div className="self-end cramped:col-span-2 cramped:mb-1">
          <ArticleLine article={article} isPlain>
            <EventButton article={article} onTask={onTask} />
            <TopicLink article={article} isShort />
            {pushedAt !== null && (
              <Badge tone="good" icon={BellRing}>
                {t('pushed')} <ElapsedTime time={pushedAt} />
              </Badge>
            )}
          </ArticleLine>
        </div>
        <div className="col-start-2 self-start cramped:self-center">{note}</div>
        <div className="col-start-3 row-start-1 row-end-3 -mr-3 flex cramped:-mb-1 cramped:-mr-2 cramped:row-start-2 cramped:ml-2">
          <FlagButtons article={article} onTask={onTask} />
        </div>
      </div>
    </div>
  );
}
