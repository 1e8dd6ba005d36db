import type { Report, Word } from './RecentNews';

/** For each word of a group, how many reports have it anywhere, and how many in their title. */
type Uses = Map<Word, { texts: number; titles: number }>;

function countWords(uses: Uses, { words, title }: Report, change: 1 | -1): void {
  words.forEach((word, index) => {
    let use = uses.get(word);
    if (!use) uses.set(word, (use = { texts: 0, titles: 0 }));
    use.texts += change;
    if (index < title.length) use.titles += change;
    if (use.texts === 0) uses.delete(word);
  });
}

/** An event or a topic, as far as it lies in the last days. */
export class Group {
  /** In the order of their arrival. */
  readonly reports: Report[] = [];
  /** An editor took this event out of a topic. */
  isKeptApart = false;
  /** The topic that this event joined, or that this topic merged into. */
  #topic: Group | null = null;
  #uses: Uses | null = null;

  constructor(
    readonly kind: 'event' | 'topic',
    readonly id: string,
  ) {}

  /** The topic that it is part of, or else itself. */
  get whole(): Group {
    return this.#topic?.whole ?? this;
  }

  get topicId(): string | null {
    return this.#topic && this.whole.id;
  }

  /** Counted at first need, since a run compares few of the stored groups. */
  get uses(): Uses {
    if (!this.#uses) {
      this.#uses = new Map();
      for (const report of this.reports) countWords(this.#uses, report, 1);
    }
    return this.#uses;
  }

  add(report: Report): void {
    this.reports.push(report);
    if (this.#uses) countWords(this.#uses, report, 1);
    this.#topic?.whole.add(report);
  }

  dropFirst(): void {
    const report = this.reports.shift();
    if (this.reports.length === 0) this.#uses = null;
    if (report && this.#uses) countWords(this.#uses, report, -1);
    this.#topic?.whole.dropFirst();
  }

  join(topic: Group): void {
    this.#topic = topic;
    for (const report of this.reports) topic.add(report);
    topic.reports.sort((a, b) => a.place - b.place);
  }
}
