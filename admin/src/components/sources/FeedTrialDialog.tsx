import { useQuery } from '@tanstack/react-query';
import { testFeedContract, type FeedToTest } from '@vrelo/core';
import { RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../../api/callFunction';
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
  const query = useQuery({
    queryKey: ['feedTrial', feed],
    queryFn: () => callFunction(testFeedContract, feed),
    // The portal is asked once for each press, and never unbidden.
    gcTime: 0,
    staleTime: Infinity,
  });
  return (
    <Dialog title={t('trial.action')} isWide onClose={onClose}>
      <div className="flex items-center justify-between gap-4">
        <p className="text-muted [overflow-wrap:anywhere]">{feed.url}</p>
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
