import type { Article } from '@vrelo/core';
import { union } from 'es-toolkit';

/** What a feed says about an article. Its topic, flags and importance are decided when it is stored. */
export type ArticleDraft = Pick<
  Article,
  | 'id'
  | 'url'
  | 'sourceId'
  | 'title'
  | 'summary'
  | 'imageUrl'
  | 'videoUrl'
  | 'category'
  | 'publishedAt'
> & {
  /** What still identifies it after its link has changed. */
  aliases?: string[] | undefined;
  /** The likelihood of each category, from which its event gets one. */
  categoryScores?: readonly number[];
};

/** The part of an article that its publisher can still change once it is stored. */
export type ArticleContent = Pick<
  ArticleDraft,
  'url' | 'title' | 'summary' | 'imageUrl' | 'videoUrl' | 'aliases'
>;

/** A portal's feeds differ in what they carry, so a missing picture or summary erases nothing. */
export function mergeContent(preferred: ArticleContent, fallback: ArticleContent) {
  return {
    url: preferred.url,
    title: preferred.title,
    summary: preferred.summary || fallback.summary,
    imageUrl: preferred.imageUrl ?? fallback.imageUrl,
    videoUrl: preferred.videoUrl ?? fallback.videoUrl,
    aliases: mergeAliases(preferred.aliases, fallback.aliases),
  };
}

/** Enough for two feeds of a source, and for a link that has changed. */
const ALIASES_KEPT = 5;

export function mergeAliases(newer: string[] = [], older: string[] = []): string[] {
  return union(newer, older).slice(0, ALIASES_KEPT);
}

type Identified = ArticleContent & Pick<ArticleDraft, 'id'>;

export const namesOf = ({ id, aliases = [] }: Identified): string[] => [id, ...aliases];

/** The first draft of an article wins, and later ones fill its gaps. `seen` is by id and by alias. */
export function mergeInto<Draft extends Identified>(seen: Map<string, Draft>, draft: Draft): Draft {
  const names = namesOf(draft);
  const known = names.map((name) => seen.get(name)).find(Boolean);
  const first = known && seen.get(known.id);
  const merged = first ? { ...first, ...mergeContent(first, draft) } : draft;
  for (const name of [merged.id, ...names]) seen.set(name, merged);
  return merged;
}

export function mergeRepeats<Draft extends Identified>(drafts: readonly Draft[]): Draft[] {
  const seen = new Map<string, Draft>();
  const merged = drafts.map((draft) => mergeInto(seen, draft));
  return [...new Map(merged.map((draft) => [draft.id, draft])).values()];
}
