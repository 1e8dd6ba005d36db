import { FlaskConical, Pause, Search } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceProfile } from '../../api/sources';
import { useSourceChange } from '../../hooks/sources';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Dialog } from '../ui/Dialog';
import { OutsideLink, shortAddress } from '../ui/Links';
import { FeedStatus } from './FeedStatus';
import { FeedTrialDialog } from './FeedTrialDialog';
import { FoundFeeds } from './FoundFeeds';

interface FeedListProps {
  source: SourceProfile;
}

export function FeedList({ source }: FeedListProps) {
  const { t } = useTranslation('sources');
  if (source.feeds.length === 0) return <Callout tone="caution">{t('health.noFeeds')}</Callout>;
  return (
    <ul className="space-y-3">
      {source.feeds.map((feed) => (
        <FeedLine key={feed.url} source={source} feed={feed} />
      ))}
    </ul>
  );
}

interface FeedLineProps extends FeedListProps {
  feed: SourceProfile['feeds'][number];
}

function FeedLine({ source, feed: { health, ...feed } }: FeedLineProps) {
  const { t } = useTranslation('sources');
  const { id, name, homeUrl, enabled, details: base } = source;
  const [dialog, setDialog] = useState<'trial' | 'search' | null>(null);
  const change = useSourceChange({ name, inDialog: false });
  const close = () => setDialog(null);

  function replaceWith(url: string) {
    // If the source already has the chosen feed, this one only goes.
    const isKnown = url !== feed.url && base.feeds.some((other) => other.url === url);
    const replacement = isKnown ? [] : [{ url, section: null, encoding: null }];
    const feeds = base.feeds.flatMap((other) => (other.url === feed.url ? replacement : [other]));
    change.mutate({ action: 'edit', id, base, details: { ...base, feeds } });
    close();
  }

  return (
    <li className="flex flex-wrap items-center gap-x-6">
      <div className="min-w-0 grow basis-64 space-y-1">
        <p className="flex flex-wrap items-center gap-x-2">
          <OutsideLink url={feed.url}>{shortAddress(feed.url)}</OutsideLink>
          {feed.section && <Badge tone="accent">{feed.section}</Badge>}
          {feed.encoding && <Badge>{feed.encoding}</Badge>}
        </p>
        {enabled ? (
          <FeedStatus health={health} />
        ) : (
          <Badge icon={Pause}>{t('health.paused')}</Badge>
        )}
      </div>
      <div className="-mx-4 flex flex-wrap items-start sm:flex-col">
        <Button
          variant="plain"
          icon={FlaskConical}
          isBusy={change.isPending}
          onClick={() => setDialog('trial')}
        >
          {t('trial.action')}
        </Button>
        {enabled && health?.failure && health.failure.fault !== 'wrongEncoding' && (
          <Button variant="plain" icon={Search} onClick={() => setDialog('search')}>
            {t('search.action')}
          </Button>
        )}
      </div>
      {dialog === 'trial' && (
        <FeedTrialDialog
          feed={{ ...feed, sourceId: id, homeUrl }}
          onChoose={replaceWith}
          onClose={close}
        />
      )}
      {dialog === 'search' && (
        <Dialog title={t('search.action')} isWide onClose={close}>
          <p className="text-muted [overflow-wrap:anywhere]">
            {t('search.replaces', { address: shortAddress(feed.url) })}
          </p>
          <FoundFeeds homeUrl={homeUrl} onChoose={replaceWith} />
        </Dialog>
      )}
    </li>
  );
}
