import type { ColumnDef } from '@tanstack/react-table';
import type { PushRecord } from '@vrelo/core';
import { sum } from 'es-toolkit';
import { Bell, BellRing, ExternalLink, Layers } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticleById } from '../../hooks/articles';
import { isGoingOut } from '../../hooks/pushes';
import type { OnTask } from '../articles/ArticleTaskDialog';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { OutsideLink, PageLink } from '../ui/Links';
import { Notice } from '../ui/Notice';
import { Table } from '../ui/Table';
import { ElapsedTime } from '../ui/ElapsedTime';
import { HeldBackList } from './Audience';

const COLUMN_CLASSES = {
  push: 'stacked:mb-1 stacked:w-full',
  delivered: 'stacked:grow stacked:self-start columned:w-52',
  heldBack: 'w-full sm:w-80',
};

interface PushTableProps {
  pushes: PushRecord[];
  onTask: OnTask;
}

export function PushTable({ pushes, onTask }: PushTableProps) {
  const { t } = useTranslation('pushes', { keyPrefix: 'history' });
  const columns = useMemo<ColumnDef<PushRecord>[]>(
    () => [
      { id: 'push', header: t('push'), cell: ({ row }) => <PushLine push={row.original} /> },
      {
        id: 'delivered',
        header: t('delivered'),
        cell: ({ row }) => (
          <>
            <Delivered push={row.original} />
            <ResendButton push={row.original} onTask={onTask} />
          </>
        ),
      },
      {
        id: 'heldBack',
        header: t('heldBack'),
        cell: ({ row }) => <HeldBackList heldBack={row.original.heldBack} />,
      },
    ],
    [t, onTask],
  );
  return (
    <Table label={t('title')} columns={columns} columnClasses={COLUMN_CLASSES} rows={pushes} />
  );
}

const KINDS = {
  breaking: { tone: 'accent', icon: BellRing },
  topic: { tone: 'bih', icon: Layers },
} as const;

interface PushProps {
  push: PushRecord;
}

export function PushLine({ push: { articleId, text, kind, status, isPaused, sentAt } }: PushProps) {
  const { t } = useTranslation('pushes');
  const article = useArticleById(articleId).data;
  const state = status === 'sending' && isPaused ? 'paused' : status;
  return (
    <div className="min-w-0">
      <p className="font-semibold [overflow-wrap:anywhere]">{text}</p>
      <p className="mt-1 flex min-h-6 flex-wrap items-center gap-x-2.5 gap-y-1 text-xs text-muted">
        <Badge {...KINDS[kind]}>{t(`kinds.${kind}`)}</Badge>
        {state !== 'sent' && <Badge tone="caution">{t(`statuses.${state}`)}</Badge>}
        <ElapsedTime time={sentAt} />
        {article === null && t('history.articleGone')}
        {article && (
          <OutsideLink
            url={article.url}
            className="inline-flex min-h-6 items-center gap-1 font-medium text-accent"
          >
            <ExternalLink className="size-3.5" />
            <span title={article.title}>{t('history.openArticle')}</span>
          </OutsideLink>
        )}
      </p>
    </div>
  );
}

export function Delivered({ push }: PushProps) {
  const { t } = useTranslation('pushes');
  const { recipients, failed, unconfirmed, heldBack, audience, status } = push;
  const done = recipients + failed + sum(Object.values(heldBack));
  return (
    <div className="space-y-1 whitespace-nowrap text-xs">
      <p className="text-sm font-semibold">
        <span className="hidden stacked:inline">{t('history.delivered')} </span>
        {t('devices', { count: recipients })}
      </p>
      {status === 'sending' && audience > 0 && (
        <label className="block text-muted">
          <progress value={done} max={audience} className="progress mb-1" />
          {t('history.progress', { done, audience: Math.max(done, audience) })}
        </label>
      )}
      {failed > 0 && <p className="text-bad">{t('history.failed', { failed })}</p>}
      {unconfirmed > 0 && (
        <p className="font-semibold text-caution">{t('history.unconfirmed', { unconfirmed })}</p>
      )}
    </div>
  );
}

function ResendButton({ push, onTask }: PushProps & { onTask: OnTask }) {
  const { t } = useTranslation('pushes');
  const article = useArticleById(push.articleId).data;
  const mayHaveMissed = push.kind === 'breaking' && push.failed + push.unconfirmed > 0;
  if (!article || !mayHaveMissed || isGoingOut(push)) return null;
  return (
    <Button
      variant="plain"
      icon={BellRing}
      onClick={() => onTask({ kind: 'push', article })}
      className="-mb-2 -ml-4"
    >
      {t('history.resend')}
    </Button>
  );
}

export function NoPushes() {
  const { t } = useTranslation('pushes', { keyPrefix: 'none' });
  return (
    <Notice icon={Bell} title={t('title')} hint={t('hint')}>
      <PageLink to="/articles">{t('action')}</PageLink>
    </Notice>
  );
}
