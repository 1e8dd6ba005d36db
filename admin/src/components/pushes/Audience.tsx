import type { UseQueryResult } from '@tanstack/react-query';
import type { PushPreview } from '@vrelo/core';
import { Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { HeldBackList } from './HeldBackList';

interface AudienceProps {
  audience: UseQueryResult<PushPreview>;
}

export function Audience({ audience: { data, isError, refetch } }: AudienceProps) {
  const { t } = useTranslation(['pushes', 'common']);
  const withoutCount = t(isError ? 'audience.failed' : 'audience.counting');
  return (
    <div role="status" className="space-y-3 rounded-lg bg-subtle p-4">
      <div className="flex flex-wrap items-center gap-2">
        <Smartphone className="size-5 text-accent" />
        <p className="flex-1 text-base font-bold">
          {data ? t('audience.recipients', { count: data.recipients }) : withoutCount}
        </p>
        {isError && (
          <Button variant="secondary" onClick={() => void refetch()}>
            {t('common:retry')}
          </Button>
        )}
      </div>
      {data && <HeldBackList heldBack={data.heldBack} />}
    </div>
  );
}
