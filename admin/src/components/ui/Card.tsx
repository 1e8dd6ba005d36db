import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface CardProps {
  title?: string;
  hint?: string;
  /** A link or a button beside the title. */
  action?: ReactNode;
  /** Lets a table or a list reach the card's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, hint, action, isFlush, children }: CardProps) {
  return (
    <section className="min-w-0 overflow-hidden rounded-xl border bg-card shadow-sm">
      {title && (
        <div className="flex min-h-16 flex-wrap content-center items-center justify-between gap-x-4 border-b px-4 py-2 sm:px-6">
          <div className="min-w-0">
            <h2 className="break-words text-base font-bold">{title}</h2>
            {hint && <p className="text-xs text-muted">{hint}</p>}
          </div>
          {action}
        </div>
      )}
      <div className={clsx(!isFlush && 'p-4 sm:p-6')}>{children}</div>
    </section>
  );
}
