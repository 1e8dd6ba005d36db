import type { Article, ListedArticle } from '@vrelo/core';
import { clsx } from 'clsx';
import { Layers, Star, Zap } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useAllSources } from '../../hooks/sources';
import { Badge } from '../ui/Badge';
import { OutsideLink } from '../ui/Links';
import { SourceMark } from '../ui/SourceMark';
import { TimeAgo } from '../ui/TimeAgo';
import { tinted } from '../ui/tone';
import { CATEGORY_ICONS } from './CategoryPill';

interface ArticleLineProps {
  article: Article;
  /** Joins the details under the headline. */
  children?: ReactNode;
}

export function ArticleLine({ article, children }: ArticleLineProps) {
  const { t } = useTranslation('articles');
  const source = useAllSources().data?.find(({ id }) => id === article.sourceId);
  return (
    <div className="flex items-center gap-4">
      <Thumbnail article={article} />
      <div className="min-w-0">
        <OutsideLink url={article.url} className="font-semibold">
          {article.title}
        </OutsideLink>
        <div className="mt-1 flex min-h-6 flex-wrap items-center gap-x-2.5 gap-y-0.5 text-xs text-muted">
          <span className="inline-flex items-center gap-1.5 font-semibold text-ink [overflow-wrap:anywhere]">
            {source && <SourceMark source={source} size={16} />}
            {source?.name ?? article.sourceId}
          </span>
          <TimeAgo time={article.publishedAt} />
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
        'relative grid size-14 shrink-0 place-items-center overflow-hidden rounded-lg max-sm:hidden',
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

interface TopicLinkProps {
  article: ListedArticle;
}

export function TopicLink({ article: { topicId, topicTitle } }: TopicLinkProps) {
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
      <span className="truncate">{topicTitle}</span>
    </Link>
  );
}
