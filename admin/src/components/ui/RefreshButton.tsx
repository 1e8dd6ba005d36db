import type { UseQueryResult } from '@tanstack/react-query';
import { RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface RefreshButtonProps {
  query: UseQueryResult;
}

export function RefreshButton({ query }: RefreshButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={RefreshCw}
      isBusy={query.isFetching}
      onClick={() => void query.refetch()}
    >
      {t('refresh')}
    </Button>
  );
}
