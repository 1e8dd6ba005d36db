import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedCode } from './typedCode';

test.each([
  ['a digit is added', '48', '481', '481'],
  ['a digit is erased', '481207', '48120', '48120'],
  ['a letter is ignored', '48', '48a', '48'],
  ['a letter is ignored after a whole code', '481207', '481207a', '481207'],
  ['a digit after a whole code starts another', '481207', '4812079', '9'],
  ['autofill replaces a part', '48', '123456', '123456'],
  ['autofill completes a part', '12', '123456', '123456'],
  ['the subject is pasted', '', '012345 je vaš kod za Vrelo', '012345'],
  ['the text is pasted', '', 'Važi 10 minuta:\n\n012345\n\n10 minuta', '012345'],
])('%s', (_case, before, text, code) => {
  expect(typedCode(before, text)).toBe(code);
});

test('a pasted code, however it is spaced, replaces whatever was typed', () => {
  const gaps = fc.constantFrom('', ' ', '-', '\u00A0');
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{0,6}$/),
      fc.stringMatching(/^\d{6}$/),
      gaps,
      (typed, code, gap) => {
        expect(typedCode(typed, `${typed}${code.slice(0, 3)}${gap}${code.slice(3)}`)).toBe(code);
      },
    ),
  );
});
