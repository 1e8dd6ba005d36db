import { useQuery } from '@tanstack/react-query';
import type { Article } from '@vrelo/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { fetchArticle } from '@/api/articles';
import { readInTime } from '@/api/queryClient';
import { newsDesk } from '@/store/news';

type Story = { retry: () => void } & (
  | { status: 'ready'; article: Article }
  | { status: 'loading' | 'missing' | 'unavailable'; article?: undefined }
);

/** The device's copy shows at once, and is read again only if it may be out of date. */
export function useStory(id: string): Story {
  const frontPage = useStore(newsDesk.frontPage.store, (front) => front.page);
  const isOffline = useStore(newsDesk.isOffline);
  const copy = useMemo(() => newsDesk.find(id), [id]);
  const { data, isError, refetch } = useQuery({
    queryKey: ['article', id],
    queryFn: readInTime(() => fetchArticle(id)),
    enabled: !copy?.isCurrent,
  });
  const article = copy?.isCurrent || data === undefined ? copy?.article : data;
  const retry = () => {
    newsDesk.recover();
    void refetch();
  };

  if (article === null) return { status: 'missing', retry };
  if (!article) return { status: isError ? 'unavailable' : 'loading', retry };
  if (!frontPage) return { status: isOffline ? 'unavailable' : 'loading', retry };
  const hasKnownSource = frontPage.sources.some((source) => source.id === article.sourceId);
  return hasKnownSource ? { status: 'ready', article, retry } : { status: 'missing', retry };
}
