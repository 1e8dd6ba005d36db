import { useTranslation } from 'react-i18next';
import { usePushHistory } from '../../hooks/pushes';
import { Delivered, NoPushes, PushLine } from '../pushes/PushTable';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { PageLink } from '../ui/Links';

const SHOWN = 3;

export function LatestPushes() {
  const { t } = useTranslation('overview', { keyPrefix: 'pushes' });
  const { query } = usePushHistory();
  return (
    <Card title={t('latest')} action={<PageLink to="/pushes">{t('all')}</PageLink>} isFlush>
      <Loaded query={query} skeletonRows={SHOWN}>
        {({ rows }) =>
          rows.length === 0 ? (
            <NoPushes />
          ) : (
            <ul className="divide-y">
              {rows.slice(0, SHOWN).map((push) => (
                <li key={push.id} className="flex justify-between gap-6 p-4 sm:px-6">
                  <PushLine push={push} />
                  <Delivered push={push} />
                </li>
              ))}
            </ul>
          )
        }
      </Loaded>
    </Card>
  );
}
