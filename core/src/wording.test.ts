import { expect, it } from 'vitest';
import { languageForDevice } from './wording';

it('speaks English only on a device that is set to English', () => {
  const devices = ['bs', 'hr', 'sr', 'de', 'sv', 'en', null];
  expect(devices.filter((code) => languageForDevice(code) !== 'bs')).toEqual(['en']);
});
