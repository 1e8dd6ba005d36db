import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anArticle } from '../../../core/test/builders';
import { articleTermsOf } from '../topics/articleTerms';
import { nearestQueryOf, wordingOf } from './nearestQuery';
import { Query, textLineOf } from './Query';
import { fingerprintOf } from '../db/fingerprint';
import { SHARD_FORMAT } from '../news/shards/row';
import commonWords from '../text/commonWords.model.json';
import { IRREGULAR_FORMS, stemOf } from '../text/stem';
import { IndexPart, indexRows, WordIndex } from './WordIndex';

const aRow = (title) => ({
  ...anArticle({ title, summary: '' }),
  terms: articleTermsOf(title, ''),
});
const shardsOf = (rows, size) =>
  chunk(rows, size).map((own, place) => ({ id: `s${place}`, version: 'first', rows: own }));
const partsOf = (shards) => chunk(shards, 3).map((some) => new IndexPart(indexRows(some)));

test('the index leads to exactly the rows that a scan finds, whichever shards have changed', () => {
  const word = fc.constantFrom(
    ...'most Mostar mostarski fudbal nogomet Šmit Schmidt Banja Luka Banjaluka 5,6 …'.split(' '),
  );
  const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const titles = fc.array(text, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(titles, text, fc.array(fc.nat(9)), (stored, typed, changed) => {
      const query = new Query(typed);
      fc.pre(query.hasWords);
      const before = shardsOf(stored.map(aRow), 4);
      const shards = before.map((shard, place) =>
        changed.includes(place)
          ? { ...shard, version: 'second', rows: [aRow(typed), ...shard.rows] }
          : shard,
      );
      const isMatch = (row) => query.matches(textLineOf(row));
      const led = new WordIndex(shards, partsOf(before))
        .shardsMeeting(query.terms)
        .flatMap(({ rows, positions }) => positions?.map((at) => rows[at]) ?? rows);
      expect(led.filter(isMatch)).toEqual(shards.flatMap(({ rows }) => rows).filter(isMatch));
    }),
  );
});

describe('the nearest query', () => {
  const rows = [
    'Izetbegović otvorio sajam knjige',
    'IZETBEGOVIĆ O BUDŽETU',
    'Vodopad u Jajcu zaledio',
    'Šta se desilo sa starim mostom',
    'Magla iznad Sarajeva',
    'Sara osvojila zlato',
    'Đoković trenira dok pada kiša',
    'Dok traje sezona grijanja, Tuzla se guši',
    'Počinje sezona lova',
  ].map(aRow);
  const shards = shardsOf(rows, 2);
  const index = new WordIndex(shards, partsOf(shards));
  const nearestTo = (typed) => nearestQueryOf(new Query(typed, { isFinished: true }), index);

  test.each([
    ['Izetbegvić', 'Izetbegović'],
    ['Izetbgvić sajam', 'Izetbegović sajam'],
    ['Vodpoad', 'Vodopad'],
    ['Đokovć', 'Đoković'],
    ['šta se desilo u Jajcu', 'Jajcu'],
    ['Kada počinje grijanje u Tuzli?', 'grijanje Tuzli'],
    ['magla sara', 'magla Sarajeva'],
    ['zlato xqzw', 'zlato'],
    ['sajamknjige', 'sajam knjige'],
    ['what happened in Jajce', 'Jajce'],
  ])('to "%s" is "%s"', (typed, nearest) => {
    expect(wordingOf(nearestTo(typed), rows)).toBe(nearest);
  });

  test.each(['xqzw', 'šta se desilo u Xqzw', 'lav', '2027'])('to "%s" does not exist', (typed) => {
    expect(nearestTo(typed)).toBeNull();
  });
});

test('stems change only with SHARD_FORMAT, whose rise rebuilds the stored ones', () => {
  const endings = ['', 'a', 'e', 'i', 'o', 'u', 'om', 'ima', 'ovi', 'ega', 'ama', 'anin', 'ak'];
  const words = commonWords.split(' ').flatMap((base) => endings.map((ending) => base + ending));
  const stems = [...words, ...IRREGULAR_FORMS.keys()].map(stemOf).join(' ');
  expect({ [SHARD_FORMAT]: fingerprintOf(stems) }).toEqual({ 2: 'Jb1zQbgvQ8' });
});
