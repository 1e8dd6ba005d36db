import type { ColumnDef } from '@tanstack/react-table';
import type { Article, Topic } from '@vrelo/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cursor } from '../../api/documents';
import { readMemberPage } from '../../api/topics';
import { usePagedRows } from '../../hooks/usePagedRows';
import { ArticleLine } from '../articles/ArticleLine';
import { Badge } from '../ui/Badge';
import { Loaded } from '../ui/Loaded';
import { Pager } from '../ui/Pager';
import { Table } from '../ui/Table';
import { TakeOutButton } from './TakeOutButton';

const COLUMN_CLASSES = { category: 'w-px max-md:hidden', actions: 'w-px text-right' };

function columnsOf(
  t: TFunction<['topics', 'common']>,
  topicId: string,
  isLast: boolean,
): ColumnDef<Article>[] {
  return [
    {
      id: 'article',
      header: t('columns.article'),
      cell: ({ row }) => <ArticleLine article={row.original} />,
    },
    {
      id: 'category',
      header: t('columns.category'),
      cell: ({ row: { original } }) => (
        <Badge tone={original.category}>{t(`common:category.${original.category}`)}</Badge>
      ),
    },
    {
      id: 'actions',
      header: t('common:actions'),
      cell: ({ row }) => <TakeOutButton topicId={topicId} articleId={row.id} isLast={isLast} />,
    },
  ];
}

interface MemberTableProps {
  topic: Topic;
}

export function MemberTable({ topic: { id, articleCount } }: MemberTableProps) {
  const { t } = useTranslation(['topics', 'common']);
  const { query, pager } = usePagedRows(['members', id], (after: Cursor | null) =>
    readMemberPage(id, after),
  );
  const isLast = articleCount === 1;
  const columns = useMemo(() => columnsOf(t, id, isLast), [t, id, isLast]);
  return (
    <>
      <Loaded query={query} skeletonRows={Math.min(articleCount, 6)}>
        {({ rows }) => (
          <Table
            label={t('columns.articles')}
            columns={columns}
            columnClasses={COLUMN_CLASSES}
            rows={rows}
            rowId={(article) => article.id}
          />
        )}
      </Loaded>
      <Pager {...pager} />
    </>
  );
}
