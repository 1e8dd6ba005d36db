import type { ListedArticle } from '@vrelo/core';
import { X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllSources } from '../../hooks/sources/useAllSources';
import { useArticleSearch } from '../../hooks/articles/useArticleSearch';
import { Moment } from '../ui/Moment';
import { PickList } from './PickList';

interface ArticlePickerProps {
  value: ListedArticle[];
  onChange: (articles: ListedArticle[]) => void;
  /** The topic that they are going to, unless it is a new one. */
  intoId?: string;
}

export function ArticlePicker({ value, onChange, intoId }: ArticlePickerProps) {
  const { t } = useTranslation(['topics', 'articles', 'common']);
  const sources = useAllSources().data;
  const [query, setQuery] = useState('');
  const listing = useArticleSearch(query);

  const isChosen = ({ id }: ListedArticle) => value.some((chosen) => chosen.id === id);
  const toggle = (article: ListedArticle) =>
    onChange(isChosen(article) ? value.filter(({ id }) => id !== article.id) : [...value, article]);

  return (
    <>
      <PickList
        search={{ label: t('articles:search'), query, onSearch: setQuery }}
        listing={listing}
        inputOf={(article) => ({
          type: 'checkbox',
          checked: article.topicId === intoId || isChosen(article),
          disabled: article.topicId === intoId,
          onChange: () => toggle(article),
        })}
        detailsOf={({ sourceId, publishedAt, topicId, topicTitle: title }) => (
          <>
            {sources?.find(({ id }) => id === sourceId)?.name} · <Moment time={publishedAt} />
            {title && ` · ${topicId === intoId ? t('alreadyHere') : t('nowIn', { title })}`}
          </>
        )}
      />
      <div className="flex max-h-28 flex-wrap items-center gap-2 overflow-y-auto p-1">
        <p aria-live="polite" className="font-semibold leading-8">
          {t('chosen', { choice: t('common:articleCount', { count: value.length }) })}
        </p>
        {value.map((article) => (
          <button
            key={article.id}
            type="button"
            title={article.title}
            aria-label={t('unchoose', { title: article.title })}
            onClick={() => toggle(article)}
            className="flex h-8 max-w-52 items-center gap-1 rounded-full bg-accent-tint pl-3 pr-2 text-xs font-semibold text-accent hover:line-through"
          >
            <span className="truncate">{article.title}</span>
            <X className="size-3.5 shrink-0" />
          </button>
        ))}
      </div>
    </>
  );
}
