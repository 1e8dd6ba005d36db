import type { Topic } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useAllSources } from '../../hooks/sources';
import { Badge } from '../ui/Badge';
import { SourceMark } from '../ui/SourceMark';

export function StatusBadge({ status }: Pick<Topic, 'status'>) {
  const { t } = useTranslation('topics');
  return <Badge tone={status === 'active' ? 'good' : 'muted'}>{t(`status.${status}`)}</Badge>;
}

interface CoverageProps {
  topic: Topic;
}

/** The portals that have reported the story. */
export function Coverage({ topic }: CoverageProps) {
  const sources = useAllSources().data?.filter(({ id }) => topic.sourceIds.includes(id));
  return (
    <ul className="flex min-h-4 flex-wrap gap-x-3 gap-y-1 text-xs text-muted">
      {sources?.map((source) => (
        <li key={source.id} className="flex items-center gap-1.5 [overflow-wrap:anywhere]">
          <SourceMark source={source} size={16} />
          {source.name}
        </li>
      ))}
    </ul>
  );
}
