import type { ColumnDef } from '@tanstack/react-table';
import type { Topic } from '@vrelo/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { IconButton } from '../ui/Button';
import { ElapsedTime } from '../ui/ElapsedTime';
import { Table } from '../ui/Table';
import { Coverage, StatusBadge } from './TopicBadges';
import { TOPIC_TASKS, type TopicTask } from './TopicTaskDialog';

const COLUMN_CLASSES = {
  topic: 'stacked:w-full',
  articles: 'whitespace-nowrap tabular-nums columned:w-px',
  latest: 'text-muted columned:w-px max-sm:hidden',
  status: 'columned:w-px',
  actions: 'whitespace-nowrap text-right stacked:-mr-3 stacked:ml-auto columned:w-px',
};

interface TopicTableProps {
  topics: Topic[];
  onTask: (task: TopicTask) => void;
}

function columnsOf(
  t: TFunction<['topics', 'common']>,
  onTask: TopicTableProps['onTask'],
): ColumnDef<Topic>[] {
  return [
    {
      id: 'topic',
      header: t('columns.topic'),
      cell: ({ row: { original: topic } }) => (
        <div className="space-y-1.5">
          <TitleLink {...topic} />
          <Coverage topic={topic} />
        </div>
      ),
    },
    {
      id: 'articles',
      header: t('columns.articles'),
      cell: ({ row }) => t('common:articleCount', { count: row.original.articleCount }),
    },
    {
      id: 'latest',
      header: t('columns.latest'),
      cell: ({ row }) => <ElapsedTime time={row.original.lastArticleAt} />,
    },
    {
      id: 'status',
      header: t('columns.status'),
      cell: ({ row }) => <StatusBadge status={row.original.status} />,
    },
    {
      id: 'actions',
      header: t('common:actions'),
      cell: ({ row: { original: topic } }) =>
        TOPIC_TASKS.map(({ kind, icon }) => (
          <IconButton
            key={kind}
            icon={icon}
            label={t(`${kind}.action`)}
            onClick={() => onTask({ kind, topic })}
          />
        )),
    },
  ];
}

function TitleLink({ id, title }: Topic) {
  const listSearch = useLocation().search;
  return (
    <Link to={`/topics/${id}`} state={{ listSearch }} className="headline font-semibold">
      {title}
    </Link>
  );
}

export function TopicTable({ topics, onTask }: TopicTableProps) {
  const { t } = useTranslation(['topics', 'common']);
  const columns = useMemo(() => columnsOf(t, onTask), [t, onTask]);
  return (
    <Table
      label={t('common:pages.topics')}
      columns={columns}
      columnClasses={COLUMN_CLASSES}
      rows={topics}
    />
  );
}
