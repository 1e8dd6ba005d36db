import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PageProps {
  title: string;
  subtitle?: string;
  /** The page's main buttons, beside its title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps) {
  const { t } = useTranslation();
  return (
    <>
      <title>{t('documentTitle', { page: title })}</title>
      <div className="flex flex-wrap items-center justify-between gap-4 border-b bg-card px-4 py-5 sm:px-8">
        <div className="min-w-0">
          <h1 className="break-words font-display text-2xl font-bold">{title}</h1>
          {subtitle && <p className="mt-1 text-muted">{subtitle}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-3">{actions}</div>}
      </div>
      <div className="space-y-6 p-4 sm:p-8">{children}</div>
    </>
  );
}
