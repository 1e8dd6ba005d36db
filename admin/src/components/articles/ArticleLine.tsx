import type { Article } from '@vrelo/core';
import { Star, Zap } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllSources } from '../../hooks/sources/useAllSources';
import { Badge } from '../ui/Badge';
import { Moment } from '../ui/Moment';
import { OutsideLink } from '../ui/OutsideLink';
import { SourceMark } from '../ui/SourceMark';
import { Thumbnail } from './Thumbnail';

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
          <Moment time={article.publishedAt} />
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
