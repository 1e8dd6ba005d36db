import { expect, test } from 'vitest';
import { db } from '../src/db/firestore';
import { countOperations } from './countOperations';

test('every way to read and write is counted once', async () => {
  const things = db.collection('things');
  const [a, b, c] = ['a', 'b', 'c'].map((id) => things.doc(id));

  const { reads, writes } = await countOperations(async () => {
    await things.get();
    await a.set({ n: 1 });
    await db.batch().create(b, { n: 1 }).commit();
    await c.get();
    await db.getAll(a, b);
    await things.get();
    await db.runTransaction(async (tx) => {
      await tx.get(a);
      await tx.getAll(b, c);
      await tx.get(things);
      tx.update(a, { n: 2 }).delete(b);
    });
  });

  expect(reads).toBe(1 + 1 + 2 + 2 + 1 + 2 + 2);
  expect(writes).toEqual(['things/a', 'things/b', 'things/a', 'things/b']);
});
