import { device } from '@/store/test/device';
import { DAY, HOUR, SECOND } from '@vrelo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anAccountServer, pass } from './test/accounts';
import { numbered, Phone } from './test/Phone';

const YEARS = 3 * 365 * DAY;

const clockErrors = fc.array(fc.constantFrom(0, 40 * SECOND, -HOUR, YEARS, -YEARS), {
  minLength: 3,
  maxLength: 3,
});
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('toggle', 'toggle', 'toggle', 'undo', 'sync', 'sync', 'network', 'kill'),
    phone: fc.nat(2),
    id: fc.constantFrom(...numbered('a', 5)),
    wait: fc.constantFrom(SECOND, HOUR),
    /** How far the syncs get before the next step, which may cut them short. */
    ticks: fc.nat(120),
  }),
  { minLength: 20, maxLength: 120, size: 'max' },
);

/** Plays the steps, and gives what the latest actions leave: each saved id with its place. */
async function play(phones, script) {
  const places = new Map();
  const ACTS = {
    async toggle(phone, id) {
      const { undo } = await phone.remove(id);
      if (undo) return places.delete(id);
      const before = phone.store.actionCount.getState();
      await phone.save(id);
      if (phone.store.actionCount.getState() > before) places.set(id, Date.now());
    },
    async undo(phone, id) {
      const { undo } = await phone.remove(id);
      if (await undo?.()) places.set(id, null);
    },
    sync: (phone) => void phone.sync(),
    network: (phone) => (phone.isOnline = !phone.isOnline),
    kill: (phone) => phone.restart(),
  };
  for (const { kind, phone, id, wait, ticks } of script) {
    await ACTS[kind](phones[phone], id);
    for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
    pass(wait);
  }
  return places;
}

test('three devices that save, remove, go offline and restart converge on the latest action', () =>
  fc.assert(
    fc.asyncProperty(clockErrors, steps, async (errors, script) => {
      device.records.clear();
      const server = anAccountServer();
      const phones = errors.map((clockError) => new Phone(server, { clockError }));
      for (const phone of phones) {
        phone.uid = 'amra';
        await phone.restart();
      }

      const places = await play(phones, script);
      for (const phone of [...phones, ...phones]) {
        phone.isOnline = true;
        expect(await phone.sync()).toBe(true);
      }

      const [{ saved }] = phones;
      expect(saved.toSorted()).toEqual([...places.keys()].sort());
      const knownPlaces = saved.flatMap((id) => places.get(id) ?? []);
      expect(knownPlaces).toEqual(knownPlaces.toSorted((a, b) => b - a));
      for (const phone of phones) {
        await phone.restart();
        expect([phone.saved, phone.outbox]).toEqual([saved, []]);
      }
    }),
    { numRuns: 100 },
  ));
