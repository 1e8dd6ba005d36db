import { useQuery } from '@tanstack/react-query';
import type { Article, Save, Source } from '@vrelo/core';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { fetchArticle } from '@/api/articles';
import { readInTime } from '@/api/queryClient';
import { library } from '@/store/library';
import { newsClient } from '@/store/news';
import { useSavedStory } from '@/hooks/library/useSavedStory';
import { useSource } from '@/hooks/source/useSource';

type Story = { retry: () => void } & (
  | { status: 'ready'; article: Article; source: Source }
  | { status: 'loading' | 'missing' | 'unavailable'; article?: undefined; source?: undefined }
);

export const storyQueryKey = (id: string) => ['article', id];

/** Outlasts the save's removal, which would otherwise take the only copy off the screen. */
function useLastSave(id: string): Save | undefined {
  const save = useSavedStory(id);
  const [last, setLast] = useState(save);
  if (save && save !== last) setLast(save);
  return last?.article.id === id ? last : undefined;
}

/** The device's copy shows at once, and is read again only if it may be out of date. */
export function useStory(id: string): Story {
  const areSourcesKnown = useStore(newsClient.frontPage.store, (front) => front.page !== null);
  const isOffline = useStore(newsClient.isOffline);
  const copy = useMemo(() => newsClient.find(id), [id]);
  const save = useLastSave(id);
  const areSavesKnown = useStore(library.saved.store, (saves) => saves.isRestored);
  const { data, isError, refetch } = useQuery({
    queryKey: storyQueryKey(id),
    queryFn: readInTime(() => fetchArticle(id)),
    enabled: !copy?.isCurrent,
  });
  const article = (copy?.isCurrent || data === undefined ? copy?.article : data) ?? save?.article;
  const source = useSource(article?.sourceId ?? '') ?? save?.source;
  const retry = () => {
    newsClient.recover();
    void refetch();
  };

  if (article && source) return { status: 'ready', article, source, retry };
  if (!areSavesKnown) return { status: 'loading', retry };
  if (article ? areSourcesKnown : data === null) return { status: 'missing', retry };
  return { status: (article ? isOffline : isError) ? 'unavailable' : 'loading', retry };
}
