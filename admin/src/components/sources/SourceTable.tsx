import type { ColumnDef } from '@tanstack/react-table';
import type { Source } from '@vrelo/core';
import type { TFunction } from 'i18next';
import { Pencil } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceProfile } from '../../api/sources';
import { useSourceChange } from '../../hooks/sources';
import { IconButton } from '../ui/Button';
import { OutsideLink, shortAddress } from '../ui/Links';
import { SourceMark } from '../ui/SourceMark';
import { Table } from '../ui/Table';
import { Switch } from '../ui/Toggles';
import { FeedList } from './FeedList';

const COLUMN_CLASSES = {
  source: 'stacked:min-w-0 stacked:flex-1 columned:w-[28%]',
  feeds: 'stacked:order-last stacked:mt-1 stacked:w-full',
  enabled: 'columned:w-px',
  actions: 'text-right stacked:-mr-3 columned:w-px',
};

export interface SourceTableProps {
  sources: SourceProfile[];
  onEdit: (source: SourceProfile) => void;
}

function columnsOf(
  t: TFunction<['sources', 'common']>,
  onEdit: SourceTableProps['onEdit'],
): ColumnDef<SourceProfile>[] {
  return [
    {
      id: 'source',
      header: t('columns.source'),
      cell: ({ row: { original: source } }) => (
        <div className="flex items-center gap-3">
          <SourceMark source={source} size={40} />
          <div className="min-w-0">
            <p className="font-semibold [overflow-wrap:anywhere]">{source.name}</p>
            <OutsideLink url={source.homeUrl} className="text-xs text-muted">
              {shortAddress(source.homeUrl)}
            </OutsideLink>
            <p className="text-xs text-muted [overflow-wrap:anywhere]">{source.city}</p>
          </div>
        </div>
      ),
    },
    {
      id: 'feeds',
      header: t('columns.feeds'),
      cell: ({ row }) => <FeedList source={row.original} />,
    },
    {
      id: 'enabled',
      header: t('columns.enabled'),
      cell: ({ row }) => <SourceSwitch source={row.original} />,
    },
    {
      id: 'actions',
      header: t('common:actions'),
      cell: ({ row: { original: source } }) => (
        <IconButton
          icon={Pencil}
          label={t('edit', { name: source.name })}
          onClick={() => onEdit(source)}
        />
      ),
    },
  ];
}

export function SourceTable({ sources, onEdit }: SourceTableProps) {
  const { t } = useTranslation(['sources', 'common']);
  const columns = useMemo(() => columnsOf(t, onEdit), [t, onEdit]);
  return (
    <Table
      label={t('common:pages.sources')}
      columns={columns}
      columnClasses={COLUMN_CLASSES}
      rows={sources}
    />
  );
}

interface SourceSwitchProps {
  source: Source;
}

function SourceSwitch({ source: { id, name, enabled } }: SourceSwitchProps) {
  const { t } = useTranslation('sources');
  const change = useSourceChange({ name, inDialog: false });
  return (
    <Switch
      label={t('toggle', { name })}
      isOn={change.isPending ? change.variables.action === 'enable' : enabled}
      isBusy={change.isPending}
      onChange={(isOn) => change.mutate({ action: isOn ? 'enable' : 'disable', id })}
    />
  );
}
