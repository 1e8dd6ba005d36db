import { cachePerWord } from '../text/caches';
import { isCommonWord } from '../text/commonWords';
import { foldText } from '../text/fold';
import { stemOf } from '../text/stem';
import { idOfName, idsOfText } from './featureIds';
import towns from './towns.model.json' with { type: 'json' };

const stem = cachePerWord(stemOf);

const entriesOf = (names: string, list: string) =>
  names.split(',').map((name) => [name.split(' ').map(stemOf).join(' '), idOfName(list)] as const);

/** A name on both sides of the border counts as ours. */
const LIST_BY_TOWN = new Map([
  ...entriesOf(towns.neighbours, 'neighbour'),
  ...entriesOf(towns.home, 'homeTown'),
]);

/** Many towns are also surnames, so a name counts only after a preposition of place. */
const AFTER_PREPOSITION =
  /(?:^| )(?:u|kod|iz|blizu|blizini|nadomak|kraj|m(?:j)?estu|selu|у|код|из|близу|близини|надомак|крај|м(?:ј)?есту|селу)(?= ([^\s,.:;!?]{3,})(?: ([^\s,.:;!?]+))?)/gi;

const FOREIGN_SPELLING = /[qwxy]|([b-df-hk-np-t])\1|[cst]h|ck/;

const listOfName = cachePerWord((word): number | null => {
  if (idsOfText(word).listIds.length > 0 || isCommonWord(stem(word)) || !/^\p{L}+$/u.test(word)) {
    return null;
  }
  const unknown = FOREIGN_SPELLING.test(foldText(word)) ? 'abroad' : 'unknownPlace';
  return LIST_BY_TOWN.get(stem(word)) ?? idOfName(unknown);
});

/** The lists that the lexicon would have for the smaller places that a text names. */
export function townListIdsOf(text: string): number[] {
  const ids = [];
  for (const [, first = '', second = ''] of text.matchAll(AFTER_PREPOSITION)) {
    ids.push(LIST_BY_TOWN.get(`${stem(first)} ${stem(second)}`) ?? listOfName(first));
  }
  return ids.filter((id) => id !== null);
}
