import type { Article } from '@vrelo/core';
import { fingerprintOf } from '../db/fingerprint';

/** The part of an article that its publisher can still change once it is stored. */
type Content = Pick<Article, 'url' | 'title' | 'summary' | 'imageUrl' | 'videoUrl'>;

/** Leaves out the link, which follows a reworded title but is no reason to write by itself. */
export function contentHashOf({ title, summary, imageUrl, videoUrl }: Content): string {
  return fingerprintOf(JSON.stringify([title, summary, imageUrl, videoUrl]));
}

/** A portal's feeds differ in what they carry, so a missing picture or summary erases nothing. */
export function mergeContent(preferred: Content, fallback: Content): Content {
  return {
    url: preferred.url,
    title: preferred.title,
    summary: preferred.summary || fallback.summary,
    imageUrl: preferred.imageUrl ?? fallback.imageUrl,
    videoUrl: preferred.videoUrl ?? fallback.videoUrl,
  };
}
