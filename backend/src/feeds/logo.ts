import { maxBy } from 'es-toolkit';
import { ignoreFault } from '../http/FeedError';
import { readHead } from './pages/head';
import { resolveWebUrl } from './url/webUrl';

const TOUCH_ICON_SIZE = 180;

/** Where browsers look for a portal's icon when its pages name none. */
export function portalIconOf(homeUrl: string): string {
  return new URL('/favicon.ico', homeUrl).href;
}

/** The largest icon that a portal's home page names, for a source whose feeds have no image. */
export async function findPortalIcon(homeUrl: string): Promise<string> {
  const head = await readHead(homeUrl).catch(ignoreFault);
  const icons = head?.links.flatMap(({ rel = '', href, sizes = '' }) => {
    const url = /(?:^|\s|touch-)icon/i.test(rel) && resolveWebUrl(href, head.url);
    const size = parseInt(sizes) || (/touch/i.test(rel) ? TOUCH_ICON_SIZE : 0);
    return url ? [{ url, size }] : [];
  });
  return maxBy(icons ?? [], ({ size }) => size)?.url.href ?? portalIconOf(homeUrl);
}
