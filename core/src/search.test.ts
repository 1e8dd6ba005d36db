import { expect, test, vi } from 'vitest';
import { querySchema } from './search';

test('a query is measured after tidying', () => {
  expect(querySchema.parse(`  ${'c\u030c'.repeat(100)}\n`)).toBe('č'.repeat(100));
  expect(querySchema.safeParse('č'.repeat(101)).success).toBe(false);
});

test('a query far past the limit is refused without being normalized', () => {
  const marks = 'a' + '\u0301'.repeat(50_000) + '\u0316'.repeat(50_000);
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const { error } = querySchema.safeParse(marks);
  expect(error.issues[0].message).toBe('tooLong');
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});
