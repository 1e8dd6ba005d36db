import { hash } from 'node:crypto';
import { TOPIC_LINK_WINDOW } from '@vrelo/core';
import { orderBy, uniq } from 'es-toolkit';
import { Group } from './Group';
import { measuresOf, membersOf, type Arrival } from './measures';
import type { Question, Vocabulary } from './model';
import { LINK_WINDOW, RecentNews, type FreshRow, type Report } from './RecentNews';
import { isDailyColumn, mayStartTopic, timeBetween, verdictOf } from './rules';

/** The likelihood that each step needs. */
export const NEEDED = { fold: 0.58, join: 0.78, doubt: 0.55 };
const MOST_CANDIDATES = 4;
const LEAST_CLOSENESS_OF_A_REPEAT = 0.22;

export interface StoredRow extends FreshRow {
  readonly eventId: string;
  readonly topicId: string | null;
  /** An editor took it out of a topic, so its event joins none. */
  readonly isKeptApart?: boolean | undefined;
}

export interface EditorChoices {
  /** Made, named or split by an editor. They take events, but only an editor merges them. */
  readonly topicIds: ReadonlySet<string>;
  /** An event or a topic, and the topic that it does not belong to. */
  readonly dismissed: readonly { readonly id: string; readonly topicId: string }[];
}

/** Answers with a likelihood. Only training looks at the groups. */
export type Judge = (question: Question, measures: number[], own: Group, other: Group) => number;

const NO_CHOICES: EditorChoices = { topicIds: new Set(), dismissed: [] };

/** A wrong link misplaces the smaller group's reports, so the odds must grow with their number. */
function neededToUnite(a: Group, b: Group): number {
  const odds =
    (NEEDED.join / (1 - NEEDED.join)) * Math.sqrt(Math.min(a.reports.length, b.reports.length));
  return odds / (1 + odds);
}

/** Whether the rules part a report from half of the group's closest reports. */
function isOpposed(report: Report, group: Group, arrival: Arrival): boolean {
  const members = membersOf(group, arrival).slice(0, MOST_CANDIDATES);
  const objections = members
    .map((member) => verdictOf(report, member.report))
    .filter((it) => it === 'rival' || (it === 'recount' && group.kind === 'event'));
  return 2 * objections.length >= members.length;
}

/** The event of another source's near-identical title of the last two hours. */
function copiedEventOf(arrival: Arrival): Group | undefined {
  const { report, neighbours } = arrival;
  return neighbours
    .slice(0, MOST_CANDIDATES)
    .find(
      ({ report: other }) =>
        other.sourceId !== report.sourceId &&
        timeBetween(report, other) <= TOPIC_LINK_WINDOW &&
        verdictOf(report, other) === 'twin' &&
        !isOpposed(report, other.event, arrival),
    )?.report.event;
}

/**
 * Puts articles into events and topics, one at a time and oldest first. It keeps nothing that stored
 * rows do not tell, so the outcome does not depend on how the articles are split into runs.
 */
export class Linker {
  readonly storedEvents = new Map<string, Group>();
  readonly storedTopics = new Map<string, Group>();
  /** The events that gained a report or a topic. */
  readonly changedEvents = new Set<Group>();
  readonly doubts: { own: Group; other: Group; likelihood: number }[] = [];
  readonly #news: RecentNews;

  constructor(
    vocabulary: Vocabulary,
    private readonly judge: Judge,
    private readonly choices = NO_CHOICES,
  ) {
    this.#news = new RecentNews(vocabulary);
  }

  restore(row: StoredRow): void {
    const event = this.storedEvents.get(row.eventId) ?? new Group('event', row.eventId);
    this.storedEvents.set(event.id, event);
    if (row.isKeptApart) event.isKeptApart = true;
    if (row.topicId !== null && event.whole === event) {
      const topic = this.storedTopics.get(row.topicId) ?? new Group('topic', row.topicId);
      this.storedTopics.set(topic.id, topic);
      event.join(topic);
    }
    const report = this.#news.reportOf(row);
    this.#news.add(report);
    (report.event = event).add(report);
  }

