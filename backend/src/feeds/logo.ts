import { Parser } from 'htmlparser2';
import { download } from '../http/download';
import { FeedError } from '../http/FeedError';
import { decodeDocument } from './parse/decode';
import { resolveWebUrl } from './url/webUrl';

const TOUCH_ICON_SIZE = 180;
/** Far more than any page has in its head. */
const MAX_TAGS = 1000;

/** Where browsers look for a portal's icon when its pages name none. */
export function portalIconOf(homeUrl: string): string {
  return new URL('/favicon.ico', homeUrl).href;
}

/** The largest icon that a portal's home page names, for a source whose feeds have no image. */
export async function findPortalIcon(homeUrl: string): Promise<string> {
  try {
    const { bytes, contentType, url } = await download(homeUrl, { accept: 'text/html' });
    return largestIconIn(decodeDocument(bytes, contentType), url) ?? portalIconOf(homeUrl);
  } catch (error) {
    if (error instanceof FeedError) return portalIconOf(homeUrl);
    throw error;
  }
}

function largestIconIn(html: string, pageUrl: string): string | undefined {
  const icons: { url: string; size: number }[] = [];
  let tagCount = 0;
  const parser = new Parser({
    onopentag(name, { rel = '', href, sizes = '' }) {
      if (name === 'body' || ++tagCount > MAX_TAGS) parser.pause();
      if (name !== 'link' || !/(?:^|\s|touch-)icon/i.test(rel)) return;
      const url = resolveWebUrl(href, pageUrl)?.href;
      const size = parseInt(sizes) || (/touch/i.test(rel) ? TOUCH_ICON_SIZE : 0);
      if (url) icons.push({ url, size });
    },
  });
  parser.write(html);
  return icons.sort((a, b) => b.size - a.size)[0]?.url;
}
