import type { Article } from '@vrelo/core';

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
>;

/** The part of an article that its publisher can still change once it is stored. */
export type ArticleContent = Pick<
  ArticleDraft,
  'url' | 'title' | 'summary' | 'imageUrl' | 'videoUrl'
>;

/** A portal's feeds differ in what they carry, so a missing picture or summary erases nothing. */
export function mergeContent(preferred: ArticleContent, fallback: ArticleContent): ArticleContent {
  return {
    url: preferred.url,
    title: preferred.title,
    summary: preferred.summary || fallback.summary,
    imageUrl: preferred.imageUrl ?? fallback.imageUrl,
    videoUrl: preferred.videoUrl ?? fallback.videoUrl,
  };
}

type Identified = ArticleContent & Pick<ArticleDraft, 'id'>;

/** The first draft of an article wins, and later ones fill its gaps. */
export function mergeInto<Draft extends Identified>(byId: Map<string, Draft>, draft: Draft): Draft {
  const first = byId.get(draft.id);
  const merged = first ? { ...first, ...mergeContent(first, draft) } : draft;
  byId.set(draft.id, merged);
  return merged;
}

export function mergeRepeats<Draft extends Identified>(drafts: readonly Draft[]): Draft[] {
  const byId = new Map<string, Draft>();
  for (const draft of drafts) mergeInto(byId, draft);
  return [...byId.values()];
}
