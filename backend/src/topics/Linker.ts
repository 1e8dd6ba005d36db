import { hash } from 'node:crypto';
import { orderBy, partition, union, uniq } from 'es-toolkit';
import { Group } from './Group';
import { measuresOf, membersOf, type Measures } from './measures';
import type { Question } from './model';
import {
  LINK_WINDOW,
  type Arrival,
  type FreshRow,
  type RecentNews,
  type Report,
} from './RecentNews';
import { isCopy, isDailyColumn, mayStartTopic, verdictOf } from './rules';

/** The likelihood that each step needs. docs/topics.md has what they give on labelled days. */
const NEEDED = { fold: 0.56, unite: 0.64, suggest: 0.5 };

/** Texts that share no more have only a person or a place in common, which is no matter. */
const WORDS_IN_A_NAME = 2;

/** These save time, and cost few links. */
const MOST_CANDIDATES = 3;
const MOST_REFUSALS = 2;
const LEAST_CLOSENESS_OF_A_REPEAT = 0.22;
const MOST_REPORTS_THAT_SEEK_A_MERGE = 3;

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
export type Judge = (question: Question, measures: Measures, own: Group, other: Group) => number;

const NO_CHOICES: EditorChoices = { topicIds: new Set(), dismissed: [] };

/**
 * A wrong link misplaces the smaller group's reports, and a large topic is asked about most often,
 * so the odds must grow with both sizes.
 */
function neededToUnite(...groups: Group[]): number {
  const sizes = groups.map(({ reports }) => reports.length);
  const caution = Math.min(...sizes) ** 0.5 * Math.max(...sizes) ** 0.1;
  const odds = (caution * NEEDED.unite) / (1 - NEEDED.unite);
  return odds / (1 + odds);
}

/** Whether the rules part a report from half of the group's closest reports. */
function isOpposed(report: Report, group: Group, arrival: Arrival): boolean {
  const members = membersOf(group, arrival).slice(0, MOST_CANDIDATES);
  const objections = members
    .map((member) => verdictOf(report, member.report))
    .filter((it) => it === 'rival' || (it === 'recount' && group.kind === 'event'));
  return objections.length > 0 && 2 * objections.length >= members.length;
}

/** The event of another source's near-identical title. */
function copiedEventOf(arrival: Arrival): Group | undefined {
  const { report, neighbours, lookalikes } = arrival;
  const closest = neighbours.slice(0, MOST_CANDIDATES).map((it) => it.report);
  return union(closest, lookalikes).find(
    (other) => isCopy(report, other) && !isOpposed(report, other.event, arrival),
  )?.event;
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
  readonly suggestedLinks: { own: Group; other: Group; likelihood: number }[] = [];

  constructor(
    private readonly news: RecentNews,
    private readonly judge: Judge,
    private readonly choices = NO_CHOICES,
  ) {}

  restore(row: StoredRow): void {
    const event = this.storedEvents.get(row.eventId) ?? new Group('event', row.eventId);
    this.storedEvents.set(event.id, event);
    if (row.isKeptApart) event.isKeptApart = true;
    if (row.topicId !== null && event.whole === event) {
      const topic = this.storedTopics.get(row.topicId) ?? new Group('topic', row.topicId);
      this.storedTopics.set(topic.id, topic);
      event.join(topic);
    }
    const report = this.news.reportOf(row);
    this.news.add(report);
    (report.event = event).add(report);
  }

  /** Sets the report's event. Later reports can still change that event's topic. */
  link(report: Report): void {
    this.news.forgetBefore(report.publishedAt - LINK_WINDOW);
    const arrival = this.news.arrivalOf(report);
    this.news.add(report);

    const known = copiedEventOf(arrival) ?? this.#likeliestEventOf(arrival);
    if (known) (report.event = known).add(report);
    const { event } = report;
    this.changedEvents.add(event);
    const isSettled = event.topicId && event.reports.length > MOST_REPORTS_THAT_SEEK_A_MERGE;
    if (!isSettled) this.#findTopic(arrival);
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
    return uniq(near.map((it) => it.report.event))
      .slice(0, MOST_CANDIDATES)
      .map((event) => ({ event, likelihood: this.#ask('sameEvent', arrival, event) }))
      .sort((a, b) => b.likelihood - a.likelihood)
      .find((it) => it.likelihood >= NEEDED.fold && !isOpposed(report, it.event, arrival))?.event;
  }

  #findTopic(arrival: Arrival): void {
    const { report, neighbours } = arrival;
    const { event } = report;
    if (event.whole.isKeptApart) return;
    const canBeTopic = (group: Group) =>
      group.kind === 'topic' || group.reports.some((it) => mayStartTopic(it, report));

    // Events that cannot start a topic come last, to join the one that the others may start.
    const [starters, rest] = partition(
      uniq(neighbours.map((it) => it.report.event.whole)),
      canBeTopic,
    );
    let refusals = 0;
    for (const other of starters.concat(rest)) {
      const own = event.whole;
      if (other.whole === own || (!canBeTopic(own) && !canBeTopic(other))) continue;
      const likelihood = this.#likelihoodOfOneMatter(arrival, other);
      if (likelihood < NEEDED.suggest || this.areKeptApart(own, other)) {
        if (++refusals === MOST_REFUSALS) break;
      } else if (likelihood >= neededToUnite(own, other) && this.#mayUnite(own, other)) {
        this.#unite([own, other], report);
      } else {
        this.suggestedLinks.push({ own, other, likelihood });
      }
    }
    if (!event.topicId && canBeTopic(event)) this.#unite([event], report);
  }

  #ask(question: Question, arrival: Arrival, other: Group): number {
    const measures = measuresOf(arrival, other, this.news);
    return this.judge(question, measures, arrival.report.event.whole, other);
  }

  #likelihoodOfOneMatter(arrival: Arrival, other: Group): number {
    const { report } = arrival;
    if (report.words.filter((word) => other.uses.has(word)).length <= WORDS_IN_A_NAME) return 0;
    const likelihood = this.#ask('sameMatter', arrival, other);
    if (likelihood < NEEDED.suggest) return likelihood;
    const closest = membersOf(other, arrival)[0]?.report ?? report;
    if (isDailyColumn(report) || isDailyColumn(closest)) return 0;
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
