import { importanceOf, type Article } from '@vrelo/core';
import { mergeRepeats, type ArticleDraft } from '../../src/feeds/draft';
import type { TopicIds } from './startLinker';

/** An article as it is printed: with ISO times, and without the count that only ranking needs. */
export interface PreviewArticle extends Omit<
  Article,
  'sourceCount' | 'publishedAt' | 'ingestedAt'
> {
  publishedAt: string;
  ingestedAt: string;
}

/** The articles that one ingestion run would put into an empty database. */
export function articlesOf(
  allDrafts: readonly ArticleDraft[],
  topicIds: TopicIds,
  now: number,
): PreviewArticle[] {
  const drafts = mergeRepeats(allDrafts);
  const sourcesByTopic = new Map<string | null, Set<string>>();
  for (const { id, sourceId } of drafts) {
    const topicId = topicIds.get(id);
    if (!topicId) continue;
    sourcesByTopic.set(topicId, (sourcesByTopic.get(topicId) ?? new Set<string>()).add(sourceId));
  }

  const ingestedAt = new Date(now).toISOString();
  return drafts.map((draft) => {
    const topicId = topicIds.get(draft.id) ?? null;
    const sourceCount = sourcesByTopic.get(topicId)?.size ?? 1;
    const { id, url, sourceId, title, summary, imageUrl, videoUrl, category, publishedAt } = draft;
    const importance = importanceOf(
      { isBreaking: false, isTop: false, sourceCount, publishedAt },
      now,
    );
    return {
      id,
      url,
      sourceId,
      title,
      summary,
      imageUrl,
      videoUrl,
      category,
      topicId,
      isBreaking: false,
      isTop: false,
      importance,
      publishedAt: new Date(publishedAt).toISOString(),
      ingestedAt,
    };
  });
}
