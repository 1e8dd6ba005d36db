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
