import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packPublic, unpackPublic } from './publicDocument';

test('a public document unpacks to what was packed, absent fields included', () => {
  const item = fc.record(
    { title: fc.string({ unit: 'grapheme' }), at: fc.option(fc.nat()), ids: fc.array(fc.string()) },
    { requiredKeys: [], noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.nat(), fc.array(item), (number, items) => {
      expect(unpackPublic(packPublic({ number, items }))).toStrictEqual({ number, items });
    }),
  );
});

test.each([
  undefined,
  { builtAt: 1, sources: [] },
  { format: 3, json: '{}' },
  { format: 2, json: '{' },
])('%j does not unpack', (stored) => expect(() => unpackPublic(stored)).toThrow());
