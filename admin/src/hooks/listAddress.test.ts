import { listArticlesContract, listTopicsContract } from '@vrelo/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readFilter, readTrail, writeCursor } from './listAddress';

it('keeps the good filters of a partly garbled address', () => {
  const params = new URLSearchParams('query=Шамац&category=cats&flag=isTop&after=x&page=3');
  expect(readFilter(params, listArticlesContract.request)).toEqual({
    query: 'Шамац',
    flag: 'isTop',
  });
  expect(readTrail(params)).toEqual([]);
});

it('reads back the cursors that it wrote', () => {
  const cursor = fc.record({
    value: fc.maxSafeNat(),
    id: fc.stringMatching(/^[a-z0-9][\w.-]{0,20}$/),
  });
  fc.assert(
    fc.property(fc.array(cursor), (trail) => {
      const params = new URLSearchParams(trail.map((place) => ['after', writeCursor(place)]));
      expect(readTrail(params)).toEqual(trail);
    }),
  );
});

it.each([listArticlesContract, listTopicsContract])(
  'makes a request that $name accepts out of any address',
  ({ request }) => {
    const name = fc.constantFrom(...Object.keys(request.shape), 'other', '__proto__');
    fc.assert(
      fc.property(fc.array(fc.tuple(name, fc.string({ size: 'large' }))), (pairs) => {
        const filter = readFilter(new URLSearchParams(pairs), request);
        expect(request.safeParse(filter).error).toBeUndefined();
      }),
    );
  },
);
