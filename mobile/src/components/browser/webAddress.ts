export const isWebUrl = (url: string) => /^https?:\/\//i.test(url) && URL.canParse(url);

export function hostOf(url: string): string {
  return isWebUrl(url) ? new URL(url).hostname.replace(/^www\./, '') : '';
}

/** Embedded posts and players start as an empty frame, which loads nothing. */
export function mayLoad({ url, isTopFrame }: { url: string; isTopFrame: boolean }): boolean {
  return isWebUrl(url) || (!isTopFrame && /^about:(?:blank|srcdoc)$/.test(url));
}
