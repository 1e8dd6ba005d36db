import type { Article } from '@vrelo/core';
import { idOfName, idOfPair, idsOfText } from './featureIds';
import { type Filing, sectionKindsOf } from './sections';
import { townListIdsOf } from './towns';

export type FiledArticle = Pick<Article, 'title' | 'summary'> & Filing;

/** Features that count equally. An id is a row of the model's weights. */
export interface FeatureGroup {
  readonly ids: readonly number[];
  readonly strength: number;
}

export interface Features {
  readonly sections: FeatureGroup;
  readonly text: readonly FeatureGroup[];
}

const SECTION_STRENGTH = 1.5;
const SUMMARY_STRENGTH = 0.7;
const LIST_STRENGTH = 2;
const LIST_PAIR_STRENGTH = 0.12;
const WHEREABOUTS_STRENGTH = 0.15;
const SHORT_TEXT_DAMPING = 8;

/** Pairs let a linear model learn that a crime is world news when it happens abroad. */
function pairsOf(ids: readonly number[]): number[] {
  const distinct = ids.filter((id, index) => ids.indexOf(id) === index);
  const pairs: number[] = [];
  for (const a of distinct) {
    for (const b of distinct) if (a <= b) pairs.push(idOfPair(a, b));
  }
  return pairs;
}

const HOME_LISTS = ['homeTown', 'homeState', 'homePolitics'].map(idOfName);
const FOREIGN_LISTS = ['neighbour', 'abroad', 'worldPolitics', 'foreignMedia'].map(idOfName);

/** Each list with the sides of the border that the text names, so that naming no home place counts. */
function withWhereabouts(listIds: readonly number[]): number[] {
  const names = (lists: number[]) => Number(lists.some((id) => listIds.includes(id)));
  const whereabouts = idOfPair(names(HOME_LISTS), names(FOREIGN_LISTS));
  return [...new Set(listIds.map((id) => idOfPair(whereabouts, id)))];
}

/** What the model sees of an article. A change in it calls for training anew. */
export function featuresOf(article: FiledArticle): Features {
  const sectionIds = sectionKindsOf(article).map((kind) => idOfName(`/${kind}`));
  const title = idsOfText(article.title);
  const summary = idsOfText(article.summary);
  const listIds = title.listIds.concat(
    summary.listIds,
    townListIdsOf(`${article.title}. ${article.summary}`),
  );
  // A long text must not drown the section, nor a few words decide against it.
  const length = SHORT_TEXT_DAMPING + title.wordCount + SUMMARY_STRENGTH ** 2 * summary.wordCount;
  const perWord = 1 / Math.sqrt(length);

  return {
    sections: { ids: sectionIds, strength: SECTION_STRENGTH },
    text: [
      { ids: title.wordIds, strength: perWord },
      { ids: summary.wordIds, strength: perWord * SUMMARY_STRENGTH },
      { ids: listIds, strength: perWord * LIST_STRENGTH },
      { ids: pairsOf(listIds), strength: LIST_PAIR_STRENGTH },
      { ids: withWhereabouts(listIds), strength: WHEREABOUTS_STRENGTH },
    ],
  };
}
