import { fingerprintOf } from '../db/fingerprint';
import type { ArticleContent } from '../feeds/draft';

export function contentHashOf(content: ArticleContent): string {
  const { url, title, summary, imageUrl, videoUrl, aliases = [] } = content;
  return fingerprintOf(
    JSON.stringify([url, title, summary, imageUrl, videoUrl, aliases.toSorted()]),
  );
}
