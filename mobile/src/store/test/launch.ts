import './device';
import { afterEach, beforeEach, vi } from 'vitest';
import { NOW } from '../../../../core/test/builders';

const api = vi.hoisted(() => ({
  openSession: vi.fn(async () => 'amra'),
  closeSession: vi.fn(),
  isProfileGone: vi.fn(async () => false),
  watchUser: vi.fn(),
}));
export const accountApi = api;

vi.mock('@/api/account', () => api);
vi.mock('@/api/topics', () => ({}));
vi.mock('../device', () => ({}));
vi.mock('../toast', () => ({ showToast: vi.fn(), hideToast: vi.fn() }));
vi.mock('@/api/saved', () => ({ savedServer: {} }));

beforeEach(() => {
  vi.resetAllMocks();
  vi.setSystemTime(NOW);
});
afterEach(() => {
  vi.useRealTimers();
});

/** Every store's exports, as a newly started app finds them once it has read the device. */
export async function launch(newsServer = {}) {
  vi.resetModules();
  const app = {
    ...(await import('../account')),
    ...(await import('../deviceRecord')),
    ...(await import('../../saved/saved')),
    ...(await import('../../saved/session')),
    ...(await import('../preferences')),
    ...(await import('../readMarks')),
    ...(await import('../recentQueries')),
    ...(await import('../signInDraft')),
    ...(await import('@/push/pushState')),
    ...(await import('@/lists/NewsClient')),
  };
  const news = new app.NewsClient(newsServer, app.usePreferences);
  await Promise.all([
    app.restorePreferences(),
    app.restoreReadMarks(),
    app.restorePushState(),
    app.restoreRecentQueries(),
    app.restoreSession(),
    news.restore(),
  ]);
  await app.saved.restore();
  return { ...app, news };
}
