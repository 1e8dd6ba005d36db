import { clsx } from 'clsx';
import {
  Bell,
  ChartBar,
  Layers,
  LayoutDashboard,
  LogOut,
  Menu,
  Newspaper,
  Rss,
  X,
} from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import { useAccess } from '../../hooks/session';
import { Brand } from './Brand';
import { LanguageSwitch } from './LanguageSwitch';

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
      {/* The router gives every typed address one key, so they would share a scroll position. */}
      <ScrollRestoration getKey={({ key, pathname }) => key + pathname} />
    </>
  );
}

const LINKS = [
  { page: 'desk', to: '/', Icon: LayoutDashboard },
  { page: 'articles', to: '/articles', Icon: Newspaper },
  { page: 'topics', to: '/topics', Icon: Layers },
  { page: 'sources', to: '/sources', Icon: Rss },
  { page: 'pushes', to: '/pushes', Icon: Bell },
  { page: 'overview', to: '/overview', Icon: ChartBar },
] as const;

const ROW =
  'flex items-center gap-3 rounded-lg px-4 py-3 text-base font-medium outline-paper hover:bg-sidebar-raised hover:text-paper aria-[current=page]:bg-sidebar-chosen aria-[current=page]:text-paper';

/** A fixed column on a wide window, and a bar that unfolds on a narrow one. */
function SideNav() {
  const { t } = useTranslation();
  const { access, signOut } = useAccess();
  const [isUnfolded, setUnfolded] = useState(false);
  return (
    <header className="flex flex-col bg-sidebar text-sidebar-text lg:fixed lg:inset-y-0 lg:w-64 lg:overflow-y-auto">
      <div className="flex shrink-0 items-center justify-between border-b border-sidebar-raised px-4 py-3 lg:h-[6.0625rem] lg:px-6">
        <Brand />
        <button
          type="button"
          aria-label={t('menu')}
          aria-expanded={isUnfolded}
          onClick={() => setUnfolded(!isUnfolded)}
          className={clsx(ROW, 'lg:hidden')}
        >
          {isUnfolded ? <X /> : <Menu />}
        </button>
      </div>
      <div className={clsx('flex-1 flex-col lg:flex', isUnfolded ? 'flex' : 'hidden')}>
        <nav aria-label={t('menu')} className="flex-1 space-y-1 p-4">
          {LINKS.map(({ page, to, Icon }) => (
            <NavLink key={page} to={to} onClick={() => setUnfolded(false)} className={ROW}>
              <Icon className="size-5" />
              {t(`pages.${page}`)}
            </NavLink>
          ))}
        </nav>
        <div className="border-t border-sidebar-raised p-4">
          <LanguageSwitch />
          <p className="mb-1 mt-4 truncate px-4">{access.data?.email}</p>
          <button type="button" onClick={signOut} className={clsx(ROW, 'w-full')}>
            <LogOut className="size-5" />
            {t('signOut')}
          </button>
        </div>
      </div>
    </header>
  );
}
