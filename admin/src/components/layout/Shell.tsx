import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { SideNav } from './SideNav';

export function Shell() {
  const { t } = useTranslation();
  return (
    <>
      <a
        href="#content"
        className="fixed left-4 top-4 z-10 -translate-y-20 rounded-lg bg-card px-4 py-3 font-semibold focus:translate-y-0"
      >
        {t('skipToContent')}
      </a>
      <SideNav />
      <main id="content" className="lg:pl-64">
        <Outlet />
      </main>
      {/* Every typed address has the same key, and would inherit the last one's offset. */}
      <ScrollRestoration getKey={({ key, pathname }) => key + pathname} />
    </>
  );
}
