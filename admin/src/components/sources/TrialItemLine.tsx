import type { TrialItem } from '@vrelo/core';
import { Play } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { CategoryPill } from '../articles/CategoryPill';
import { Thumbnail } from '../articles/Thumbnail';
import { Badge } from '../ui/Badge';
import { Moment } from '../ui/Moment';
import { OutsideLink } from '../ui/OutsideLink';

const FATE_TONES = { new: 'good', stored: 'muted', removed: 'bad', tooOld: 'caution' } as const;

interface TrialItemLineProps {
  item: TrialItem;
}

export function TrialItemLine({ item }: TrialItemLineProps) {
  const { t } = useTranslation('sources');
  return (
    <li className="flex gap-4 p-3">
      <Thumbnail article={item} />
      <div className="min-w-0 grow space-y-1">
        <OutsideLink url={item.url} className="font-semibold">
          {item.title}
        </OutsideLink>
        <p className="break-words text-muted">{item.summary}</p>
        <div className="flex flex-wrap items-center gap-2 text-xs text-muted">
          <CategoryPill category={item.category} />
          {item.videoUrl && <Badge icon={Play}>{t('trial.video')}</Badge>}
          <span className="mr-auto">
            <Moment time={item.publishedAt} />
          </span>
          <Badge tone={FATE_TONES[item.fate]}>{t(`trial.fates.${item.fate}`)}</Badge>
        </div>
      </div>
    </li>
  );
}
