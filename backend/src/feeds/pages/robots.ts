import { SECOND } from '@vrelo/core';
import robotsParser from 'robots-parser';
import { download, ROBOT_NAME } from '../../http/download';
import { FeedError } from '../../http/FeedError';

export interface Robots {
  allows(url: string): boolean;
  /** Milliseconds to leave between two requests. */
  crawlDelay: number;
  sitemaps: string[];
}

/** Twice what the standard asks a crawler to read. */
const MAX_BYTES = 1024 * 1024;
/** The site has no robots.txt, which allows everything. */
const ABSENT = /^HTTP 4(?!29)/;

/** Throws a `FeedError` while the rules cannot be known. No page may be fetched then. */
export async function readRobots(origin: string, deadline: number): Promise<Robots> {
  const url = `${origin}/robots.txt`;
  const text = await download(url, { accept: 'text/plain', deadline, maxBytes: MAX_BYTES }).then(
    ({ bytes }) => bytes.toString(),
    (error: unknown) => {
      const isStatus = error instanceof FeedError && error.fault === 'httpStatus';
      if (isStatus && ABSENT.test(error.detail ?? '')) return '';
      throw error;
    },
  );
  const rules = robotsParser(url, text);
  return {
    allows: (page) => rules.isAllowed(page, ROBOT_NAME) === true,
    crawlDelay: (rules.getCrawlDelay(ROBOT_NAME) ?? 0) * SECOND,
    sitemaps: rules.getSitemaps(),
  };
}
