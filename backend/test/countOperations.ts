import { Firestore, Query, QuerySnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';

export interface Operations<T> {
  result: T;
  /** As Firestore bills them: a missing document and an empty query each count as one. */
  reads: number;
  /** The path of each document written or deleted, once for every time. */
  writes: string[];
}

/** Counts what this process asks of Firestore while `job` runs. */
export async function countOperations<T>(job: () => Promise<T>): Promise<Operations<T>> {
  const counts = { reads: 0, writes: [] as string[] };
  const countRead = async (pending: unknown) => {
    const answer = await pending;
    if (answer instanceof QuerySnapshot) counts.reads += Math.max(1, answer.size);
    else counts.reads += Array.isArray(answer) ? answer.length : 1;
    return answer;
  };
  const countWrite = (batch: unknown, [target]: unknown[]) => {
    counts.writes.push((target as { path: string }).path);
    return batch;
  };

  // The SDK's other ways to read and write end in these, as this file's test shows.
  const restorers = [
    observe(Firestore.prototype, ['getAll'], countRead),
    observe(Transaction.prototype, ['get', 'getAll'], countRead),
    observe(Query.prototype, ['get'], countRead),
    observe(WriteBatch.prototype, ['create', 'set', 'update', 'delete'], countWrite),
  ].flat();
  try {
    return { result: await job(), ...counts };
  } finally {
    for (const restore of restorers) restore();
  }
}

function observe(
  owner: object,
  methods: string[],
  after: (result: unknown, args: unknown[]) => unknown,
) {
  return methods.map((method) => {
    const original = Reflect.get(owner, method) as (...args: unknown[]) => unknown;
    Reflect.set(owner, method, function (this: unknown, ...args: unknown[]) {
      return after(original.apply(this, args), args);
    });
    return () => Reflect.set(owner, method, original);
  });
}
