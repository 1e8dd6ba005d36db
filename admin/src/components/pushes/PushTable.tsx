import type { ColumnDef } from '@tanstack/react-table';
import type { PushRecord } from '@vrelo/core';
import { Bell, BellRing, Layers } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { PageLink } from '../ui/Links';
import { Notice } from '../ui/Notice';
import { Table } from '../ui/Table';
import { TimeAgo } from '../ui/TimeAgo';
import { HeldBackList } from './Audience';

const COLUMN_CLASSES = {
  push: 'stacked:mb-1 stacked:w-full',
  delivered: 'stacked:grow stacked:self-start columned:w-44',
  heldBack: 'w-full sm:w-80',
};

interface PushTableProps {
  pushes: PushRecord[];
}

export function PushTable({ pushes }: PushTableProps) {
  const { t } = useTranslation('pushes', { keyPrefix: 'history' });
  const columns = useMemo<ColumnDef<PushRecord>[]>(
    () => [
      { id: 'push', header: t('push'), cell: ({ row }) => <PushLine push={row.original} /> },
      {
        id: 'delivered',
        header: t('delivered'),
        cell: ({ row }) => <Delivered push={row.original} />,
      },
      {
        id: 'heldBack',
        header: t('heldBack'),
        cell: ({ row }) => <HeldBackList heldBack={row.original.heldBack} />,
      },
    ],
    [t],
  );
  return (
    <Table label={t('title')} columns={columns} columnClasses={COLUMN_CLASSES} rows={pushes} />
  );
}

const KINDS = {
  breaking: { tone: 'accent', icon: BellRing },
  topic: { tone: 'bih', icon: Layers },
} as const;

interface PushLineProps {
  push: PushRecord;
}

export function PushLine({ push: { text, kind, status, sentAt } }: PushLineProps) {
  const { t } = useTranslation('pushes');
  return (
    <div className="min-w-0">
      <p className="font-semibold [overflow-wrap:anywhere]">{text}</p>
      <p className="mt-1.5 flex flex-wrap items-center gap-x-2.5 gap-y-1 text-xs text-muted">
        <Badge {...KINDS[kind]}>{t(`kinds.${kind}`)}</Badge>
        {status !== 'sent' && <Badge tone="caution">{t(`statuses.${status}`)}</Badge>}
        <TimeAgo time={sentAt} />
      </p>
    </div>
  );
}

interface DeliveredProps {
  push: PushRecord;
}

export function Delivered({ push: { recipients, failed } }: DeliveredProps) {
  const { t } = useTranslation('pushes');
  return (
    <div className="whitespace-nowrap">
      <p className="font-semibold">
        <span className="hidden stacked:inline">{t('history.delivered')} </span>
        {t('devices', { count: recipients })}
      </p>
      {failed > 0 && <p className="mt-1 text-xs text-bad">{t('history.failed', { failed })}</p>}
    </div>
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
