import { attempt } from 'es-toolkit';
import { Parser } from 'htmlparser2';
import { download, type DownloadOptions } from '../../http/download';
import { FeedError } from '../../http/FeedError';
import type { Attributes } from '../media/embeddedMedia';
import { decodePage } from '../parse/decode';

/** Far more than any page has in its head. */
const MAX_TAGS = 1000;

export interface PageHead {
  /** The address after redirects. */
  url: string;
  links: Attributes[];
  metas: Attributes[];
}

/** Downloads only as much of a page as holds its head. Every failure is a `FeedError`. */
export async function readHead(address: string, options: DownloadOptions = {}): Promise<PageHead> {
  const page = await download(address, { ...options, accept: 'text/html', isHeadOnly: true });
  const [, html] = attempt(() => decodePage(page));
  if (html === null) throw new FeedError('wrongEncoding');
  const head: PageHead = { url: page.url, links: [], metas: [] };
  let tagCount = 0;
  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'body' || ++tagCount > MAX_TAGS) parser.pause();
      else if (name === 'link') head.links.push(attributes);
      else if (name === 'meta') head.metas.push(attributes);
    },
  });
  parser.write(html);
  return head;
}
