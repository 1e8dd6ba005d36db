import type { ColumnDef } from '@tanstack/react-table';
import type { PushRecord } from '@vrelo/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Table } from '../ui/Table';
import { Delivered } from './Delivered';
import { HeldBackList } from './HeldBackList';
import { PushLine } from './PushLine';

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
