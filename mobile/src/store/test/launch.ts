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
vi.mock('@/api/articles', () => ({}));
vi.mock('@/api/publicDocuments', () => ({}));
vi.mock('@/api/search', () => ({}));
vi.mock('@/api/topics', () => ({}));
vi.mock('@/config/cookies', () => ({ clearCookies: vi.fn() }));
vi.mock('@react-native-community/netinfo', () => ({}));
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
export async function launch() {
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
    ...(await import('@/lists/frontPage')),
    ...(await import('@/lists/news')),
    ...(await import('@/lists/savedCopies')),
    ...(await import('@/lists/unseenNews')),
  };
  await Promise.all([
    app.restorePreferences(),
    app.restoreReadMarks(),
    app.restorePushState(),
    app.restoreRecentQueries(),
    app.restoreSession(),
    app.restoreNews(),
  ]);
  await app.saved.restore();
  return app;
}
