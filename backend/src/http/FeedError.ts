import type { FeedFault } from '@vrelo/core';

const CAUSES: Record<FeedFault, string> = {
  invalidAddress: 'The address is not a valid http(s) url',
  privateAddress: 'The address is private or local, so it is refused',
  unreachable: 'The server cannot be reached',
  timeout: 'The server did not finish answering in time',
  tooManyRedirects: 'The address redirects too many times',
  httpStatus: 'The server answered with an error',
  tooLarge: 'The document is too large',
  cutOff: 'The document is cut off before its end',
  empty: 'The document is empty, not a feed',
  htmlPage: 'This is an HTML page, not a feed',
  notFeed: 'This is not an RSS or Atom feed',
  tooDeep: 'The document nests its elements too deeply',
};

/** A portal's fault, not ours. `detail` is language-neutral, such as "HTTP 403" or "ENOTFOUND". */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    readonly fault: FeedFault,
    readonly detail: string | null = null,
  ) {
    super(detail === null ? CAUSES[fault] : `${CAUSES[fault]} (${detail})`);
  }
}
