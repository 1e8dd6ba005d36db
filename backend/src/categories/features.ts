import type { Article } from '@vrelo/core';
import { cachePerWord } from '../text/cachePerWord';
import { foldText } from '../text/fold';
import { wordsOf } from '../text/words';
import { listOf } from './lexicon/lexicon';
import { type Filing, sectionKindsOf } from './sections';

export type FiledStory = Pick<Article, 'title' | 'summary'> & Filing;

/** Features that count equally. An id is a row of the model's weights. */
export interface FeatureGroup {
  readonly ids: readonly number[];
  readonly strength: number;
}

export interface Features {
  readonly sections: FeatureGroup;
  readonly text: readonly FeatureGroup[];
}

const ID_BITS = 17;
export const FEATURE_COUNT = 2 ** ID_BITS;

const PREFIX_LENGTHS = [3, 4, 5, 6, 7];
const SUMMARY_WORDS_READ = 40;
const SUMMARY_STRENGTH = 0.7;
const LIST_STRENGTH = 2;
const LIST_PAIR_STRENGTH = 0.12;

/** FNV-1a. Hashed names spare the model a vocabulary to store and load. */
function idOf(name: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < name.length; i++) hash = Math.imul(hash ^ name.charCodeAt(i), 0x01000193);
  return (hash ^ (hash >>> ID_BITS)) & (FEATURE_COUNT - 1);
}

/** The language inflects at the end, so a word's beginnings tie its forms together. */
const readWord = cachePerWord((published) => {
  const word = foldText(published);
  const base = word.replace(/-.*/, '');
  const prefixes = PREFIX_LENGTHS.filter((n) => n <= base.length).map((n) => base.slice(0, n));
  return { ids: [`${word}.`, ...prefixes].map(idOf), list: listOf(base) };
});
type Word = ReturnType<typeof readWord>;

const isTaken = new Uint8Array(FEATURE_COUNT);

/** Each passage's ids without those that came earlier. A `Set` here would double the total time. */
function distinctIdsOf(passages: readonly Word[][]): number[][] {
  const distinct = passages.map((words) => {
    const ids: number[] = [];
    for (const word of words) {
      for (const id of word.ids) {
        if (!isTaken[id]) ids.push(id);
        isTaken[id] = 1;
      }
    }
    return ids;
  });
  for (const ids of distinct) for (const id of ids) isTaken[id] = 0;
  return distinct;
}

/** Pairs let a linear model learn that a crime is world news when it happens abroad. */
function pairsOf(ids: readonly number[]): number[] {
  const distinct = [...new Set(ids)];
  const pairs: number[] = [];
  for (const a of distinct) {
    for (const b of distinct) if (a <= b) pairs.push((a * 31 + b) % FEATURE_COUNT);
  }
  return pairs;
}

/** What the model sees of a story. Any change here or in the lexicon calls for training anew. */
export function featuresOf(story: FiledStory): Features {
  const title = wordsOf(story.title).map(readWord);
  const summary = wordsOf(story.summary).slice(0, SUMMARY_WORDS_READ).map(readWord);
  const [titleIds = [], summaryIds = []] = distinctIdsOf([title, summary]);
  const listIds = [...title, ...summary]
    .map(({ list }) => list)
    .filter((list) => list !== undefined)
    .map((list) => idOf(`@${list}`));
  // A short text and a long one get the same say against the section.
  const perWord = 1 / Math.sqrt(1 + title.length + SUMMARY_STRENGTH ** 2 * summary.length);

  return {
    sections: { ids: sectionKindsOf(story).map((kind) => idOf(`/${kind}`)), strength: 1 },
    text: [
      { ids: titleIds, strength: perWord },
      { ids: summaryIds, strength: perWord * SUMMARY_STRENGTH },
      { ids: listIds, strength: perWord * LIST_STRENGTH },
      { ids: pairsOf(listIds), strength: LIST_PAIR_STRENGTH },
    ],
  };
}
