import { SOURCE_LIMIT } from '@vrelo/core';
import { useTranslation } from 'react-i18next';

/** Words the reason for which the server said no. */
export function useRefusalText() {
  const { t } = useTranslation('refusals');
  return (reason: string | null): string | undefined => {
    const texts: Record<string, string> = t('reasons', {
      returnObjects: true,
      limit: SOURCE_LIMIT,
    });
    return reason === null ? undefined : texts[reason];
  };
}
