import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { db, inTransaction } from './firestore';

const counter = db.doc('server/counter');

async function increment(tx) {
  tx.set(counter, { count: ((await tx.get(counter)).get('count') ?? 0) + 1 });
}

test('a transaction that was closed under its work starts afresh, and commits once', async () => {
  const message = '3 INVALID_ARGUMENT: Transaction is invalid or closed.';
  const work = vi.fn(increment).mockImplementationOnce(async (tx) => {
    await increment(tx);
    throw Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  });
  await inTransaction(work);
  expect((await counter.get()).data()).toEqual({ count: 1 });
});

test("the work's own error is not tried again", async () => {
  const work = vi.fn().mockRejectedValue(new Error('Refused'));
  await expect(inTransaction(work)).rejects.toThrow('Refused');
  expect(work).toHaveBeenCalledOnce();
});
