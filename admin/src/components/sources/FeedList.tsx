import type { FeedToTest } from '@vrelo/core';
import { FlaskConical, Pause } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceProfile } from '../../api/sources';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { OutsideLink, shortAddress } from '../ui/Links';
import { FeedStatus } from './FeedStatus';
import { FeedTrialDialog } from './FeedTrialDialog';

interface FeedListProps {
  source: SourceProfile;
}

export function FeedList({ source }: FeedListProps) {
  const { t } = useTranslation('sources');
  const [tested, setTested] = useState<FeedToTest | null>(null);
  return (
    <>
      <ul className="space-y-3">
        {source.feeds.map(({ url, section, health }) => (
          <li key={url} className="flex flex-wrap items-center gap-x-6">
            <div className="min-w-0 grow basis-64 space-y-1">
              <p className="flex flex-wrap items-center gap-x-2">
                <OutsideLink url={url}>{shortAddress(url)}</OutsideLink>
                {section && <Badge tone="accent">{section}</Badge>}
              </p>
              {source.enabled ? (
                <FeedStatus health={health} />
              ) : (
                <Badge icon={Pause}>{t('health.paused')}</Badge>
              )}
            </div>
            <Button
              variant="plain"
              icon={FlaskConical}
              className="-mx-4"
              onClick={() => setTested({ url, section, sourceId: source.id })}
            >
              {t('trial.action')}
            </Button>
          </li>
        ))}
      </ul>
      {tested && <FeedTrialDialog feed={tested} onClose={() => setTested(null)} />}
    </>
  );
}
