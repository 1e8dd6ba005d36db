import { chunkMapper } from '../text/caches';
import { bagOf, codeOf, type Bag, type KeyCode } from './bag';
import { linkKeyOf, joinPhrases, type DetailKind } from './linkKey';
import type { ArticleTerms } from './articleTerms';

/** A summary says what happened at its start; the rest is background. */
const SUMMARY_WORDS_READ = 45;

export interface Detail {
  readonly code: KeyCode;
  readonly kind: DetailKind;
}

const codedKeysIn = chunkMapper((stem) => {
  const linkKey = linkKeyOf(stem);
  return linkKey && { code: codeOf(linkKey.key), kind: linkKey.kind };
});

const keysOf = (stems: string, limit?: number) => codedKeysIn(joinPhrases(stems), limit);

/** An article's terms, prepared for comparing. */
export class StoryProfile {
  readonly title: Bag;
  /** The title without its shouted kicker. */
  readonly headline: Bag;
  /** The names, numbers and days in the title. */
  readonly details: readonly Detail[];
  readonly #summary: string;
  #text: Bag | undefined;

  constructor({ title, summary, names, headline }: ArticleTerms) {
    const [titleKeys, nameKeys] = [keysOf(title), keysOf(names)];
    this.title = bagOf(titleKeys.map(({ code }) => code));
    this.headline = headline ? bagOf(keysOf(headline).map(({ code }) => code)) : this.title;
    this.details = titleKeys
      .filter((key) => key.kind !== null || nameKeys.includes(key))
      .map(({ code, kind }) => ({ code, kind: kind ?? 'name' }));
    this.#summary = summary;
  }

  /** Title and summary together. Built on demand, since many articles are never compared. */
  get text(): Bag {
    return (this.#text ??= bagOf(
      this.title.codes.concat(keysOf(this.#summary, SUMMARY_WORDS_READ).map(({ code }) => code)),
    ));
  }
}
