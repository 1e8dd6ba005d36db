import { useQuery } from '@tanstack/react-query';
import type { Article, OpenedSave, Source } from '@vrelo/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { fetchRelatedStories } from '@/api/search';
import { articleQuery, offerArticle, retryNews, useIsOffline } from '@/lists/news';
import { useKnownSources } from '@/lists/sources';
import { isLoadable } from '@/platform/isLoadable';
import { saved } from '@/saved/saved';
import { usePreferences } from '@/store/preferences';
import { openOutside, useRootNavigation } from './navigation';
import { useSave } from './saved';
import { useSource } from './sources';

type ArticleRead = { retry: () => void } & (
  | { status: 'ready'; article: Article; source: Source }
  | { status: 'loading' | 'missing' | 'unavailable'; article?: undefined; source?: undefined }
);

/** Outlasts the save's removal, which would otherwise take the only copy off the screen. */
function useLastSave(id: string): OpenedSave | undefined {
  const save = useSave(id);
  const [last, setLast] = useState(save);
  if (save && save !== last) setLast(save);
  return last?.article.id === id ? last : undefined;
}

/** The device's copy shows at once, and is read again only if it may be out of date. */
export function useArticle(id: string): ArticleRead {
  const areSourcesKnown = useKnownSources(({ sources }) => sources !== null);
  const isOffline = useIsOffline();
  const save = useLastSave(id);
  const areSavesKnown = useStore(saved.saves.store, (saves) => saves.isRestored);
  const { data, isError, refetch } = useQuery(articleQuery(id));
  const article = data ?? save?.article;
  const source = useSource(article?.sourceId ?? '') ?? save?.source;
  const retry = () => {
    retryNews();
    void refetch();
  };

  if (article && source) return { status: 'ready', article, source, retry };
  if (!areSavesKnown) return { status: 'loading', retry };
  if (article ? areSourcesKnown : data === null) return { status: 'missing', retry };
  return { status: (article ? isOffline : isError) ? 'unavailable' : 'loading', retry };
}

/** Hands the article over, so that one which is in no list, such as a search result, shows at once. */
export function useOpenArticle(article: Article): () => void {
  const navigation = useRootNavigation();
  return () => {
    offerArticle(article);
    navigation.navigate('Article', { id: article.id });
  };
}

/** Opens the portal's page in the app, or in the reader's browser where the app cannot load it. */
export function useOpenOriginal({ id, url }: Article): () => void {
  const navigation = useRootNavigation();
  // Portals refuse to be framed, and a browser allows a new tab only from the press itself.
  if (Platform.OS === 'web' || !isLoadable(url)) return () => openOutside(url);
  return () => navigation.navigate('Browser', { articleId: id });
}

interface RelatedStories {
  stories: Article[];
  status: 'loading' | 'ready' | 'unavailable';
  retry: () => void;
}

export function useRelatedStories({ id, topicId }: Article): RelatedStories {
  const hiddenSourceIds = usePreferences((preferences) => preferences.hiddenSourceIds);
  const { data, isError, refetch } = useQuery({
    queryKey: ['related', id, topicId, hiddenSourceIds],
    queryFn: () => fetchRelatedStories({ articleId: id, hiddenSourceIds }),
  });
  const retry = () => void refetch();
  if (data) return { stories: data, status: 'ready', retry };
  return { stories: [], status: isError ? 'unavailable' : 'loading', retry };
}
