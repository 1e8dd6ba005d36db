import { beforeEach, vi } from 'vitest';

const { disk, reset } = vi.hoisted(() => {
  const healthy = () => ({
    records: new Map(),
    isFull: false,
    isBroken: false,
    /** Asked at each read, with the key or with `listing` for the list of keys. */
    failsToRead: () => false,
  });
  const state = healthy();
  return { disk: state, reset: () => void Object.assign(state, healthy()) };
});

/** AsyncStorage in memory, empty before each test. Import this before the code under test. */
export const device = disk;

vi.mock('@react-native-async-storage/async-storage', () => {
  const refuseIf = (isFaulty) => {
    if (isFaulty) throw new Error('database or disk is full');
  };
  return {
    default: {
      async getAllKeys() {
        refuseIf(disk.isBroken || disk.failsToRead('listing'));
        return [...disk.records.keys()];
      },
      async getItem(key) {
        refuseIf(disk.isBroken || disk.failsToRead(key));
        return disk.records.get(key) ?? null;
      },
      async setItem(key, value) {
        refuseIf(disk.isFull || disk.isBroken);
        disk.records.set(key, value);
      },
      async removeItem(key) {
        refuseIf(disk.isBroken);
        disk.records.delete(key);
      },
    },
  };
});

beforeEach(reset);
