import type { ColumnDef } from '@tanstack/react-table';
import type { ListedArticle } from '@vrelo/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Table } from '../ui/Table';
import { ArticleActions } from './ArticleActions';
import { ArticleLine } from './ArticleLine';
import type { OnTask } from './ArticleTaskDialog';
import { CategoryButton } from './CategoryButton';
import { ChooseBox } from './ChooseBox';
import { TopicLink } from './TopicLink';

const COLUMN_CLASSES = {
  choose: 'w-11 sm:w-14',
  article: 'max-md:w-[calc(100%-4rem)] max-md:pb-0',
  category: 'md:w-px max-md:py-1 max-md:pl-4',
  actions: 'md:w-px text-right max-md:ml-auto max-md:py-1',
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
      wrapsRows
      rows={articles}
      rowId={({ id }) => id}
    />
  );
}
