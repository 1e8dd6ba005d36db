import { DAY, TOPIC_LINK_WINDOW } from '@vrelo/core';
import type { ArticleTerms } from './articleTerms';
import { Group } from './Group';
import { keyOf, mayBeName, splitStems, type DetailKind, type Key } from './keys';
import { UNKNOWN_KEY, type KeyFacts, type Vocabulary } from './model';

/** An article is linked by what was published this close to it, and by nothing else. */
export const LINK_WINDOW = 3 * DAY;

/** The vocabulary counts as this many articles, so its rarities decide while there is little news. */
const VOCABULARY_ARTICLES = 500;
/** A summary says what happened at its start; the rest is background. */
const SUMMARY_WORDS_READ = 45;
const TITLE_WEIGHT = 2;
/** These bound the work for one article, however many are published. */
const MOST_REPORTS_PER_WORD = 32;
const MOST_NEIGHBOURS = 12;
export const LEAST_CLOSENESS = 0.18;
const LOOKALIKE_SHARE = 0.3;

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
  /** How many of the vocabulary's articles have it. */
  readonly usualCount: number;
}

/** A word as one text has it: "sarajevski" is surely a name, and "Sarajevo" only with its capital. */
interface Mention {
  readonly word: Word;
  readonly kind: DetailKind | null;
}

export interface Report extends FreshRow {
  /** Each word of the title and then of the summary, once. */
  readonly words: readonly Word[];
  readonly title: readonly Word[];
  /** The title without its kicker. */
  readonly headline: readonly Word[];
  /** The title's names, numbers and days, with repeats. */
  readonly details: readonly Mention[];
  /** How many reports arrived before it. */
  place: number;
  event: Group;
}

export interface Neighbour {
  readonly report: Report;
  /** Roughly the cosine of the two texts. */
  readonly closeness: number;
}

/** A fresh report, and the recent ones that resemble it. */
export interface Arrival {
  readonly report: Report;
  /** Those that share most with it, closest first. */
  readonly neighbours: readonly Neighbour[];
  /** Those within two hours that have much of its title, however unlike their summaries are. */
  readonly lookalikes: readonly Report[];
}

/** `words`, with those mentioned that it lacks. */
function addWords(words: Word[], mentions: readonly Mention[]): Word[] {
  for (const { word } of mentions) if (!words.includes(word)) words.push(word);
  return words;
}

/** The reports of the last days by their words, which tells how rare each word is in those days. */
export class RecentNews {
  readonly #wordsByKey = new Map<string, Word>();
  readonly #mentionsByStem = new Map<string, Mention | null>();
  /** By their places. The lists of numbers beside it keep the search for neighbours quick. */
  readonly #reports: Report[] = [];
  readonly #lengths: number[] = [];
  readonly #shared: number[] = [];
  #forgotten = 0;

  constructor(private readonly vocabulary: Vocabulary) {}

  get count(): number {
    return this.#reports.length - this.#forgotten;
  }

  /** Its rarity in the last days. */
  weightOf({ count, usualCount }: Word): number {
    const share = (count + usualCount) / (this.count + VOCABULARY_ARTICLES);
    return Math.min(UNKNOWN_KEY.rarity, -Math.log(share));
  }

  /** The article as the only report of an event of its own. */
  reportOf({ id, sourceId, publishedAt, terms }: FreshRow): Report {
    const names = addWords([], this.#mentionsIn(terms.names));
    const mentions = this.#mentionsIn(terms.title);
    const title = addWords([], mentions);
    const report: Report = {
      id,
      sourceId,
      publishedAt,
      terms,
      words: addWords([...title], this.#mentionsIn(terms.summary, SUMMARY_WORDS_READ)),
      title,
      headline: terms.headline ? addWords([], this.#mentionsIn(terms.headline)) : title,
      details: mentions
        .filter(({ word, kind }) => kind !== null || names.includes(word))
        .map(({ word, kind }) => ({ word, kind: kind ?? 'name' })),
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
      word.count++;
      square += word.rarity * word.rarity;
    }
    this.#lengths.push(Math.sqrt(square));
    this.#shared.push(0);
  }

  forgetBefore(time: number): void {
    let first = this.#reports[this.#forgotten];
    while (first && first.publishedAt < time) {
      this.#forgotten++;
      for (const word of first.words) word.count--;
      first.event.dropFirst();
      first = this.#reports[this.#forgotten];
    }
  }

  /** Finds what resembles a report that is yet to be added. */
  arrivalOf(report: Report): Arrival {
    const { words, title, publishedAt } = report;
    const shared = this.#shared;
    const met: number[] = [];
    const reportWithin = (span: number, place: number) => {
      const other = this.#reports[place];
      return other && Math.abs(other.publishedAt - publishedAt) <= span && other;
    };

    const titleSquare = this.#share(title, TITLE_WEIGHT, met);
    const lookalikes = [];
    for (const place of met) {
      const isAlike = (shared[place] ?? 0) >= LOOKALIKE_SHARE * titleSquare;
      const other = isAlike && reportWithin(TOPIC_LINK_WINDOW, place);
      if (other) lookalikes.push(other);
    }

    const length = Math.sqrt(titleSquare + this.#share(words.slice(title.length), 1, met));
    const neighbours = [];
    for (const place of met) {
      const closeness = (shared[place] ?? 0) / (length * (this.#lengths[place] ?? 1));
      const other = closeness >= LEAST_CLOSENESS && reportWithin(LINK_WINDOW, place);
      if (other) neighbours.push({ report: other, closeness });
      shared[place] = 0;
    }
    neighbours.sort((a, b) => b.closeness - a.closeness);
    return { report, neighbours: neighbours.slice(0, MOST_NEIGHBOURS), lookalikes };
  }

  /** Credits each word's squared weight to the reports that have it, and returns their sum. */
  #share(words: readonly Word[], factor: number, met: number[]): number {
    const shared = this.#shared;
    let square = 0;
    for (const word of words) {
      const { places, count } = word;
      const weight = factor * this.weightOf(word) ** 2;
      square += weight;
      for (let i = places.length - Math.min(count, MOST_REPORTS_PER_WORD); i < places.length; i++) {
        const place = places[i] ?? 0;
        const sum = shared[place] ?? 0;
        if (sum === 0) met.push(place);
        shared[place] = sum + weight;
      }
    }
    return square;
  }

  #mentionsIn(stems: string, most?: number): Mention[] {
    const mentions = [];
    for (const stem of splitStems(stems, most)) {
      let mention = this.#mentionsByStem.get(stem);
      if (mention === undefined) {
        const key = keyOf(stem);
        mention = key && { word: this.#wordOf(key), kind: key.kind };
        this.#mentionsByStem.set(stem, mention);
      }
      if (mention) mentions.push(mention);
    }
    return mentions;
  }

  #wordOf(key: Key): Word {
    const { text, kind } = key;
    let word = this.#wordsByKey.get(text);
    if (!word) {
      const { rarity, routine } = this.vocabulary.get(text) ?? UNKNOWN_KEY;
      const usualCount = VOCABULARY_ARTICLES * Math.exp(-rarity);
      const sort = kind === 'number' ? kind : mayBeName(key) ? 'name' : 'common';
      word = { text, sort, rarity, routine, places: [], count: 0, usualCount };
      this.#wordsByKey.set(text, word);
    }
    return word;
  }
}
