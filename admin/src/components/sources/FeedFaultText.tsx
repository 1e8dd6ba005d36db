import type { FeedFault } from '@vrelo/core';
import { useTranslation } from 'react-i18next';

/** Answers that waiting will not mend. */
const TELLING_ANSWERS: Record<string, 'notFound' | 'forbidden'> = {
  'HTTP 401': 'forbidden',
  'HTTP 403': 'forbidden',
  'HTTP 404': 'notFound',
  'HTTP 410': 'notFound',
};

interface FeedFaultTextProps {
  fault: FeedFault;
  detail: string | null;
}

export function FeedFaultText({ fault, detail }: FeedFaultTextProps) {
  const { t } = useTranslation('sources');
  return (
    <>
      {t(`faults.${TELLING_ANSWERS[detail ?? ''] ?? fault}`)}
      {detail && ` (${detail})`}
    </>
  );
}
