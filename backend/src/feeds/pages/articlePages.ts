import { isSameSite, SECOND, SUMMARY_MAX_LENGTH } from '@vrelo/core';
import { delay, intersection, memoize } from 'es-toolkit';
import { FeedError } from '../../http/FeedError';
import { foldText } from '../../text/fold';
import { stemsOf } from '../../text/stem';
import type { ArticleDraft } from '../draft';
import { bestPicture } from '../media/chooseMedia';
import { isGarbled } from '../parse/decode';
import { cleanSummary } from '../text/cleanText';
import { cutAtFeedLimit } from '../text/cuts';
import { readHtml } from '../text/readHtml';
import { readHead, type PageHead } from './head';
import { readRobots } from './robots';

export const PAGES_PER_PORTAL = 40;
/** For all of a run's pages. */
const PAGES_DEADLINE = 30 * SECOND;
const PAGE_DEADLINE = 8 * SECOND;

/** What a portal gives every article that has no picture. */
const STAND_IN_PICTURE =
  /\/(?:[a-z]+[-_])?(?:logo|default|placeholder|no-?image)(?:[-_][a-z]+)?\.\w+$/i;
const MOTTO_WORD = /\b(?:v(?:ij)?esti|novosti|portal|informativni)\b/;
const TOO_BUSY = /^HTTP (?:429|503)$/;

export type ArticlePage = Pick<ArticleDraft, 'id' | 'url' | 'title'>;
export type PageContent = Pick<ArticleDraft, 'summary' | 'imageUrl'>;

const NOTHING: PageContent = { summary: '', imageUrl: null };

/** No page is asked of a site that did not serve the feed, so a replayed feed leads to none. */
export function wantsPage(draft: ArticlePage & PageContent, feedUrl?: string): boolean {
  return (!draft.summary || !draft.imageUrl) && !!feedUrl && isSameSite(draft.url, feedUrl);
}

/** What the feed gave stands, and the page fills its gaps. */
export function fillGaps(own: PageContent, page = NOTHING): PageContent {
  return { summary: own.summary || page.summary, imageUrl: own.imageUrl ?? page.imageUrl };
}

/** Completes a feed's items in place, as one ingestion run would their articles. */
export async function completeItems(
  items: readonly (ArticlePage & PageContent)[],
  feedUrl: string,
  now: number,
): Promise<void> {
  const { contents } = await visitPages(
    items.filter((item) => wantsPage(item, feedUrl)),
    now,
  );
  for (const item of items) Object.assign(item, fillGaps(item, contents.get(item.id)));
}

interface PortalVisit {
  /** By article id, for each page that is done with, whether or not it could be read. */
  contents: Map<string, PageContent>;
  /** The portal has asked for no further request before this. */
  resumeAt: number;
}

/** Reads one portal's pages in turn, as far as its robots.txt, its answers and the limits allow. */
export async function visitPages(pages: readonly ArticlePage[], now: number): Promise<PortalVisit> {
  const start = performance.now();
  const elapsed = () => Math.round(performance.now() - start);
  const robotsOf = memoize((origin: string) => readRobots(origin, PAGE_DEADLINE));
  const mayFollow = async (url: URL) => (await robotsOf(url.origin)).allows(url.href);
  const visited: VisitedPage[] = [];
  let pause = 0;
  try {
    for (const page of pages.slice(0, PAGES_PER_PORTAL)) {
      if (elapsed() + pause > PAGES_DEADLINE) break;
      const robots = await robotsOf(new URL(page.url).origin);
      let head = null;
      if (robots.allows(page.url)) {
        await delay(pause);
        pause = robots.crawlDelay;
        head = await readHead(page.url, { deadline: PAGE_DEADLINE, mayFollow }).catch(unlessBusy);
      }
      visited.push({ ...page, ...openGraphOf(head) });
    }
    return { contents: contentsOf(visited), resumeAt: pause && now + elapsed() + Math.ceil(pause) };
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    return { contents: contentsOf(visited), resumeAt: error.retryAt(now) };
  }
}

function unlessBusy(error: unknown): null {
  if (error instanceof FeedError && !TOO_BUSY.test(error.detail ?? '')) return null;
  throw error;
}

type VisitedPage = ArticlePage & ReturnType<typeof openGraphOf>;

function openGraphOf(head: PageHead | null) {
  // Many portals answer for a withdrawn article with their home page.
  if (!head || head.url === new URL('/', head.url).href) return { description: '', imageUrl: null };
  const valuesOf = (wanted: string) =>
    head.metas.flatMap(({ name, property = name, content }) =>
      content && property?.toLowerCase() === wanted ? content : [],
    );
  const pictures = valuesOf('og:image')
    .filter((address) => !STAND_IN_PICTURE.test(address.slice(-100)))
    .map((address) => ({ address, type: 'image', width: null, height: null }));
  return {
    description: valuesOf('og:description').find((text) => !isGarbled(text)) ?? '',
    imageUrl: bestPicture(pictures, head.url)?.url ?? null,
  };
}

/** A portal's motto stands in for the description of every article that has none. */
function hasMotto({ title, description }: VisitedPage, pages: readonly VisitedPage[]): boolean {
  if (pages.some((it) => it.description === description && it.title !== title)) return true;
  const start = description.slice(0, SUMMARY_MAX_LENGTH);
  const shared = intersection(stemsOf(title), stemsOf(start));
  return MOTTO_WORD.test(foldText(start)) && shared.every((stem) => stem.length <= 3);
}

function contentsOf(pages: readonly VisitedPage[]): Map<string, PageContent> {
  const cut = cutAtFeedLimit(pages.map(({ description }) => description));
  const contents = pages.map((page) => {
    const { id, title, description, imageUrl } = page;
    const text = hasMotto(page, pages) ? '' : readHtml(description).text;
    return [id, { summary: cleanSummary(text, title, cut.has(description)), imageUrl }] as const;
  });
  return new Map(contents);
}
