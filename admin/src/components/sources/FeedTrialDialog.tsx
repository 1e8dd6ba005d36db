import {
  isSameSite,
  siteOf,
  type FeedFault,
  type FeedToTest,
  type FeedTrial,
  type TrialItem,
} from '@vrelo/core';
import { Play, RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFeedTrial } from '../../hooks/sources';
import { Thumbnail } from '../articles/ArticleLine';
import { CategoryPill } from '../articles/CategoryPill';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Dialog } from '../ui/Dialog';
import { OutsideLink } from '../ui/Links';
import { Loaded } from '../ui/Loaded';
import { ElapsedTime } from '../ui/ElapsedTime';
import { FeedFaultText } from './FeedStatus';
import { FoundFeeds } from './FoundFeeds';

/** The faults after which another address of the portal may work. */
const WRONG_ADDRESS: FeedFault[] = ['htmlPage', 'notFeed', 'empty', 'httpStatus', 'challenge'];

interface FeedTrialDialogProps {
  feed: FeedToTest;
  /** Takes a feed that was found in place of an address that fails. */
  onChoose: (url: string) => void;
  onClose: () => void;
}

export function FeedTrialDialog({ feed, onChoose, onClose }: FeedTrialDialogProps) {
  const { t } = useTranslation('sources');
  const query = useFeedTrial(feed);
  const homeUrl = feed.homeUrl ?? feed.url;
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
        {(trial) =>
          trial.outcome === 'read' ? (
            <TrialFindings trial={trial} homeUrl={homeUrl} />
          ) : (
            <div className="space-y-4">
              <Callout tone={trial.fault === 'htmlPage' ? 'accent' : 'bad'}>
                <FeedFaultText fault={trial.fault} detail={trial.detail} />
              </Callout>
              {WRONG_ADDRESS.includes(trial.fault) && (
                <FoundFeeds
                  homeUrl={trial.fault === 'htmlPage' ? feed.url : homeUrl}
                  onChoose={onChoose}
                />
              )}
            </div>
          )
        }
      </Loaded>
    </Dialog>
  );
}

interface TrialFindingsProps {
  trial: Extract<FeedTrial, { outcome: 'read' }>;
  homeUrl: string;
}

function TrialFindings({ trial, homeUrl }: TrialFindingsProps) {
  const { t } = useTranslation(['sources', 'common']);
  const { items, itemCount, skippedCount, needsPages } = trial;
  const foreign = items.filter(
    ({ url, fate }) => fate === 'otherSource' || !isSameSite(url, homeUrl),
  );
  const skipped = skippedCount > 0 && `${t('health.skipped', { count: skippedCount })}.`;
  if (itemCount === 0)
    return (
      <Callout tone="caution">
        {t('health.idleHint')} {skipped}
      </Callout>
    );
  return (
    <div className="space-y-4">
      {foreign[0] && foreign.length > items.length / 2 && (
        <Callout tone="caution">
          {t('trial.foreign', { site: siteOf(new URL(foreign[0].url)) })}
        </Callout>
      )}
      <Callout tone="good">
        {t('trial.works', { articles: t('common:articleCount', { count: itemCount }) })}{' '}
        {itemCount > items.length && t('trial.newestOnly', { shown: items.length })} {skipped}{' '}
        {needsPages && t('trial.needsPages')} {t('trial.nothingStored')}
      </Callout>
      <ul className="divide-y rounded-lg border">
        {items.map((item) => (
          <TrialItemLine key={item.id} item={item} />
        ))}
      </ul>
    </div>
  );
}

const FATE_TONES = {
  new: 'good',
  stored: 'muted',
  removed: 'bad',
  tooOld: 'caution',
  otherSource: 'caution',
} as const;

interface TrialItemLineProps {
  item: TrialItem;
}

function TrialItemLine({ item }: TrialItemLineProps) {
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
            <ElapsedTime time={item.publishedAt} />
          </span>
          <Badge tone={FATE_TONES[item.fate]}>{t(`trial.fates.${item.fate}`)}</Badge>
        </div>
      </div>
    </li>
  );
}
