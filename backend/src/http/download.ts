import { isExemptOrigin } from '#exemptOrigin';
import { SECOND } from '@vrelo/core';
import got, { RequestError, type Agents, type PlainResponse, type Request } from 'got';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { contactAddress } from '../config';
import { decompressed, readPageHead, readWithinLimit } from './body';
import { FeedError, isChallengePage } from './FeedError';

const DEADLINE = 15 * SECOND;
const MAX_REDIRECTS = 8;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);
/** The name by which a robots.txt addresses us. */
export const ROBOT_NAME = 'Vrelo';
const FEED_TYPES = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5';

const agentsWith = (options: RequestFilteringAgentOptions): Agents => ({
  http: new RequestFilteringHttpAgent(options),
  https: new RequestFilteringHttpsAgent(options),
});
const PUBLIC_ONLY = agentsWith({ allowPrivateIPAddress: false });
const PRIVATE_TOO = agentsWith({ allowPrivateIPAddress: true });

export interface DownloadOptions {
  etag?: string | null;
  lastModified?: string | null;
  /** Counted after decompression. */
  maxBytes?: number;
  accept?: string;
  /** Milliseconds for everything: name lookup, every redirect and the body. */
  deadline?: number;
  /** Hangs up after a page's `<head>`. */
  isHeadOnly?: boolean;
  /** A redirect that it refuses is an `httpStatus` fault. */
  mayFollow?: (url: URL) => Promise<boolean>;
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
export async function download(address: string, options: DownloadOptions = {}): Promise<Download> {
  const { deadline = DEADLINE } = options;
  const clock = new AbortController();
  const timer = setTimeout(() => clock.abort(), deadline);
  try {
    let url = webUrlOf(address);
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const answer = await askOnce(url, options, clock.signal);
      if (!(answer instanceof URL)) return answer;
      url = answer;
    }
    throw new FeedError('tooManyRedirects');
  } catch (error) {
    if (clock.signal.aborted) throw new FeedError('timeout', `${deadline / SECOND} s`);
    throw error instanceof FeedError ? error : explain(error);
  } finally {
    clearTimeout(timer);
  }
}

/** The document, or where it has moved. */
async function askOnce(
  url: URL,
  options: DownloadOptions,
  signal: AbortSignal,
): Promise<Download | URL> {
  const { etag = null, lastModified = null, accept = FEED_TYPES, mayFollow } = options;
  const request = got.stream(url, {
    agent: isExemptOrigin(url.origin) ? PRIVATE_TOO : PUBLIC_ONLY,
    signal,
    // Left to itself, got reads the body of a redirect or an error with no limit on its size.
    followRedirect: false,
    throwHttpErrors: false,
    // got takes half of all raw deflate streams for zlib's.
    decompress: false,
    headers: {
      accept,
      'accept-encoding': 'gzip, deflate, br',
      'user-agent': userAgent(),
      'if-none-match': etag ?? undefined,
      'if-modified-since': lastModified ?? undefined,
    },
  });
  try {
    const response = await new Promise<PlainResponse>((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
    });
    const { statusCode, headers } = response;
    const notModified = statusCode === 304;
    if (REDIRECTS.has(statusCode) && headers.location) {
      // Node reads headers as Latin-1, but portals send their slugs' letters as UTF-8.
      const target = webUrlOf(Buffer.from(headers.location, 'latin1').toString(), url.href);
      if (!mayFollow || (await mayFollow(target))) return target;
    }
    if (statusCode >= 300 && !notModified) {
      const fault = (await isChallenge(request, response)) ? 'challenge' : 'httpStatus';
      throw new FeedError(fault, `HTTP ${statusCode}`, headers['retry-after']);
    }
    return {
      notModified,
      bytes: notModified ? Buffer.alloc(0) : await readBody(request, response, options),
      url: url.href,
      contentType: headers['content-type'] ?? null,
      etag: headers.etag ?? (notModified ? etag : null),
      lastModified: headers['last-modified'] ?? (notModified ? lastModified : null),
    };
  } finally {
    request.destroy();
  }
}

function userAgent(): string {
  const about = ['news aggregator', 'feed reader', contactAddress()].filter(Boolean);
  return `${ROBOT_NAME}/1.1 (${about.join('; ')})`;
}

function readBody(request: Request, { headers }: PlainResponse, options: DownloadOptions) {
  // A sitemap.xml.gz is served as a gzip file, not as XML that is compressed for the way.
  const coding = headers['content-encoding'] ?? headers['content-type']?.split('/')[1];
  const body = decompressed(request, coding?.toLowerCase());
  return options.isHeadOnly ? readPageHead(body) : readWithinLimit(body, options.maxBytes);
}

async function isChallenge(request: Request, response: PlainResponse): Promise<boolean> {
  const { server, 'cf-mitigated': mitigation } = response.headers;
  if (mitigation === 'challenge') return true;
  if (server !== 'cloudflare') return false;
  const head = await readBody(request, response, { isHeadOnly: true }).catch(() => '');
  return isChallengePage(head.toString());
}

function webUrlOf(address: string, base?: string): URL {
  const url = URL.parse(address, base);
  if (url?.protocol === 'http:' || url?.protocol === 'https:') return url;
  throw new FeedError('invalidAddress');
}

function explain(error: unknown): FeedError {
  // Anything else is zlib's complaint about a body.
  if (!(error instanceof RequestError)) return new FeedError('cutOff');
  // request-filtering-agent gives its refusals neither a class nor a code.
  if (error.message.includes('is not allowed. Because')) return new FeedError('privateAddress');
  return new FeedError(error.response ? 'cutOff' : 'unreachable', error.code);
}
