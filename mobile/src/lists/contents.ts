import { newestFirst, type Article, type ArticleCursor, type Change } from '@vrelo/core';
import { belongsTo, type ListKey } from './listKey';
import type { Page } from './newsServer';

export type Notice = Omit<Change, 'number'>;
export type Notices = ReadonlyMap<string, Notice>;

/** What a list holds. The functions that take `asked` get the notices as of the request's start. */
export interface Contents {
  key: ListKey;
  /** Newest first. Hidden sources' rows are here too, so that unhiding one costs no read. */
  rows: readonly Article[];
  /** What the next page starts after. Null when there is none. */
  next: ArticleCursor | null;
  /**
   * The last word on each article that changed since it was read. A notice is kept even if it
   * concerns no row, because a page that left the server before the change may yet arrive.
   */
  notices: Notices;
}

const idsOf = (items: readonly { id: string }[]) => new Set(items.map(({ id }) => id));

export function isGone({ key, notices }: Contents, id: string): boolean {
  const notice = notices.get(id);
  return notice !== undefined && (notice.kind === 'removed' || !belongsTo(key, notice));
}

/** Whether paging has passed this place, and so will never bring an article that appears there. */
export function isPassed({ next }: Contents, place: ArticleCursor): boolean {
  return next === null || newestFirst(place, next) <= 0;
}

function withoutGoneRows(contents: Contents): Contents {
  const rows = contents.rows.filter(({ id }) => !isGone(contents, id));
  return rows.length === contents.rows.length ? contents : { ...contents, rows };
}

/** An answer settles the notices that came before its request. A later one may be newer than it. */
function unsettled(notices: Notices, asked: Notices, answeredIds: Iterable<string>): Notices {
  const remaining = new Map(notices);
  for (const id of answeredIds) {
    if (notices.get(id) === asked.get(id)) remaining.delete(id);
  }
  return remaining;
}

export function withNotices(contents: Contents, heard: readonly Notice[]): Contents {
  const notices = new Map(contents.notices);
  for (const notice of heard) notices.set(notice.id, notice);
  return withoutGoneRows({ ...contents, notices });
}

/** Announces these articles as arrivals, and leaves the rows as they are. */
export function withArrivals(contents: Contents, articles: readonly Article[]): Contents {
  const unheard = articles.filter(({ id }) => !contents.notices.has(id));
  return withNotices(
    contents,
    unheard.map((article) => ({ ...article, kind: 'added' })),
  );
}

export function withFirstPage(contents: Contents, page: Page, asked: Notices): Contents {
  const notices = unsettled(contents.notices, asked, asked.keys());
  return withoutGoneRows({ ...contents, rows: page.articles, next: page.next, notices });
}

export function withNextPage(contents: Contents, page: Page, asked: Notices): Contents {
  const notices = unsettled(contents.notices, asked, idsOf(page.articles));
  const rows = [...contents.rows, ...page.articles];
  return withoutGoneRows({ ...contents, rows, next: page.next, notices });
}

/** A story's growth is not in the change list, but its newest article brings the count along. */
function withSourceCountOf(fresh: readonly Article[], row: Article): Article {
  const sibling = row.topicId && fresh.find(({ topicId }) => topicId === row.topicId);
  return sibling ? { ...row, sourceCount: sibling.sourceCount } : row;
}

/** Puts what was fetched by id in its place. An id that brought nothing no longer exists. */
export function withFetched(
  contents: Contents,
  answer: { ids: readonly string[]; articles: readonly Article[] },
  asked: Notices,
): Contents {
  const awaited = new Set(answer.ids.filter((id) => contents.notices.has(id)));
  const fetched = answer.articles.filter(
    (article) =>
      awaited.has(article.id) && belongsTo(contents.key, article) && isPassed(contents, article),
  );
  const others = contents.rows
    .filter(({ id }) => !awaited.has(id))
    .map((row) => withSourceCountOf(fetched, row));
  return withoutGoneRows({
    ...contents,
    rows: [...fetched, ...others].sort(newestFirst),
    notices: unsettled(contents.notices, asked, awaited),
  });
}

/** Articles that belong among the rows and are not there yet. */
export function arrivalsOf(contents: Contents): Notice[] {
  const rowIds = idsOf(contents.rows);
  return [...contents.notices.values()].filter(
    (notice) =>
      !rowIds.has(notice.id) && !isGone(contents, notice.id) && isPassed(contents, notice),
  );
}

export function isOutdated({ notices }: Contents, id: string): boolean {
  return notices.get(id)?.kind === 'updated';
}
