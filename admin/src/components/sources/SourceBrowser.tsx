import { CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFilterParams } from '../../hooks/lists';
import { Badge } from '../ui/Badge';
import { Notice } from '../ui/Notice';
import { SourceTable, type SourceTableProps } from './SourceTable';

const VIEWS = ['all', 'failing', 'disabled'] as const;

export function SourceBrowser({ sources, onEdit }: SourceTableProps) {
  const { t } = useTranslation('sources');
  const { params, setFilter } = useFilterParams();
  const chosen = VIEWS.find((view) => view === params.get('show')) ?? 'all';
  const byView = {
    all: sources,
    failing: sources.filter(
      ({ enabled, feeds }) =>
        enabled && (feeds.length === 0 || feeds.some(({ health }) => health?.failure)),
    ),
    disabled: sources.filter(({ enabled }) => !enabled),
  };
  return (
    <>
      <div
        role="group"
        aria-label={t('show.label')}
        className="flex flex-wrap gap-1 border-b p-2 sm:px-3"
      >
        {VIEWS.map((view) => (
          <button
            key={view}
            type="button"
            aria-pressed={view === chosen}
            onClick={() => setFilter('show', view)}
            className="flex min-h-11 items-center gap-1.5 rounded-lg border border-transparent px-2 sm:px-3 font-semibold text-muted hover:text-ink aria-pressed:border-accent aria-pressed:text-accent"
          >
            {t(`show.${view}`)}
            <Badge tone={view === 'failing' && byView.failing.length > 0 ? 'bad' : 'muted'}>
              {byView[view].length}
            </Badge>
          </button>
        ))}
      </div>
      {byView[chosen].length > 0 ? (
        <SourceTable sources={byView[chosen]} onEdit={onEdit} />
      ) : (
        <Notice icon={CircleCheck} tone="good" title={t(`empty.${chosen}`)} />
      )}
    </>
  );
}
