import {
  ARTICLE_RETENTION,
  PICTURE_WIDTHS,
  picturePathOf,
  type Article,
  type PictureSize,
} from '@vrelo/core';
import { useState } from 'react';
import { functionsUrl } from '@/config/firebase';
import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';
import { useIsSavingData } from './device';
import { useNow } from './time';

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

/** Whether a video may use the network: after a tap, or once it is on screen with autoplay allowed. */
export function useVideoLoading(isOnScreen: boolean) {
  const autoplay = usePreferences((preferences) => preferences.autoplay);
  const { isConnected, isMetered } = useNetwork();
  const mayAutoplay =
    isConnected && (autoplay === 'always' || (autoplay === 'wifi' && isMetered === false));
  const [startedBy, setStartedBy] = useState<'autoplay' | 'tap' | null>(null);

  const [couldAutoplay, setCouldAutoplay] = useState(mayAutoplay);
  if (mayAutoplay !== couldAutoplay) {
    setCouldAutoplay(mayAutoplay);
    if (!mayAutoplay) setStartedBy(null);
  }
  // The next network may be one that the reader would not have tapped on.
  if (startedBy !== null && !isConnected) setStartedBy(null);
  if (startedBy === null && mayAutoplay && isOnScreen) setStartedBy('autoplay');

  return { startedBy, start: () => setStartedBy('tap') };
}
