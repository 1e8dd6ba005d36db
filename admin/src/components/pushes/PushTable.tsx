import type { ColumnDef } from '@tanstack/react-table';
import type { PushRecord } from '@vrelo/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Table } from '../ui/Table';
import { Delivered } from './Delivered';
import { HeldBackList } from './HeldBackList';
import { PushLine } from './PushLine';

const COLUMN_CLASSES = {
  push: 'max-md:w-full',
  delivered: 'md:w-44 max-md:w-full max-md:px-4 max-md:py-0',
  heldBack: 'md:w-80 max-md:w-full max-md:px-4 max-md:pt-1',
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
    <Table
      label={t('title')}
      columns={columns}
      columnClasses={COLUMN_CLASSES}
      wrapsRows
      rows={pushes}
      rowId={({ id }) => id}
    />
  );
}
