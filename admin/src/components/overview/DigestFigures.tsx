import type { DigestCounts } from '@vrelo/core';
import { Hourglass, MailCheck, MailX, Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/i18n';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Badge';

const FIGURES = [
  { name: 'subscribers', icon: Users, tone: 'accent' },
  { name: 'sent', icon: MailCheck, tone: 'good' },
  { name: 'queued', icon: Hourglass, tone: 'caution' },
  { name: 'failed', icon: MailX, tone: 'bad' },
] as const;

interface DigestFiguresProps {
  counts: DigestCounts;
}

export function DigestFigures({ counts }: DigestFiguresProps) {
  const { t, i18n } = useTranslation('overview', { keyPrefix: 'digests' });
  return (
    <Card title={t('title')} action={<p className="text-muted">{t('period')}</p>} isFlush>
      <ul aria-label={t('title')} className="divide-y">
        {FIGURES.map(({ name, icon, tone }) => (
          <li key={name} className="flex items-center gap-4 p-4 sm:px-6">
            <IconTile icon={icon} tone={counts[name] > 0 ? tone : 'muted'} />
            <p className="grow font-medium">{t(name)}</p>
            <p className="text-xl font-bold">{formatNumber(counts[name], i18n.language)}</p>
          </li>
        ))}
      </ul>
    </Card>
  );
}
