import type { ColumnDef } from '@tanstack/react-table';
import type { Topic } from '@vrelo/core';
import type { TFunction } from 'i18next';
import { CornerDownRight, Unlink } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopicById, useTopicChange, useTopicMembers, type Member } from '../../hooks/topics';
import { CategoryButton, FlagButtons } from '../articles/ArticleActions';
import { ArticleLine, EventButton } from '../articles/ArticleLine';
import { ArticleTaskDialog, type ArticleTask, type OnTask } from '../articles/ArticleTaskDialog';
import { IconButton } from '../ui/Button';
import { FormDialog } from '../ui/FormDialog';
import { Loaded } from '../ui/Loaded';
import { Pager } from '../ui/Pager';
import { Table } from '../ui/Table';

const COLUMN_CLASSES = {
  article: 'stacked:min-w-0 stacked:grow stacked:basis-80',
  category: 'columned:w-px stacked:hidden',
  actions: 'text-right stacked:-mr-3 stacked:ml-auto columned:w-px',
};

function columnsOf(
  t: TFunction<['topics', 'common']>,
  topicId: string,
  onTask: OnTask,
): ColumnDef<Member>[] {
  return [
    {
      id: 'article',
      header: t('columns.article'),
      cell: ({ row: { original: article } }) =>
        article.leadsEvent ? (
          <ArticleLine article={article}>
            <EventButton article={article} onTask={onTask} />
          </ArticleLine>
        ) : (
          <div className="flex gap-4 sm:pl-10">
            <CornerDownRight
              role="img"
              aria-label={t('sameEvent')}
              className="mt-0.5 size-4 shrink-0 text-edge"
            />
            <ArticleLine article={article} isPlain />
          </div>
        ),
    },
    {
      id: 'category',
      header: t('columns.category'),
      cell: ({ row: { original } }) =>
        original.leadsEvent && <CategoryButton article={original} onTask={onTask} />,
    },
    {
      id: 'actions',
      header: t('common:actions'),
      cell: ({ row }) => (
        <div className="flex justify-end gap-0.5">
          <FlagButtons article={row.original} onTask={onTask} />
          <TakeOutButton topicId={topicId} member={row.original} />
        </div>
      ),
    },
  ];
}

interface MemberTableProps {
  topic: Topic;
}

export function MemberTable({ topic: { id, articleCount } }: MemberTableProps) {
  const { t } = useTranslation(['topics', 'common']);
  const { query, pager } = useTopicMembers(id);
  const [task, setTask] = useState<ArticleTask | null>(null);
  const columns = useMemo(() => columnsOf(t, id, setTask), [t, id]);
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
      {task && <ArticleTaskDialog {...task} onClose={() => setTask(null)} />}
    </>
  );
}

interface TakeOutButtonProps {
  topicId: string;
  member: Member;
}

/** An event's first row takes out all its reports. */
function TakeOutButton({ topicId: id, member }: TakeOutButtonProps) {
  const { t } = useTranslation('topics', { keyPrefix: 'takeOut' });
  const takesEvent = member.leadsEvent && member.eventSourceIds.length > 1;
  // The topic goes with its last article, so that one needs a confirmation.
  const isLast = useTopicById(id).data?.[takesEvent ? 'eventCount' : 'articleCount'] === 1;
  const [isAsking, setAsking] = useState(false);
  const change = useTopicChange({ inDialog: isAsking });
  const takeOut = () =>
    change.mutate(
      takesEvent
        ? { action: 'takeOutEvent', id, eventId: member.eventId }
        : { action: 'takeOut', id, articleId: member.id },
    );
  return (
    <>
      <IconButton
        icon={Unlink}
        label={t(takesEvent ? 'eventAction' : 'action')}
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
