import { DAY } from '@vrelo/core';
import type { ArticleTerms } from './articleTerms';
import { Group } from './Group';
import { keysIn, mayBeName, titleKeysOf, type DetailKind, type Key } from './keys';
import { UNKNOWN_KEY, type KeyFacts, type Vocabulary } from './model';

/** An article is linked by what was published this close to it, and by nothing else. */
export const LINK_WINDOW = 3 * DAY;

/** The vocabulary counts as this many articles, so its rarities decide while there is little news. */
const VOCABULARY_ARTICLES = 500;
/** A summary says what happened at its start; the rest is background. */
const SUMMARY_WORDS_READ = 45;
/** These bound the work for one article, however many are published. */
const MOST_REPORTS_PER_WORD = 64;
const MOST_NEIGHBOURS = 24;
export const LEAST_CLOSENESS = 0.15;

export interface FreshRow {
  readonly id: string;
  readonly sourceId: string;
  readonly publishedAt: number;
  readonly terms: ArticleTerms;
}

/** A key, with the reports that have it. */
export interface Word extends KeyFacts {
  readonly text: string;
  readonly sort: 'name' | 'number' | 'common';
  /** The places of those reports, of which the last `count` are recent. */
  readonly places: number[];
  count: number;
  logCount: number;
}

export interface Report extends FreshRow {
  /** Each word of the title and then of the summary, once. */
  readonly words: readonly Word[];
  readonly title: readonly Word[];
  /** The title without its kicker. */
  readonly headline: readonly Word[];
  /** The title's names, numbers and days, with repeats. */
  readonly details: readonly { readonly word: Word; readonly kind: DetailKind | null }[];
  /** How many reports arrived before it. */
  place: number;
  event: Group;
}

export interface Neighbour {
  readonly report: Report;
  /** Roughly the cosine of the two texts. */
  readonly closeness: number;
}

const logCountOf = (count: number, rarity: number) =>
  Math.log(count + VOCABULARY_ARTICLES * Math.exp(-rarity));

const isFirst = (word: Word, index: number, words: readonly Word[]) =>
  words.indexOf(word) === index;

/** The reports of the last days by their words, which tells how rare each word is in those days. */
export class RecentNews {
  readonly #words = new Map<string, Word>();
  /** By their places. The lists of numbers beside it keep the search for neighbours quick. */
  readonly #reports: Report[] = [];
  readonly #lengths: number[] = [];
  readonly #shared: number[] = [];
  #forgotten = 0;
  #logCount = logCountOf(0, 0);

  constructor(private readonly vocabulary: Vocabulary) {}

  get count(): number {
    return this.#reports.length - this.#forgotten;
  }

  weightOf(word: Word): number {
    return Math.min(UNKNOWN_KEY.rarity, this.#logCount - word.logCount);
  }

  /** The article as the only report of an event of its own. */
  reportOf({ id, sourceId, publishedAt, terms }: FreshRow): Report {
    const wordsOf = (keys: readonly Key[]) => keys.map((key) => this.#wordOf(key));
    const keys = titleKeysOf(terms);
    const title = wordsOf(keys).filter(isFirst);
    const report: Report = {
      id,
      sourceId,
      publishedAt,
      terms,
      words: title.concat(wordsOf(keysIn(terms.summary, SUMMARY_WORDS_READ))).filter(isFirst),
      title,
      headline: terms.headline ? wordsOf(keysIn(terms.headline)).filter(isFirst) : title,
      details: keys
        .filter(({ kind }) => kind !== null)
        .map((key) => ({ word: this.#wordOf(key), kind: key.kind })),
      place: -1,
      event: new Group('event', id),
    };
    report.event.add(report);
    return report;
  }

  add(report: Report): void {
    report.place = this.#reports.push(report) - 1;
    let square = 0;
    for (const word of report.words) {
      word.places.push(report.place);
      square += word.rarity * word.rarity;
    }
    this.#lengths.push(Math.sqrt(square));
    this.#shared.push(0);
    this.#recount(report, 1);
  }

  forgetBefore(time: number): void {
    let first = this.#reports[this.#forgotten];
    while (first && first.publishedAt < time) {
      this.#forgotten++;
      this.#recount(first, -1);
      first.event.dropFirst();
      first = this.#reports[this.#forgotten];
    }
  }

  /** The reports that share most with one that is yet to be added, closest first. */
  neighboursOf({ words, title, publishedAt }: Report): Neighbour[] {
    const shared = this.#shared;
    const met: number[] = [];
    let square = 0;
    words.forEach((word, index) => {
      const { places, count } = word;
      const rarity = this.weightOf(word);
      const weight = rarity * rarity * (index < title.length ? 2 : 1);
      square += weight;
      for (let i = places.length - Math.min(count, MOST_REPORTS_PER_WORD); i < places.length; i++) {
        const place = places[i] ?? 0;
        const sum = shared[place] ?? 0;
        if (sum === 0) met.push(place);
        shared[place] = sum + weight;
      }
    });

    const neighbours = [];
    const length = Math.sqrt(square);
    for (const place of met) {
      const closeness = (shared[place] ?? 0) / (length * (this.#lengths[place] ?? 1));
      shared[place] = 0;
      const report = closeness >= LEAST_CLOSENESS && this.#reports[place];
      if (report && Math.abs(report.publishedAt - publishedAt) <= LINK_WINDOW) {
        neighbours.push({ report, closeness });
      }
    }
    return neighbours.sort((a, b) => b.closeness - a.closeness).slice(0, MOST_NEIGHBOURS);
  }

  #wordOf(key: Key): Word {
    const { text } = key;
    let word = this.#words.get(text);
    if (!word) {
      const { rarity, routine } = this.vocabulary.get(text) ?? UNKNOWN_KEY;
      const logCount = logCountOf(0, rarity);
      const sort = key.kind === 'number' ? 'number' : mayBeName(key) ? 'name' : 'common';
      word = { text, sort, rarity, routine, places: [], count: 0, logCount };
      this.#words.set(text, word);
    }
    return word;
  }

  #recount({ words }: Report, change: 1 | -1): void {
    for (const word of words) {
      word.count += change;
      word.logCount = logCountOf(word.count, word.rarity);
    }
    this.#logCount = logCountOf(this.count, 0);
  }
}
