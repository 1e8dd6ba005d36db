import { importanceOf, type Article } from '@vrelo/core';
import type { ArticleDraft } from '../../src/feeds/draft';
import { mergeRepeats } from '../../src/feeds/mergeDrafts';
import { linkStories } from '../../src/topics/linkStories';
import { storyTermsOf } from '../../src/topics/storyTerms';

/** The articles that one ingestion run would put into an empty database. */
export function articlesOf(allDrafts: readonly ArticleDraft[], now: number): Article[] {
  const drafts = mergeRepeats(allDrafts);
  const entries = drafts.map(({ id, sourceId, publishedAt, title, summary }) => {
    return { id, sourceId, publishedAt, topicId: null, terms: storyTermsOf(title, summary) };
  });
  const { topicIds } = linkStories([], entries);

  const sourcesByTopic = new Map<string | null, Set<string>>();
  for (const { id, sourceId } of drafts) {
    const topicId = topicIds.get(id);
    if (!topicId) continue;
    sourcesByTopic.set(topicId, (sourcesByTopic.get(topicId) ?? new Set<string>()).add(sourceId));
  }

  return drafts.map((draft) => {
    const topicId = topicIds.get(draft.id) ?? null;
    const sourceCount = sourcesByTopic.get(topicId)?.size ?? 1;
    const standing = {
      isBreaking: false,
      isTop: false,
      sourceCount,
      publishedAt: draft.publishedAt,
    };
    const importance = importanceOf(standing, now);
    return { topicId, importance, ingestedAt: now, ...standing, ...draft };
  });
}
