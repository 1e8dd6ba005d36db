import {
  changeListSchema,
  frontPageSchema,
  pickBreaking,
  type Article,
  type Change,
  type ChangeList,
  type FrontPage,
  type Source,
} from '@vrelo/core';
import { isEqual, sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { refs } from '../../db/refs';

/** Every reader downloads the list each minute. One who has missed more than this reloads. */
export const CHANGES_KEPT = 100;

const BLANK_PAGE: FrontPage = { builtAt: 0, latestChange: 0, sources: [], candidates: [] };
const BLANK_LIST: ChangeList = {
  latestChange: 0,
  frontPageBuiltAt: 0,
  frontPageUrgentAt: 0,
  changes: [],
};

/** The two public documents, the front page and the change list, within one transaction. */
export class PendingPages {
  private readonly changes = new Map<string, Omit<Change, 'number'>>();
  private readonly sources: Map<string, Source>;

  private constructor(
    private readonly tx: Transaction,
    readonly storedPage: FrontPage,
    private readonly storedList: ChangeList,
  ) {
    this.sources = new Map(storedPage.sources.map((source) => [source.id, source]));
  }

  static async read(tx: Transaction): Promise<PendingPages> {
    const [page, list] = await tx.getAll(refs.frontPage, refs.changeList);
    return new PendingPages(
      tx,
      frontPageSchema.parse(page?.data() ?? BLANK_PAGE),
      changeListSchema.parse(list?.data() ?? BLANK_LIST),
    );
  }

  isShown(sourceId: string): boolean {
    return this.sources.has(sourceId);
  }

  shownSourceIds(): string[] {
    return [...this.sources.keys()].sort();
  }

  putSource(source: Source): void {
    if (source.enabled) this.sources.set(source.id, source);
    else this.sources.delete(source.id);
  }

  /** An article gets one entry however often it changes, and stays "added" if it is new. */
  announce(kind: Change['kind'], article: Article): void {
    const { id, sourceId, category, topicId, sourceCount, publishedAt } = article;
    const isNew = kind === 'updated' && this.changes.get(id)?.kind === 'added';
    this.changes.set(id, {
      id,
      sourceId,
      category,
      eventId: article.eventId,
      eventSourceIds: article.eventSourceIds,
      topicId,
      sourceCount,
      publishedAt,
      kind: isNew ? 'added' : kind,
    });
  }

  recount(id: string, sourceCount: number): void {
    const change = this.changes.get(id);
    if (change) this.changes.set(id, { ...change, sourceCount });
  }

  write(candidates: Article[], now: number): void {
    const page = this.buildPage(candidates, now);
    const list = this.buildList(page, now);
    if (!isEqual(page, this.storedPage)) this.tx.set(refs.frontPage, page);
    if (!isEqual(list, this.storedList)) this.tx.set(refs.changeList, list);
  }

  private buildPage(candidates: Article[], now: number): FrontPage {
    const { builtAt, latestChange, ...before } = this.storedPage;
    const content = { sources: sortBy([...this.sources.values()], ['id']), candidates };
    return {
      ...content,
      // A long run's clock can be behind that of an edit which it overlapped.
      builtAt: isEqual(content, before) ? builtAt : Math.max(now, builtAt + 1),
      latestChange: this.storedList.latestChange + this.changes.size,
    };
  }

  private buildList(page: FrontPage, now: number): ChangeList {
    const { changes, latestChange, frontPageUrgentAt } = this.storedList;
    const numbered = [...this.changes.values()].map((change, index) => ({
      ...change,
      number: latestChange + index + 1,
    }));
    const isUrgent = !isEqual(urgentPartOf(page, now), urgentPartOf(this.storedPage, now));
    return {
      latestChange: page.latestChange,
      frontPageBuiltAt: page.builtAt,
      frontPageUrgentAt: isUrgent ? page.builtAt : frontPageUrgentAt,
      changes: [...changes, ...numbered].slice(-CHANGES_KEPT),
    };
  }
}

/** What a reader should get without asking, at the cost of downloading the page. */
function urgentPartOf({ sources, candidates }: FrontPage, now: number) {
  return { sources, breaking: pickBreaking(candidates, now).map(({ id, title }) => [id, title]) };
}
