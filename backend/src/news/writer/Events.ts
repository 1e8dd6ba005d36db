import type { Category } from '@vrelo/core';
import { compact, isEqual, uniq } from 'es-toolkit';
import { eventCategoryOf } from '../../categories/categorise';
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

  /** Makes one event of the reports. Where they differ in topic or chosen category, the first wins. */
  async join(reports: readonly Row[]): Promise<void> {
    const topicId = reports.find((report) => report.topicId !== null)?.topicId;
    const patch = {
      eventId: reports[0]?.eventId,
      ...(topicId && { topicId, isKeptApart: undefined }),
      ...chosenCategoryOf(reports),
    };
    await this.articles.updateAll(
      reports.filter((report) => !fits(report, patch)),
      patch,
    );
  }

  /** Has `settle` look at an event although this write has not changed it. */
  recheck(id: string): void {
    this.recheckedIds.add(id);
  }

  /** Gives the reports of each event that gained or lost one their sources and their category. */
  async settle(): Promise<void> {
    const changedIds = this.articles.changes().filter(changesEvent).flatMap(eventIdsOf);
    const events = await this.reportsOf([...changedIds, ...this.recheckedIds]);
    const due = [...events.values()].flatMap(eventPatchesOf).filter((it) => !fits(...it));
    const patches = new Map(due.map(([{ id }, patch]) => [id, patch]));
    for (const { id } of await this.articles.find([...patches.keys()])) {
      await this.articles.update(id, patches.get(id) ?? {});
    }
  }
}

/** Takes an event's reports, oldest first, and pairs each with what it should hold of the event. */
export function eventPatchesOf(reports: readonly Row[]): [Row, ArticlePatch][] {
  const category = chosenCategoryOf(reports) ?? { category: pooledCategoryOf(reports) };
  let eventSourceIds: string[] = [];
  return reports.map((report, index) => {
    eventSourceIds = uniq([...eventSourceIds, report.sourceId]);
    const eventStartedAt = index > 0 ? reports[0]?.publishedAt : undefined;
    return [report, { eventSourceIds, eventStartedAt, ...category }];
  });
}

export const changesEvent = ({ before, after }: ArticleChange) =>
  before?.eventId !== after?.eventId || before?.sourceId !== after?.sourceId;

const eventIdsOf = ({ before, after }: ArticleChange) => compact([before?.eventId, after?.eventId]);

const fits = (row: Readonly<Record<string, unknown>>, patch: ArticlePatch) =>
  Object.entries(patch).every(([field, value]) => isEqual(row[field], value));

function chosenCategoryOf(reports: readonly Row[]): ArticlePatch | undefined {
  const chosen = reports.find(({ hasChosenCategory }) => hasChosenCategory);
  return chosen && { category: chosen.category, hasChosenCategory: true };
}

/** Release 1.0 kept no scores and no mark of a correction, so its category may be an editor's. */
function pooledCategoryOf(reports: readonly Row[]): Category {
  const unscored = reports.find(({ categoryScores }) => categoryScores === undefined);
  const scores = reports.map(({ categoryScores = '' }) => categoryScores.split(',').map(Number));
  return unscored?.category ?? eventCategoryOf(scores);
}
