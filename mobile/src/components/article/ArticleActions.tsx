import type { Article, Source } from '@vrelo/core';
import { SaveButton } from '@/components/saved/SaveButton';
import { useSaveToggle } from '@/hooks/saved';
import { ShareButton } from './ShareButton';

interface ArticleActionsProps {
  article: Article;
  source: Source;
}

export function ArticleActions({ article, source }: ArticleActionsProps) {
  const { isSaved, toggle } = useSaveToggle(article, source);
  return (
    <>
      <SaveButton kind="round" isSaved={isSaved} onPress={toggle} />
      <ShareButton title={article.title} url={article.url} />
    </>
  );
}
