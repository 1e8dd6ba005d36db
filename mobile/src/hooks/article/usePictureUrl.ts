import {
  ARTICLE_RETENTION,
  PICTURE_WIDTHS,
  picturePathOf,
  type Article,
  type PictureSize,
} from '@vrelo/core';
import { functionsUrl } from '@/config/firebase';
import { usePreferences } from '@/store/preferences';
import { useIsSavingData } from '@/hooks/device/useIsSavingData';
import { useNow } from '@/hooks/time/useNow';

/** The portal's own picture, or our copy: a small one for data saver, and any that phones block. */
export function usePictureUrl(article: Article, size: PictureSize): string | null {
  const { id, imageUrl, publishedAt } = article;
  // On every network, or leaving Wi-Fi would download again what the device already holds.
  const wantsSmall = usePreferences((preferences) => preferences.dataSaver);
  const isSavingData = useIsSavingData();
  const isYoung = useNow((now) => Number(now - publishedAt < ARTICLE_RETENTION));
  if (imageUrl === null) return null;

  // The server has forgotten an old saved article, so its large picture loads where data is free.
  const suitsOriginal = !wantsSmall || (!isYoung && !isSavingData);
  if (suitsOriginal && imageUrl.startsWith('https:')) return imageUrl;
  const width = PICTURE_WIDTHS[size][wantsSmall ? 'small' : 'full'];
  return `${functionsUrl}/picture${picturePathOf(id, imageUrl, width)}`;
}
