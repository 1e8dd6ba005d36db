import { CODE_LENGTH } from '@vrelo/core';

const WHOLE_CODE = new RegExp(`(?<!\\d)(?:\\d[ \\u00A0-]?){${CODE_LENGTH - 1}}\\d(?!\\d)`);

/** What the code field holds once a key, a paste or autofill has turned `before` into `text`. */
export function typedCode(before: string, text: string): string {
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  // A whole code replaces what was there, also from within a sentence of the e-mail.
  const whole = WHOLE_CODE.exec(added)?.[0];
  const startsOver = before.length === CODE_LENGTH && /\d/.test(added);
  return (whole ?? (startsOver ? added : text)).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
