import type { Article, Source } from '@vrelo/core';
import { SaveButton } from '@/components/saved/SaveButton';
import { useSaveToggle } from '@/hooks/library/useSaveToggle';
import { ShareButton } from './ShareButton';

interface StoryActionsProps {
  article: Article;
  source: Source;
}

export function StoryActions({ article, source }: StoryActionsProps) {
  const { isSaved, toggle } = useSaveToggle(article, source);
  return (
    <>
      <SaveButton kind="round" isSaved={isSaved} onPress={toggle} />
      <ShareButton title={article.title} url={article.url} />
    </>
  );
}
