import * as z from 'zod';
import { chunkMapper } from '../text/caches';
import { stemOf, stemsOf } from '../text/stem';
import { wordsOf } from '../text/words';
import { isCommonWord } from '../text/commonWords';
import { ALSO_NAMES } from './keyLists';

/** What linking and search know of an article: the stems of its words in order, joined by spaces. */
export const articleTermsSchema = z.object({
  title: z.string(),
  summary: z.string(),
  /** Those of the title's stems that are proper names. */
  names: z.string(),
  /** The title's stems after its shouted kicker, if it has one. */
  headline: z.string().optional(),
});
export type ArticleTerms = z.infer<typeof articleTermsSchema>;

/** A capital proves a name only after a lower-case word: not at a start, and not amid shouting. */
const CAPITALISED_MID_SENTENCE =
  /(?<=\p{Ll},?) (?:\p{Lu}[\p{Ll}\p{M}]+|["„“']\p{Lu}\p{Ll}+["“”'])/gu;

/** Up to eight shouted words, before a sentence that is not shouted. */
const KICKER =
  /^((?:["„“(]?(?:\p{Lu}+|BiH)["“”)]?[,!?]? ){0,7}["„“(]?(?:\p{Lu}{3,}|BiH)["“”)]?)(?:[:!?]| [/|–-])? (["„“]?\p{Lu} ?\p{Lu}*\p{Ll}.*)$/u;

/** The two parts of "KONAČNO DOBRA VIJEST Otvoren tunel", or null for a title without a kicker. */
export function splitKicker(title: string): { kicker: string; headline: string } | null {
  const [, kicker, headline] = KICKER.exec(title) ?? [];
  return kicker && headline ? { kicker, headline } : null;
}

const ALSO_NAME_STEMS = new Set(stemsOf(ALSO_NAMES));

const mayBeName = (stem: string) => !isCommonWord(stem) || ALSO_NAME_STEMS.has(stem);

const joinStems = (stems: readonly string[]) => stems.join(' ') || null;

const stemsIn = chunkMapper((chunk) => joinStems(stemsOf(chunk)));

const likelyNamesIn = chunkMapper((chunk) => {
  if (chunk === chunk.toLowerCase()) return null;
  const capitalised = wordsOf(chunk).filter((word) => /^[\p{Lu}\p{Lt}]./u.test(word));
  return joinStems(capitalised.map(stemOf).filter(mayBeName));
});

export function articleTermsOf(title: string, summary: string): ArticleTerms {
  const certainNames = stemsIn(title.match(CAPITALISED_MID_SENTENCE)?.join('') ?? '');
  const split = splitKicker(title);
  const terms = {
    title: stemsIn(title).join(' '),
    summary: stemsIn(summary).join(' '),
    names: likelyNamesIn(title).concat(certainNames.filter(isCommonWord)).join(' '),
  };
  return split ? { ...terms, headline: stemsIn(split.headline).join(' ') } : terms;
}
