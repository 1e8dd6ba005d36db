import { SECOND, type FeedFault } from '@vrelo/core';

const CAUSES: Record<FeedFault, string> = {
  invalidAddress: 'The address is not a valid http(s) url',
  privateAddress: 'The address is private or local, so it is refused',
  unreachable: 'The server cannot be reached',
  timeout: 'The server did not finish answering in time',
  tooManyRedirects: 'The address redirects too many times',
  httpStatus: 'The server answered with an error',
  challenge:
    "Cloudflare asks for a browser's check. Ask the portal to exempt its feed, or to allow Vrelo",
  tooLarge: 'The document is too large',
  cutOff: 'The document is cut off before its end',
  empty: 'The document is empty, not a feed',
  htmlPage: 'This is an HTML page, not a feed',
  notFeed: 'This is not an RSS or Atom feed, or a news sitemap',
  tooDeep: 'The document nests its elements too deeply',
  wrongEncoding: 'The headlines are garbled: the feed is not in the encoding that it was read in',
};

/** A portal's fault, not ours. `detail` is language-neutral, such as "HTTP 403" or "ENOTFOUND". */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    readonly fault: FeedFault,
    readonly detail: string | null = null,
    /** The server's `Retry-After`: a number of seconds, or a date. */
    private readonly retryAfter = '',
  ) {
    super(detail === null ? CAUSES[fault] : `${CAUSES[fault]} (${detail})`);
  }

  /** The time before which the server wants no further request, or 0. */
  retryAt(now: number): number {
    const { retryAfter } = this;
    return /^\d+$/.test(retryAfter)
      ? now + Number(retryAfter) * SECOND
      : Date.parse(retryAfter) || 0;
  }
}

/** For `catch`, where a portal's fault only means that there is nothing to read. */
export function ignoreFault(error: unknown): null {
  if (error instanceof FeedError) return null;
  throw error;
}

/** Cloudflare adds its scripts to ordinary pages too, but these words only to a challenge. */
export const isChallengePage = (html: string): boolean =>
  /_cf_chl_opt|cf-browser-verification|<title>(?:Just a moment|Attention Required! \| Cloudflare)/.test(
    html,
  );
