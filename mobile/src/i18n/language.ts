export type Language = 'bs' | 'en';

const READ_BOSNIAN = new Set(['bs', 'hr', 'sr']);

export function languageForDevice(languageCode: string | null): Language {
  return languageCode !== null && READ_BOSNIAN.has(languageCode) ? 'bs' : 'en';
}
