import { listArticlesContract } from '@vrelo/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readArticleView, writeCursor } from './listAddress';

it('keeps the good filters of a partly garbled address', () => {
  const params = new URLSearchParams('query=Шамац&category=cats&flag=isTop&after=x&page=3');
  expect(readArticleView(params)).toEqual({ filter: { query: 'Шамац', flag: 'isTop' }, trail: [] });
});

it('reads back the cursors that it wrote', () => {
  const cursor = fc.record({
    publishedAt: fc.maxSafeNat(),
    id: fc.stringMatching(/^[a-z0-9][\w.-]{0,20}$/),
  });
  fc.assert(
    fc.property(fc.array(cursor), (trail) => {
      const params = new URLSearchParams(trail.map((place) => ['after', writeCursor(place)]));
      expect(readArticleView(params).trail).toEqual(trail);
    }),
  );
});

it('makes a request that the server accepts out of any address', () => {
  const name = fc.constantFrom('query', 'category', 'sourceId', 'flag', 'after', 'other');
  fc.assert(
    fc.property(fc.array(fc.tuple(name, fc.string({ size: 'large' }))), (pairs) => {
      const { filter, trail } = readArticleView(new URLSearchParams(pairs));
      expect(
        listArticlesContract.request.safeParse({ ...filter, after: trail.at(-1) }).error,
      ).toBeUndefined();
    }),
  );
});
