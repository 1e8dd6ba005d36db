import { compact, isEqual, uniq } from 'es-toolkit';
import type { Row } from '../shards/row';
import type { ArticleChange, ArticlePatch, Articles } from './Articles';

/** The events of one write. An event has no document: it is the articles that share its id. */
export class Events {
  private readonly recheckedIds = new Set<string>();

  constructor(
    private readonly articles: Articles,
    /** The time from which every row is open and right. */
    private readonly openSince: () => number,
  ) {}

  /** Every report of each event, oldest first. Reads only for events that began before the open rows. */
  async reportsOf(ids: readonly string[]): Promise<Map<string, Row[]>> {
    const { documents } = this.articles;
    const atHand = this.articles.atHand('eventId', ids);
    const former = compact(this.articles.changes().map(({ before }) => before));
    const isNew = (id: string) => documents.get(id) && !documents.stored(id);
    const isOld = (id: string) => {
      const reports = [...(atHand.get(id) ?? []), ...former.filter((it) => it.eventId === id)];
      const starts = reports.map((it) => it.eventStartedAt ?? it.publishedAt);
      return starts.length === 0 || Math.min(...starts) < this.openSince();
    };
    const oldIds = ids.filter((id) => !isNew(id) && isOld(id));
    if (oldIds.length === 0) return atHand;
    await documents.load('eventId', oldIds);
    return this.articles.atHand('eventId', ids);
  }

  async reports(id: string): Promise<Row[]> {
    return (await this.reportsOf([id])).get(id) ?? [];
  }

  /** Makes one event of two. Where they differ in topic or chosen category, `into` wins. */
  async join(reports: readonly Row[], into: readonly Row[]): Promise<void> {
    const all = [...into, ...reports];
    const topicId = all.find((report) => report.topicId !== null)?.topicId ?? null;
    const eventId = all[0]?.eventId;
    await this.articles.updateAll(
      all.filter((report) => report.eventId !== eventId || report.topicId !== topicId),
      topicId === null ? { eventId } : { eventId, topicId, isKeptApart: undefined },
    );
  }

  /** Has `settle` look at an event although this write has not changed it. */
  recheck(id: string): void {
    this.recheckedIds.add(id);
  }

  /** Gives the reports of each event that gained or lost one their sources and their category. */
  async settle(): Promise<void> {
    const changedIds = this.articles.changes().filter(changesEvent).flatMap(eventIdsOf);
    const patches = new Map<string, ArticlePatch>();
    for (const reports of (await this.reportsOf([...changedIds, ...this.recheckedIds])).values()) {
      const category = categoryOf(reports);
      let eventSourceIds: string[] = [];
      for (const [index, report] of reports.entries()) {
        eventSourceIds = uniq([...eventSourceIds, report.sourceId]);
        const eventStartedAt = index > 0 ? reports[0]?.publishedAt : undefined;
        const patch = { eventSourceIds, eventStartedAt, ...category(report) };
        if (!fits(report, patch)) patches.set(report.id, patch);
      }
    }
    for (const { id } of await this.articles.find([...patches.keys()])) {
      await this.articles.update(id, patches.get(id) ?? {});
    }
  }
}

export const changesEvent = ({ before, after }: ArticleChange) =>
  before?.eventId !== after?.eventId || before?.sourceId !== after?.sourceId;

const eventIdsOf = ({ before, after }: ArticleChange) => compact([before?.eventId, after?.eventId]);

const fits = (row: Readonly<Record<string, unknown>>, patch: ArticlePatch) =>
  Object.entries(patch).every(([field, value]) => isEqual(row[field], value));

/** An editor's choice covers the event. */
function categoryOf(reports: readonly Row[]): (report: Row) => ArticlePatch {
  const chosen = reports.find(({ hasChosenCategory }) => hasChosenCategory);
  if (chosen) return () => ({ category: chosen.category, hasChosenCategory: true });
  return () => ({});
}
