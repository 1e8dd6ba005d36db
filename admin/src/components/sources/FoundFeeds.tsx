import { useTranslation } from 'react-i18next';
import { useFoundFeeds } from '../../hooks/sources';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { OutsideLink, shortAddress } from '../ui/Links';
import { Loaded } from '../ui/Loaded';
import { ElapsedTime } from '../ui/ElapsedTime';

interface FoundFeedsProps {
  homeUrl: string;
  onChoose: (url: string) => void;
}

/** Searches a portal for feeds and news sitemaps, and offers those that work. */
export function FoundFeeds({ homeUrl, onChoose }: FoundFeedsProps) {
  const { t } = useTranslation(['sources', 'common']);
  const query = useFoundFeeds(homeUrl);
  return (
    <section className="space-y-3">
      <h3 className="font-bold [overflow-wrap:anywhere]">
        {t('search.title', { address: shortAddress(homeUrl) })}
      </h3>
      <Loaded query={query} skeletonRows={2}>
        {(feeds) =>
          feeds.length === 0 ? (
            <Callout tone="caution">{t('search.none')}</Callout>
          ) : (
            <ul className="divide-y rounded-lg border">
              {feeds.map(({ url, itemCount, newestItemAt, hasSummaries }) => (
                <li key={url} className="flex flex-wrap items-center gap-x-4 gap-y-2 p-3">
                  <div className="min-w-0 grow basis-56">
                    <OutsideLink url={url} className="font-semibold">
                      {shortAddress(url)}
                    </OutsideLink>
                    <p className="text-xs leading-5 text-muted">
                      {t('common:articleCount', { count: itemCount })} · {t('search.newest')}{' '}
                      <ElapsedTime time={newestItemAt} />
                      {!hasSummaries && ` · ${t('search.headlinesOnly')}`}
                    </p>
                  </div>
                  <Button variant="secondary" onClick={() => onChoose(url)}>
                    {t('search.use')}
                  </Button>
                </li>
              ))}
            </ul>
          )
        }
      </Loaded>
    </section>
  );
}
