import type { Report, Word } from './RecentNews';

/** How many of a group's reports have a word anywhere, and how many in their title. */
export interface Use {
  texts: number;
  titles: number;
}

const TITLE_BONUS = 0.7;

export const strengthOf = ({ texts, titles }: Use): number => texts + TITLE_BONUS * titles;

/** The words of some reports. */
class Profile {
  readonly uses = new Map<Word, Use>();
  /** The squared length of the vector that has each word's strength times its lasting rarity. */
  square = 0;

  count({ words, title }: Report, change: 1 | -1): void {
    words.forEach((word, index) => {
      let use = this.uses.get(word);
      if (!use) this.uses.set(word, (use = { texts: 0, titles: 0 }));
      const before = strengthOf(use);
      use.texts += change;
      if (index < title.length) use.titles += change;
      if (use.texts === 0) this.uses.delete(word);
      const after = strengthOf(use);
      this.square += word.rarity * word.rarity * (after * after - before * before);
    });
  }
}

/** An event or a topic, as far as it lies in the last days. */
export class Group {
  /** In the order of their arrival. */
  readonly reports: Report[] = [];
  /** An editor took this event out of a topic. */
  isKeptApart = false;
  /** The topic that this event joined, or that this topic merged into. */
  #topic: Group | null = null;
  /** Made at first need, since a run compares few of the stored groups. */
  #profile: Profile | null = null;

  constructor(
    readonly kind: 'event' | 'topic',
    readonly id: string,
  ) {}

  /** The topic that it is part of, or else itself. */
  get whole(): Group {
    return this.#topic?.whole ?? this;
  }

  get profile(): Profile {
    if (!this.#profile) {
      this.#profile = new Profile();
      for (const report of this.reports) this.#profile.count(report, 1);
    }
    return this.#profile;
  }

  add(report: Report): void {
    this.reports.push(report);
    this.#profile?.count(report, 1);
    this.#topic?.whole.add(report);
  }

  dropFirst(): void {
    const report = this.reports.shift();
    if (this.reports.length === 0) this.#profile = null;
    if (report) this.#profile?.count(report, -1);
    this.#topic?.whole.dropFirst();
  }

  join(topic: Group): void {
    this.#topic = topic;
    for (const report of this.reports) topic.add(report);
    topic.reports.sort((a, b) => a.place - b.place);
  }
}
