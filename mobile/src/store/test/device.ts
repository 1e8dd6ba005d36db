import { beforeEach, vi } from 'vitest';

const disk = vi.hoisted(() => ({ records: new Map(), isFull: false, isBroken: false }));

/** AsyncStorage in memory, empty before each test. Import this before the code under test. */
export const device = disk;

vi.mock('@react-native-async-storage/async-storage', () => {
  const refuseIf = (isFaulty) => {
    if (isFaulty) throw new Error('database or disk is full');
  };
  return {
    default: {
      async getAllKeys() {
        refuseIf(disk.isBroken);
        return [...disk.records.keys()];
      },
      async getItem(key) {
        refuseIf(disk.isBroken);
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

beforeEach(() => {
  Object.assign(disk, { records: new Map(), isFull: false, isBroken: false });
});
