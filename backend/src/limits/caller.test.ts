import fc from 'fast-check';
import { expect, test } from 'vitest';
import { callerOf } from './caller';

const from = (...forwarded) =>
  callerOf({
    headersDistinct: forwarded.length > 0 ? { 'x-forwarded-for': forwarded } : {},
    socket: { remoteAddress: '::ffff:198.51.100.7' },
  });

test('nothing that a caller puts in the header changes who it is', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.ipV4(), fc.ipV6()), fc.ipV4(), (claim, seen) => {
      expect(from(`${claim}, ${seen}`)).toBe(seen);
      expect(from(claim, seen)).toBe(seen);
    }),
  );
});

test("one home's IPv6 addresses are one caller", () => {
  expect(from('2001:db8:1:2a00::1')).toBe(from('2001:DB8:1:2aff:9:8:7:6'));
  expect(from('2001:db8:1:2a00::1')).not.toBe(from('2001:db8:1:2b00::1'));
});

test('without the header the caller is the socket, and nonsense makes no new callers', () => {
  expect(from()).toBe('198.51.100.7');
  expect(from('one')).toBe(from('two'));
});
