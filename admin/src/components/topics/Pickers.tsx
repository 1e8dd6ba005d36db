import type { ListedArticle, Topic } from '@vrelo/core';
import { SearchX, X } from 'lucide-react';
import { useId, type ComponentProps, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticleSearch, useEventSearch } from '../../hooks/articles';
import type { Pickable, SearchedList } from '../../hooks/lists';
import { useAllSources } from '../../hooks/sources';
import { useTopicSearch } from '../../hooks/topics';
import { Badge } from '../ui/Badge';
import { SearchField } from '../ui/Filters';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Pager } from '../ui/Pager';
import { ElapsedTime } from '../ui/ElapsedTime';

interface ArticlePickerProps {
  value: ListedArticle[];
  onChange: (articles: ListedArticle[]) => void;
  /** The topic that they are going to, unless it is a new one. */
  intoId?: string;
}

export function ArticlePicker({ value, onChange, intoId }: ArticlePickerProps) {
  const { t } = useTranslation(['topics', 'articles', 'common']);
  const listing = useArticleSearch();

  const isChosen = ({ id }: ListedArticle) => value.some((chosen) => chosen.id === id);
  const toggle = (article: ListedArticle) =>
    onChange(isChosen(article) ? value.filter(({ id }) => id !== article.id) : [...value, article]);

  return (
    <>
      <PickList
        searchLabel={t('articles:search')}
        listing={listing}
        inputOf={(article) => ({
          type: 'checkbox',
          checked: article.topicId === intoId || isChosen(article),
          disabled: article.topicId === intoId,
          onChange: () => toggle(article),
        })}
        detailsOf={(article) => (
          <ArticleDetails
            article={article}
            remark={article.topicId === intoId && t('alreadyHere')}
          />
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

interface EventPickerProps {
  value: ListedArticle | null;
  onChange: (report: ListedArticle) => void;
  /** The event that is to join the chosen one. */
  eventId: string;
}

/** An event is chosen by any of its reports. */
export function EventPicker({ value, onChange, eventId }: EventPickerProps) {
  const { t } = useTranslation('articles');
  const name = useId();
  const listing = useEventSearch(eventId);
  return (
    <PickList
      searchLabel={t('search')}
      listing={listing}
      chosen={value}
      inputOf={(report) => ({
        type: 'radio',
        name,
        checked: report.id === value?.id,
        disabled: report.eventId === eventId,
        onChange: () => onChange(report),
      })}
      detailsOf={(report) => (
        <ArticleDetails article={report} remark={report.eventId === eventId && t('event.same')} />
      )}
    />
  );
}

interface ArticleDetailsProps {
  article: ListedArticle;
  /** Takes the place of its topic. */
  remark: string | false;
}

function ArticleDetails({ article, remark }: ArticleDetailsProps) {
  const { t } = useTranslation('topics');
  const source = useAllSources().data?.find(({ id }) => id === article.sourceId);
  const place = remark || (article.topicTitle && t('nowIn', { title: article.topicTitle }));
  return (
    <>
      {source?.name} · <ElapsedTime time={article.publishedAt} />
      {place && ` · ${place}`}
    </>
  );
}

interface TopicPickerProps {
  value: Topic | null;
  onChange: (topic: Topic) => void;
  /** The topic that is to be merged into the chosen one. */
  mergedId?: string;
}

export function TopicPicker({ value, onChange, mergedId }: TopicPickerProps) {
  const { t } = useTranslation(['topics', 'common']);
  const name = useId();
  const listing = useTopicSearch(mergedId);
  return (
    <PickList
      searchLabel={t('search')}
      listing={listing}
      chosen={value}
      inputOf={(topic) => ({
        type: 'radio',
        name,
        checked: topic.id === value?.id,
        disabled: topic.id === mergedId,
        onChange: () => onChange(topic),
      })}
      detailsOf={({ id, status, articleCount, lastArticleAt }) => (
        <>
          {t(id === mergedId ? 'thisTopic' : `status.${status}`)} ·{' '}
          {t('common:articleCount', { count: articleCount })} · <ElapsedTime time={lastArticleAt} />
        </>
      )}
    />
  );
}

interface PickListProps<Row> {
  searchLabel: string;
  listing: SearchedList<Pickable<Row>>;
  /** Named under the list, since a search or another page can hide its row. */
  chosen?: Row | null;
  /** The checkbox or the radio button of a row. */
  inputOf: (row: Row) => ComponentProps<'input'>;
  detailsOf: (row: Row) => ReactNode;
}

/** Enter in the search box must not submit the dialog that the list stands in. */
function ignoreEnter(event: KeyboardEvent) {
  if (event.key === 'Enter') event.preventDefault();
}

function PickList<Row extends { id: string; title: string }>({
  searchLabel,
  listing,
  chosen,
  inputOf,
  detailsOf,
}: PickListProps<Row>) {
  const { t } = useTranslation(['common', 'topics']);
  const optionOf = (row: Pickable<Row>) => (
    <label
      key={row.id}
      className="flex cursor-pointer items-center gap-3 border-b px-4 py-2.5 hover:bg-subtle has-[:disabled]:cursor-default has-[:disabled]:text-muted has-[:checked]:bg-accent/5"
    >
      <input {...inputOf(row)} className="size-[1.125rem] shrink-0 accent-accent" />
      <span className="min-w-0 grow">
        <span title={row.title} className="line-clamp-3 break-words font-semibold sm:line-clamp-2">
          {row.title}
        </span>
        <span className="block truncate text-xs text-muted">{detailsOf(row)}</span>
      </span>
      {row.isSimilar && <Badge tone="accent">{t('topics:similar')}</Badge>}
    </label>
  );
  return (
    <div className="space-y-2">
      <div role="search" onKeyDown={ignoreEnter}>
        <SearchField label={searchLabel} {...listing.search} />
      </div>
      <div className="overflow-hidden rounded-lg border">
        <div
          key={`${listing.search.query} ${listing.pager.page}`}
          className="h-[clamp(12rem,100dvh-34rem,24rem)] overflow-y-auto"
        >
          <Loaded query={listing.query} skeletonRows={3}>
            {({ rows }) =>
              rows.length > 0 ? (
                rows.map(optionOf)
              ) : (
                <Notice icon={SearchX} title={t('noMatch.title')} />
              )
            }
          </Loaded>
        </div>
        <Pager {...listing.pager} />
      </div>
      {chosen && (
        <p className="break-words pt-2 font-semibold">
          {t('topics:chosen', { choice: chosen.title })}
        </p>
      )}
    </div>
  );
}
