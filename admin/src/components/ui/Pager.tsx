import { PAGE_SIZE } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface PagerProps {
  /** Counted from 1. */
  page: number;
  /** The number of rows on all pages. A list that does not know it gives `hasNext`. */
  total?: number;
  hasNext?: boolean;
  onTurn: (page: number) => void;
}

export function Pager({ page, total = 0, hasNext = page * PAGE_SIZE < total, onTurn }: PagerProps) {
  const { t } = useTranslation('common', { keyPrefix: 'pager' });
  if (page === 1 && !hasNext) return null;

  function turnTo(target: number) {
    onTurn(target);
    scrollTo({ top: 0 });
  }

  return (
    <nav
      aria-label={t('label')}
      className="flex flex-wrap items-center gap-2 border-t px-4 py-3 sm:px-6"
    >
      <p aria-live="polite" className="mr-auto text-muted">
        {total > 0
          ? t('pageOf', { page, pages: Math.ceil(total / PAGE_SIZE) })
          : t('page', { page })}
      </p>
      <Button variant="secondary" disabled={page === 1} onClick={() => turnTo(page - 1)}>
        {t('previous')}
      </Button>
      <Button variant="secondary" disabled={!hasNext} onClick={() => turnTo(page + 1)}>
        {t('next')}
      </Button>
    </nav>
  );
}
