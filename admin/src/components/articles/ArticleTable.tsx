import type { ColumnDef } from '@tanstack/react-table';
import type { ListedArticle } from '@vrelo/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { choose, unchoose, useChosenArticles } from '../../store/chosenArticles';
import { Table } from '../ui/Table';
import { Checkbox } from '../ui/Toggles';
import { ArticleActions, CategoryButton } from './ArticleActions';
import { ArticleLine, EventButton, TopicLink } from './ArticleLine';
import type { OnTask } from './ArticleTaskDialog';

const COLUMN_CLASSES = {
  choose: 'columned:w-14',
  article: 'stacked:w-[calc(100%-2rem)]',
  category: 'columned:w-px sm:stacked:ml-[6.5rem]',
  actions: 'text-right stacked:-mr-3 stacked:ml-auto columned:w-px',
};

function columnsOf(
  t: TFunction<['articles', 'common']>,
  onTask: OnTask,
): ColumnDef<ListedArticle>[] {
  return [
    {
      id: 'choose',
      header: ({ table }) => <ChooseBox label={t('choosePage')} articles={table.options.data} />,
      cell: ({ row: { original } }) => (
        <ChooseBox label={t('choose', { title: original.title })} articles={[original]} />
      ),
    },
    {
      id: 'article',
      header: t('article'),
      cell: ({ row }) => (
        <ArticleLine article={row.original}>
          <EventButton article={row.original} onTask={onTask} />
          <TopicLink article={row.original} />
        </ArticleLine>
      ),
    },
    {
      id: 'category',
      header: t('filters.category.label'),
      cell: ({ row }) => <CategoryButton article={row.original} onTask={onTask} />,
    },
    {
      id: 'actions',
      header: t('common:actions'),
      cell: ({ row }) => <ArticleActions article={row.original} onTask={onTask} />,
    },
  ];
}

interface ArticleTableProps {
  articles: ListedArticle[];
  onTask: OnTask;
}

export function ArticleTable({ articles, onTask }: ArticleTableProps) {
  const { t } = useTranslation(['articles', 'common']);
  const columns = useMemo(() => columnsOf(t, onTask), [t, onTask]);
  return (
    <Table
      label={t('common:pages.articles')}
      columns={columns}
      columnClasses={COLUMN_CLASSES}
      rows={articles}
      stackedHead={<ChooseBox label={t('choosePage')} articles={articles} isLabelShown />}
    />
  );
}

interface ChooseBoxProps {
  label: string;
  isLabelShown?: boolean;
  articles: ListedArticle[];
}

function ChooseBox({ label, isLabelShown, articles }: ChooseBoxProps) {
  const areChosen = useChosenArticles((chosen) =>
    articles.every(({ id }) => chosen.some((article) => article.id === id)),
  );
  return (
    <Checkbox
      label={label}
      isLabelHidden={!isLabelShown}
      checked={areChosen}
      onChange={() => (areChosen ? unchoose(articles.map(({ id }) => id)) : choose(articles))}
    />
  );
}
