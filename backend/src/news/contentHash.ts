import { fingerprintOf } from '../db/fingerprint';
import type { ArticleContent } from '../feeds/draft';

/** Leaves out the link, which follows a reworded title but is no reason to write by itself. */
export function contentHashOf({ title, summary, imageUrl, videoUrl }: ArticleContent): string {
  return fingerprintOf(JSON.stringify([title, summary, imageUrl, videoUrl]));
}
