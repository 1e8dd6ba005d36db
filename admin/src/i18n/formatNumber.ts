/** Chromium has no Bosnian number data and would write 1,234. Croatian also writes 1.234. */
export function formatNumber(value: number, language?: string): string {
  return value.toLocaleString(language === 'bs' ? 'hr' : language);
}
