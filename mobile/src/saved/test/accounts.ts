import { MINUTE } from '@vrelo/core';
import { afterEach, beforeEach, vi } from 'vitest';
import { NOW } from '../../../../core/test/builders';

const PAGE_SIZE = 3;

beforeEach(() => {
  vi.useFakeTimers({ now: NOW, toFake: ['Date'] });
});
afterEach(() => {
  vi.useRealTimers();
});

export const pass = (time) => vi.setSystemTime(Date.now() + time);

/** One collection in memory, which refuses what the security rules refuse. */
function aCollectionServer(meter) {
  const documents = new Map();

  function isAllowed(uid, { id, actedAt, addedAt, content }) {
    const stored = documents.get(`${uid}/${id}`)?.action;
    const isLatest =
      !stored || actedAt > stored.actedAt || (actedAt === stored.actedAt && !content);
    return (
      isLatest && addedAt <= actedAt && actedAt <= Date.now() + MINUTE && id !== meter.refusedId
    );
  }

  function pageOf(actions) {
    const rest = actions.slice(PAGE_SIZE);
    meter.reads += actions.length - rest.length;
    return {
      actions: actions.slice(0, PAGE_SIZE),
      next: rest.length ? async () => pageOf(rest) : null,
    };
  }

  return {
    async pull(uid, since) {
      const changed = [...documents.values()].filter((it) => it.uid === uid && it.syncedAt > since);
      return pageOf(changed.map(({ action }) => action));
    },
    find: async (uid, id) => documents.get(`${uid}/${id}`)?.action ?? null,
    async upload(uid, actions) {
      if (!actions.every((action) => isAllowed(uid, action))) return false;
      for (const { id, actedAt, addedAt, content } of actions) {
        const action = { id, actedAt, addedAt, content };
        documents.set(`${uid}/${id}`, { uid, action, syncedAt: Date.now() });
      }
      meter.writes += actions.length;
      return true;
    },
  };
}

export function anAccountServer() {
  const meter = { reads: 0, writes: 0, refusedId: null };
  return {
    meter,
    readTime: vi.fn(async () => Date.now()),
    saves: aCollectionServer(meter),
    follows: aCollectionServer(meter),
  };
}
