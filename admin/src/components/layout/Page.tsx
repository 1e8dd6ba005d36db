import { clsx } from 'clsx';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

/** A topic's title can be a whole headline. */
const LONG_TITLE = 50;

interface PageProps {
  title: string;
  subtitle?: string;
  /** The list that this page is one row of. */
  parent?: { to: string; label: string };
  /** The page's main buttons, beside its title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, parent, actions, children }: PageProps) {
  const { t } = useTranslation();
  return (
    <>
      <title>{t('documentTitle', { page: title })}</title>
      <div className="flex flex-wrap items-center justify-between gap-4 border-b bg-card px-4 py-5 sm:px-8">
        <div className="min-w-0 grow basis-96">
          {parent && (
            <Link
              to={parent.to}
              className="-mt-3 inline-flex min-h-11 items-center gap-1.5 rounded font-semibold text-accent hover:underline"
            >
              <ArrowLeft className="size-4" />
              {parent.label}
            </Link>
          )}
          <h1
            className={clsx(
              'break-words font-bold',
              title.length > LONG_TITLE ? 'text-lg sm:text-xl' : 'font-display text-2xl',
            )}
          >
            {title}
          </h1>
          {subtitle && <p className="mt-1 text-muted">{subtitle}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-3">{actions}</div>}
      </div>
      <div className="space-y-6 p-4 sm:p-8">{children}</div>
    </>
  );
}
