import { afterEach, expect, test, vi } from 'vitest';
import { setting } from './config';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ['SMTP_URL', 'smtps://vrelo:tajna@smtp.example.com:465', 'https://vrelo:tajna@example.com'],
  ['SIGNING_KEY', 'k'.repeat(32), 'tajna'],
  ['MAIL_FROM', 'Vrelo <vijesti@example.com>', 'tajna'],
  ['FUNCTIONS_URL', 'https://example.com/functions', 'tajna.example.com'],
])('%s is named when missing or wrong, and its value is never shown', (name, good, bad) => {
  vi.stubEnv(name, `${good}\n`);
  expect(setting(name)).toBe(good);

  vi.stubEnv(name, '');
  expect(() => setting(name)).toThrow(`The setting ${name} is missing`);

  vi.stubEnv(name, bad);
  expect(() => setting(name)).toThrow(`The setting ${name} is not valid`);
  expect(() => setting(name)).not.toThrow('tajna');
});

test("the functions' url may end in a slash", () => {
  vi.stubEnv('FUNCTIONS_URL', 'https://example.com/');
  expect(setting('FUNCTIONS_URL')).toBe('https://example.com');
});

test.each(['taj/na', 'taj#na', 'taj?na', '123/tajna', '123#tajna', '123?tajna'])(
  'the password %s gets the advice to percent-encode it',
  (password) => {
    const urlWith = (text) => `smtps://vrelo:${text}@smtp.example.com/?pool=true`;
    vi.stubEnv('SMTP_URL', urlWith(password));
    expect(() => setting('SMTP_URL')).toThrow('percent-encode');

    vi.stubEnv('SMTP_URL', urlWith(encodeURIComponent(password)));
    expect(decodeURIComponent(new URL(setting('SMTP_URL')).password)).toBe(password);
  },
);

test('an optional setting has a default, and is named when wrong', () => {
  vi.stubEnv('MAIL_RATE', undefined);
  expect(setting('MAIL_RATE')).toBe(12);
  vi.stubEnv('MAIL_RATE', 'brzo');
  expect(() => setting('MAIL_RATE')).toThrow('The setting MAIL_RATE is not valid');
});
