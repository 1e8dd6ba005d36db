import { memoize, sumBy, uniq } from 'es-toolkit';
import { sortedIndexOf } from 'es-toolkit/compat';
import * as z from 'zod';
import type { Shard } from '../news/shards/manifest';
import type { Row } from '../news/shards/row';
import { lineOf, textLineOf, type Term } from './Query';
import type { ShardToScan } from './scanShards';

/** Which rows of some shards have each word. Rows are numbered through the shards in order. */
export const indexPartSchema = z.object({
  shards: z.array(z.object({ id: z.string(), version: z.string(), size: z.int() })),
  /** Stems and tags, sorted, as one line: two strings open far faster than 50,000. */
  words: z.string(),
  /** For each word, the gaps between the numbers of its rows: "3,1,40 7 0,2". */
  gaps: z.string(),
});
type StoredPart = z.infer<typeof indexPartSchema>;

/** A row's facts are indexed like its words, under names that no stem can have. */
export const tagOf = {
  source: (id: string) => `@${id}`,
  category: (category: string) => `#${category}`,
  laterReport: (eventId: string) => `=${eventId}`,
};

function wordsOfRow(row: Row): Set<string> {
  const words = new Set(textLineOf(row).match(/[^ ]+/g));
  if (row.eventSourceIds.length > 1) words.add(tagOf.laterReport(row.eventId));
  return words.add(tagOf.source(row.sourceId)).add(tagOf.category(row.category));
}

export function indexRows(
  shards: readonly { id: string; version: string; rows: readonly Row[] }[],
): StoredPart {
  const numbersByWord = new Map<string, number[]>();
  for (const [number, row] of shards.flatMap(({ rows }) => rows).entries()) {
    for (const word of wordsOfRow(row)) {
      const numbers = numbersByWord.get(word);
      if (numbers) numbers.push(number);
      else numbersByWord.set(word, [number]);
    }
  }
  const words = [...numbersByWord.keys()].sort();
  const gapsOf = (word: string) =>
    numbersByWord.get(word)?.map((number, at, all) => number - (all[at - 1] ?? 0));
  return {
    shards: shards.map(({ id, version, rows }) => ({ id, version, size: rows.length })),
    words: lineOf(words),
    gaps: words.map(gapsOf).join(' '),
  };
}

/** A 1 for each row of a part that is meant. */
type Marks = Uint8Array;

const allOf = (marks: readonly Marks[]) =>
  marks.reduce((all, next) => all.map((mark, row) => mark & (next[row] ?? 0)));
const anyOf = (marks: readonly Marks[]) =>
  marks.reduce((any, next) => any.map((mark, row) => mark | (next[row] ?? 0)));

export class IndexPart {
  readonly size: number;
  private readonly words: readonly string[];
  private readonly gaps: readonly string[];
  /** A query that finds nothing asks for each of its terms several times. */
  private readonly stemsByTerm = new WeakMap<Term, string[]>();

  constructor(private readonly stored: StoredPart) {
    this.size = sumBy(stored.shards, ({ size }) => size);
    this.words = stored.words.trim().split(' ');
    this.gaps = stored.gaps.split(' ');
  }

  /** The numbers of a shard's rows, if this version of it is indexed here. */
  rangeOf({ id, version }: Shard): { start: number; end: number } | null {
    let start = 0;
    for (const shard of this.stored.shards) {
      if (shard.id === id && shard.version === version) return { start, end: start + shard.size };
      start += shard.size;
    }
    return null;
  }

  stemsMatching(term: Term): string[] {
    const found =
      this.stemsByTerm.get(term) ?? term.matchesIn(this.stored.words).map(({ stems }) => stems);
    this.stemsByTerm.set(term, found);
    return found;
  }

  /** Grows with the number of rows that have the word, and is quicker than counting them. */
  useOf(word: string): number {
    return this.gapsOf(word)?.length ?? 0;
  }

  rowsWithAny(words: readonly string[]): Marks {
    const marks = new Uint8Array(this.size);
    for (const word of words) {
      let row = 0;
      for (const gap of this.gapsOf(word)?.split(',') ?? []) {
        row += Number(gap);
        marks[row] = 1;
      }
    }
    return marks;
  }

  /** The index does not know the order of words, so a long name's may stand apart in these rows. */
  rowsMatching(term: Term): Marks {
    const named = term.longNames.map((name) =>
      allOf(name.split(' ').map((stem) => this.rowsWithAny([stem]))),
    );
    return anyOf([this.rowsWithAny(this.stemsMatching(term)), ...named]);
  }

  private gapsOf(word: string): string | undefined {
    return this.gaps[sortedIndexOf(this.words, word)];
  }
}

/** What a row must have: a term, or any of some stems or tags. */
export type Condition = Term | string[];

/** Says which rows have a word without opening their shards. It speaks only of unchanged shards. */
export class WordIndex {
  readonly unindexed: readonly Shard[];
  private readonly indexed;

  /** Takes the shards newest first. */
  constructor(
    private readonly shards: readonly Shard[],
    private readonly parts: readonly IndexPart[],
  ) {
    this.indexed = new Map(
      parts.flatMap((part) =>
        shards.flatMap((shard) => {
          const range = part.rangeOf(shard);
          return range ? [[shard, { part, ...range }] as const] : [];
        }),
      ),
    );
    this.unindexed = shards.filter((shard) => !this.indexed.has(shard));
  }

  with(parts: readonly IndexPart[]): WordIndex {
    return new WordIndex(this.shards, [...parts, ...this.parts]);
  }

  useOf(stem: string): number {
    return sumBy(this.parts, (part) => part.useOf(stem));
  }

  /** The stored stems that a term matches, the most used first. */
  stemsMatching(term: Term): string[] {
    const stems = uniq(this.parts.flatMap((part) => part.stemsMatching(term)));
    const useOf = memoize((stem: string) => this.useOf(stem));
    return stems.sort((a, b) => useOf(b) - useOf(a));
  }

  /** The indexed rows that meet a condition, as numbers that mean the same row in every call. */
  rowsMeeting(condition: Condition): number[] {
    let start = 0;
    return [...this.marksByShard([condition]).values()].flatMap((marks) => {
      const rows = positionsOf(marks).map((position) => start + position);
      start += marks.length;
      return rows;
    });
  }

  /** The shards that may have a row that meets every condition, the unindexed among them. */
  shardsMeeting(conditions: readonly Condition[]): ShardToScan[] {
    const marksByShard = this.marksByShard(conditions);
    return this.shards.flatMap((shard) => {
      const marks = marksByShard.get(shard);
      if (!marks) return shard;
      return marks.includes(1) ? { ...shard, positions: positionsOf(marks) } : [];
    });
  }

  private marksByShard(conditions: readonly Condition[]): Map<Shard, Marks> {
    const marksOf = memoize((part: IndexPart) =>
      allOf(
        conditions.map((it) => (Array.isArray(it) ? part.rowsWithAny(it) : part.rowsMatching(it))),
      ),
    );
    return new Map(
      [...this.indexed].map(([shard, { part, start, end }]) => [
        shard,
        marksOf(part).subarray(start, end),
      ]),
    );
  }
}

function positionsOf(marks: Marks): number[] {
  const positions = [];
  for (let at = marks.indexOf(1); at !== -1; at = marks.indexOf(1, at + 1)) positions.push(at);
  return positions;
}
