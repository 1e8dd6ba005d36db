import type { PushRecord } from '@vrelo/core';
import { BellRing, Layers } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { Moment } from '../ui/Moment';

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
        <Moment time={sentAt} />
      </p>
    </div>
  );
}
