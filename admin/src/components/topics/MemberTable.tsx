import type { ColumnDef } from '@tanstack/react-table';
import type { Article, Topic } from '@vrelo/core';
import type { TFunction } from 'i18next';
import { Unlink } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopicById, useTopicChange, useTopicMembers } from '../../hooks/topics';
import { ArticleLine } from '../articles/ArticleLine';
import { CategoryPill } from '../articles/CategoryPill';
import { IconButton } from '../ui/Button';
import { FormDialog } from '../ui/FormDialog';
import { Loaded } from '../ui/Loaded';
import { Pager } from '../ui/Pager';
import { Table } from '../ui/Table';

const COLUMN_CLASSES = {
  article: 'stacked:min-w-0 stacked:flex-1',
  category: 'columned:w-px max-sm:hidden',
  actions: 'text-right stacked:-mr-3 columned:w-px',
};

function columnsOf(t: TFunction<['topics', 'common']>, topicId: string): ColumnDef<Article>[] {
  return [
    {
      id: 'article',
      header: t('columns.article'),
      cell: ({ row }) => <ArticleLine article={row.original} />,
    },
    {
      id: 'category',
      header: t('columns.category'),
      cell: ({ row: { original } }) => <CategoryPill category={original.category} />,
    },
    {
      id: 'actions',
      header: t('common:actions'),
      cell: ({ row }) => <TakeOutButton topicId={topicId} articleId={row.id} />,
    },
  ];
}

interface MemberTableProps {
  topic: Topic;
}

export function MemberTable({ topic: { id, articleCount } }: MemberTableProps) {
  const { t } = useTranslation(['topics', 'common']);
  const { query, pager } = useTopicMembers(id);
  const columns = useMemo(() => columnsOf(t, id), [t, id]);
  return (
    <>
      <Loaded query={query} skeletonRows={Math.min(articleCount, 6)}>
        {({ rows }) => (
          <Table
            label={t('columns.articles')}
            columns={columns}
            columnClasses={COLUMN_CLASSES}
            rows={rows}
          />
        )}
      </Loaded>
      <Pager {...pager} />
    </>
  );
}

interface TakeOutButtonProps {
  topicId: string;
  articleId: string;
}

function TakeOutButton({ topicId, articleId }: TakeOutButtonProps) {
  const { t } = useTranslation('topics', { keyPrefix: 'takeOut' });
  // The topic goes with its last article, so that one needs a confirmation.
  const isLast = useTopicById(topicId).data?.articleCount === 1;
  const [isAsking, setAsking] = useState(false);
  const change = useTopicChange({ inDialog: isAsking });
  const takeOut = () => change.mutate({ action: 'takeOut', id: topicId, articleId });
  return (
    <>
      <IconButton
        icon={Unlink}
        label={t('action')}
        isBusy={change.isPending}
        onClick={isLast ? () => setAsking(true) : takeOut}
      />
      {isAsking && (
        <FormDialog
          title={t('title')}
          submitLabel={t('submit')}
          isDestructive
          isBusy={change.isPending}
          problem={change.problem}
          onSubmit={takeOut}
          onClose={() => setAsking(false)}
        >
          <p>{t('hint')}</p>
        </FormDialog>
      )}
    </>
  );
}
