import type { FeedToTest } from '@vrelo/core';
import { RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFeedTrial } from '../../hooks/sources/useFeedTrial';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Loaded } from '../ui/Loaded';
import { TrialFindings } from './TrialFindings';

interface FeedTrialDialogProps {
  feed: FeedToTest;
  onClose: () => void;
}

export function FeedTrialDialog({ feed, onClose }: FeedTrialDialogProps) {
  const { t } = useTranslation('sources');
  const query = useFeedTrial(feed);
  return (
    <Dialog title={t('trial.action')} isWide onClose={onClose}>
      <div className="flex flex-wrap items-center gap-x-4 gap-y-2">
        <p className="grow basis-56 text-muted [overflow-wrap:anywhere]">{feed.url}</p>
        <Button
          variant="secondary"
          icon={RefreshCw}
          isBusy={query.isFetching}
          onClick={() => void query.refetch()}
        >
          {t('trial.again')}
        </Button>
      </div>
      <Loaded query={query} skeletonRows={4}>
        {(trial) => <TrialFindings trial={trial} />}
      </Loaded>
    </Dialog>
  );
}
