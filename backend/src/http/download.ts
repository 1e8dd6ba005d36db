import { isExemptOrigin } from '#exemptOrigin';
import { SECOND } from '@vrelo/core';
import got, { HTTPError, MaxRedirectsError, ReadError, RequestError, type Agents } from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { FeedError } from './FeedError';
import { readWithinLimit } from './readWithinLimit';

const DEADLINE = 15 * SECOND;
const MAX_REDIRECTS = 8;
const USER_AGENT = 'Vrelo/1.0 (news aggregator; feed reader)';
const FEED_TYPES = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5';

const PUBLIC_ONLY: Agents = {
  http: new RequestFilteringHttpAgent(),
  https: new RequestFilteringHttpsAgent(),
};

export interface DownloadOptions {
  etag?: string | null;
  lastModified?: string | null;
  /** Counted after decompression. */
  maxBytes?: number;
  accept?: string;
  /** Milliseconds for everything: name lookup, every redirect and the body. */
  deadline?: number;
}

export interface Download {
  /** The copy named by `etag` or `lastModified` is still current, and `bytes` is empty. */
  notModified: boolean;
  bytes: Buffer;
  /** The address after redirects. */
  url: string;
  contentType: string | null;
  etag: string | null;
  lastModified: string | null;
}

/** Fetches from the public internet only. Every failure is a `FeedError`. */
export async function download(url: string, options: DownloadOptions = {}): Promise<Download> {
  const { etag = null, lastModified = null, accept = FEED_TYPES, deadline = DEADLINE } = options;
  const signal = AbortSignal.timeout(deadline);
  try {
    const request = got.stream(url, {
      agent: agentsFor(url),
      signal,
      maxRedirects: MAX_REDIRECTS,
      headers: {
        accept,
        'user-agent': USER_AGENT,
        'if-none-match': etag ?? undefined,
        'if-modified-since': lastModified ?? undefined,
      },
      hooks: {
        beforeRedirect: [
          (next) => {
            next.agent = agentsFor(String(next.url));
          },
        ],
      },
    });
    const bytes = await readWithinLimit(request, options.maxBytes);
    const { response } = request;
    const notModified = response?.statusCode === 304;
    return {
      notModified,
      bytes,
      url: response?.url ?? url,
      contentType: response?.headers['content-type'] ?? null,
      etag: response?.headers.etag ?? (notModified ? etag : null),
      lastModified: response?.headers['last-modified'] ?? (notModified ? lastModified : null),
    };
  } catch (error) {
    throw signal.aborted ? new FeedError('timeout', `${deadline / SECOND} s`) : explain(error);
  }
}

/** Chosen again at every hop, so that the exempt origin cannot pass its exemption on. */
function agentsFor(address: string): Agents {
  const url = URL.parse(address);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
    throw new FeedError('invalidAddress');
  }
  return isExemptOrigin(url.origin) ? { http: false, https: false } : PUBLIC_ONLY;
}

function explain(error: unknown): FeedError {
  if (error instanceof FeedError) return error;
  if (!(error instanceof RequestError)) return new FeedError('unreachable');
  const { cause, code, message } = error;
  if (cause instanceof FeedError) return cause;
  // request-filtering-agent gives its refusals neither a class nor a code.
  if (message.includes('is not allowed. Because')) return new FeedError('privateAddress');
  if (code === 'ERR_INVALID_URL' || code === 'ERR_UNSUPPORTED_PROTOCOL') {
    return new FeedError('invalidAddress');
  }
  if (error instanceof HTTPError) {
    return new FeedError('httpStatus', `HTTP ${error.response.statusCode}`);
  }
  if (error instanceof MaxRedirectsError) return new FeedError('tooManyRedirects');
  return new FeedError(error instanceof ReadError ? 'cutOff' : 'unreachable', code);
}
