import { expect, it } from 'vitest';
import { idOfName, idsOfText } from '../featureIds';
import { PLACE_WORDS } from './places';
import { SUBJECT_WORDS } from './subjects';

it.each([
  ['sarajevskog', 'homeTown'],
  ['gazi', 'abroad'],
  ['gazda', undefined],
  ['tko', undefined],
  ['nisu', undefined],
  ['dijete', undefined],
  ['transferom', 'sport'],
])('puts %s on the list %s', (word, list) => {
  expect(idsOfText(word).listIds).toEqual(list ? [idOfName(list)] : []);
});

it('holds each entry once, spelt so that a folded word can match it', () => {
  const entries = Object.values({ ...PLACE_WORDS, ...SUBJECT_WORDS }).flatMap((list) =>
    list.trim().split(/\s+/),
  );
  expect(entries.filter((entry) => !/^(?:[a-z\d]+|[a-z]{3,}\*)$/.test(entry))).toEqual([]);
  expect(entries.filter((entry, index) => entries.indexOf(entry) !== index)).toEqual([]);
});
