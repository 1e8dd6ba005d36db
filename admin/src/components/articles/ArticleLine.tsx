import type { Article, ListedArticle } from '@vrelo/core';
import { clsx } from 'clsx';
import { Layers, Merge, Star, Zap } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useAllSources } from '../../hooks/sources';
import { Badge } from '../ui/Badge';
import { OutsideLink } from '../ui/Links';
import { SourceMark } from '../ui/SourceMark';
import { ElapsedTime } from '../ui/ElapsedTime';
import { tinted } from '../ui/tone';
import type { TaskButtonProps } from './ArticleTaskDialog';
import { CATEGORY_ICONS } from './CategoryPill';

interface ArticleLineProps {
  article: Article;
  /** Joins the details under the headline. */
  children?: ReactNode;
  /** Leaves out the picture. */
  isPlain?: boolean;
}

export function ArticleLine({ article, children, isPlain }: ArticleLineProps) {
  const { t } = useTranslation('articles');
  const source = useAllSources().data?.find(({ id }) => id === article.sourceId);
  return (
    <div className="flex items-center gap-4">
      {!isPlain && <Thumbnail article={article} />}
      <div className="min-w-0">
        <OutsideLink url={article.url} className="font-semibold">
          {article.title}
        </OutsideLink>
        <div className="mt-1 flex min-h-6 flex-wrap items-center gap-x-2.5 gap-y-1 text-xs text-muted">
          <span className="inline-flex items-center gap-1.5 font-semibold text-ink [overflow-wrap:anywhere]">
            {source && <SourceMark source={source} size={16} />}
            {source?.name ?? article.sourceId}
          </span>
          <ElapsedTime time={article.publishedAt} />
          {source?.enabled === false && <Badge tone="caution">{t('sourceDisabled')}</Badge>}
          {article.isBreaking && (
            <Badge tone="bad" icon={Zap}>
              {t('flags.isBreaking')}
            </Badge>
          )}
          {article.isTop && (
            <Badge tone="accent" icon={Star}>
              {t('flags.isTop')}
            </Badge>
          )}
          {children}
        </div>
      </div>
    </div>
  );
}

interface ThumbnailProps {
  article: Pick<Article, 'imageUrl' | 'category'>;
}

export function Thumbnail({ article: { imageUrl, category } }: ThumbnailProps) {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const Icon = CATEGORY_ICONS[category];
  return (
    <span
      className={clsx(
        'relative grid size-14 shrink-0 place-items-center overflow-hidden rounded-lg cramped:hidden max-sm:hidden',
        tinted(category),
      )}
    >
      <Icon className="size-5" />
      {imageUrl && imageUrl !== brokenUrl && (
        <img
          alt=""
          loading="lazy"
          referrerPolicy="no-referrer"
          src={imageUrl}
          onError={() => setBrokenUrl(imageUrl)}
          className="absolute size-full object-cover"
        />
      )}
    </span>
  );
}

const LOGOS_SHOWN = 3;

/** The other sources of the article's event, as its card in the app shows them. Opens the reports. */
export function EventButton({ article, onTask }: TaskButtonProps) {
  const { t } = useTranslation('articles', { keyPrefix: 'event' });
  const otherIds = article.eventSourceIds.filter((id) => id !== article.sourceId);
  const others = useAllSources().data?.filter(({ id }) => otherIds.includes(id)) ?? [];
  const label = t('open', { count: otherIds.length + 1 });
  return (
    <button
      type="button"
      title={label}
      aria-label={otherIds.length > 0 ? `${label} (+${otherIds.length})` : label}
      onClick={() => onTask({ kind: 'openEvent', article })}
      className={clsx(
        'inline-flex min-h-6 items-center gap-0.5 rounded-full px-2 font-bold hover:ring-1 hover:ring-accent',
        tinted(otherIds.length > 0 ? 'accent' : 'muted'),
      )}
    >
      {others.slice(0, LOGOS_SHOWN).map((source) => (
        <SourceMark key={source.id} source={source} size={14} />
      ))}
      {otherIds.length > 0 ? (
        <span className="ml-0.5">+{otherIds.length}</span>
      ) : (
        <Merge className="size-3.5" />
      )}
    </button>
  );
}

interface TopicLinkProps {
  article: ListedArticle;
  /** Says only "Topic", where its title would mostly repeat the headline. */
  isShort?: boolean;
}

export function TopicLink({ article: { topicId, topicTitle }, isShort }: TopicLinkProps) {
  const { t } = useTranslation('articles');
  if (!topicId || !topicTitle) return null;
  const label = t('topic', { title: topicTitle });
  return (
    <Link
      to={`/topics/${topicId}`}
      title={label}
      aria-label={label}
      className="inline-grid min-h-6 max-w-56 grid-flow-col items-center gap-1 rounded font-medium text-accent hover:underline"
    >
      <Layers className="size-3.5" />
      <span className="truncate">{isShort ? t('inTopic') : topicTitle}</span>
    </Link>
  );
}
