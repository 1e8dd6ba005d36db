import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from '../layout/Brand';
import { LanguageSwitch } from '../layout/LanguageSwitch';

interface SignInLayoutProps {
  title: string;
  children: ReactNode;
}

export function SignInLayout({ title, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-8 bg-sidebar px-4 py-10">
      <title>{t('documentTitle', { page: title })}</title>
      <Brand />
      <div className="w-full max-w-md rounded-xl border bg-card p-6 shadow-xl sm:p-8">
        <h1 className="mb-2 font-display text-2xl font-bold">{title}</h1>
        {children}
      </div>
      <LanguageSwitch />
    </main>
  );
}