  /** Returns the article's event. */
  link(row: FreshRow): Group {
    this.#news.forgetBefore(row.publishedAt - LINK_WINDOW);
    const report = this.#news.reportOf(row);
    const arrival = { report, neighbours: this.#news.neighboursOf(report) };
    this.#news.add(report);

    const known = copiedEventOf(arrival) ?? this.#likeliestEventOf(arrival);
    if (known) (report.event = known).add(report);
    this.changedEvents.add(report.event);
    this.#findTopic(arrival);
    return report.event;
  }

  /** Whether an editor has said that these two are not one matter. */
  areKeptApart(a: Group, b: Group): boolean {
    const wholeOf = (id: string) => (this.storedTopics.get(id) ?? this.storedEvents.get(id))?.whole;
    const isDismissed = this.choices.dismissed.some(({ id, topicId }) => {
      const pair = [wholeOf(id), wholeOf(topicId)];
      return pair.includes(a) && pair.includes(b);
    });
    return isDismissed || a.isKeptApart || b.isKeptApart;
  }

  #likeliestEventOf(arrival: Arrival): Group | undefined {
    const { report, neighbours } = arrival;
    const near = neighbours.filter(({ closeness }) => closeness >= LEAST_CLOSENESS_OF_A_REPEAT);
    let best = { event: undefined as Group | undefined, likelihood: NEEDED.fold };
    for (const event of uniq(near.map((it) => it.report.event)).slice(0, MOST_CANDIDATES)) {
      const measures = measuresOf(arrival, event, this.#news);
      const likelihood = this.judge('sameEvent', measures, report.event, event);
      if (likelihood > best.likelihood && !isOpposed(report, event, arrival))
        best = { event, likelihood };
    }
    return best.event;
  }

  #findTopic(arrival: Arrival): void {
    const { report, neighbours } = arrival;
    const { event } = report;
    if (event.whole.isKeptApart) return;
    const canBeTopic = (group: Group) =>
      group.kind === 'topic' || group.reports.some((it) => mayStartTopic(it, report));

    const others = uniq(neighbours.map((it) => it.report.event.whole)).filter(
      (it) => it !== event.whole,
    );
    for (const other of others.slice(0, MOST_CANDIDATES)) {
      const own = event.whole;
      if (!canBeTopic(own) && !canBeTopic(other)) continue;
      const likelihood = this.#likelihoodOfOneMatter(arrival, other);
      if (likelihood < NEEDED.doubt || this.areKeptApart(own, other)) continue;
      const needed = neededToUnite(own, other);
      if (likelihood >= needed && this.#mayUnite(own, other)) this.#unite([own, other], report);
      else this.doubts.push({ own, other, likelihood });
    }
    if (event.whole === event && canBeTopic(event)) this.#unite([event], report);
  }

  #likelihoodOfOneMatter(arrival: Arrival, other: Group): number {
    const { report } = arrival;
    const measures = measuresOf(arrival, other, this.#news);
    const likelihood = this.judge('sameMatter', measures, report.event.whole, other);
    if (likelihood < NEEDED.doubt) return likelihood;
    if (isDailyColumn(report) && membersOf(other, arrival).some((it) => isDailyColumn(it.report)))
      return 0;
    // The event's first report has its say, so that a vague headline cannot bridge two places.
    const [first = report] = report.event.reports;
    return uniq([report, first]).some((own) => isOpposed(own, other, arrival)) ? 0 : likelihood;
  }

  /** A dismissal names its topic by id, so that topic must outlive any merge. */
  #isNamedInDismissal({ kind, id }: Group): boolean {
    const { dismissed } = this.choices;
    return kind === 'topic' && dismissed.some((it) => it.id === id || it.topicId === id);
  }

  #mayUnite(...groups: Group[]): boolean {
    if (groups.some(({ kind }) => kind === 'event')) return true;
    if (groups.some(({ id }) => this.choices.topicIds.has(id))) return false;
    return !groups.every((it) => this.#isNamedInDismissal(it));
  }

  /** A new topic is named after the report that starts it, so that a repeated run makes the same. */
  #unite(groups: readonly Group[], starter: Report): void {
    const [topic = new Group('topic', hash('sha256', `topic ${starter.id}`).slice(0, 20))] =
      orderBy(
        groups.filter(({ kind }) => kind === 'topic'),
        [
          (it) => this.#isNamedInDismissal(it),
          (it) => this.storedTopics.has(it.id),
          (it) => it.reports.length,
        ],
        ['desc'],
      );
    for (const group of groups) {
      if (group !== topic) group.join(topic);
      if (group.kind === 'event') this.changedEvents.add(group);
    }
  }
}
