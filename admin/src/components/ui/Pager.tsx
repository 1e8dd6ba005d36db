import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface PagerProps {
  /** Counted from 1. */
  page: number;
  hasNext: boolean;
  onTurn: (page: number) => void;
}

/** Scrolls to the top of its parent, the list, when a page is turned. */
export function Pager({ page, hasNext, onTurn }: PagerProps) {
  const { t } = useTranslation('common', { keyPrefix: 'pager' });
  const ref = useRef<HTMLElement>(null);
  if (page === 1 && !hasNext) return null;

  function turnTo(target: number) {
    onTurn(target);
    ref.current?.parentElement?.scrollIntoView();
  }

  return (
    <nav
      ref={ref}
      aria-label={t('label')}
      className="flex flex-wrap items-center gap-2 border-t px-4 py-3 max-sm:*:grow sm:px-6"
    >
      <p aria-live="polite" className="mr-auto text-muted max-sm:w-full">
        {t('page', { page })}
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
