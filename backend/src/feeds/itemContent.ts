import type { ArticleDraft } from './draft';
import { bestImage, firstImage, firstVideo } from './media/chooseMedia';
import type { FeedItem } from './parse/feedModel';
import { cleanSummary } from './text/cleanText';
import { readHtml } from './text/readHtml';

type ItemContent = Pick<ArticleDraft, 'summary' | 'imageUrl' | 'videoUrl'>;

/** Takes each part from the first place that has it: attachments, description, full content. */
export function itemContentOf(item: FeedItem, title: string, articleUrl: string): ItemContent {
  let summary = '';
  let imageUrl = bestImage(item.attachments, item.base ?? articleUrl);
  let videoUrl = firstVideo(item.attachments, item.base ?? articleUrl);
  for (const { html, base } of item.bodies) {
    // Full content is long, and mostly has nothing to add.
    const hasMore =
      !summary || (!imageUrl && /img\s/i.test(html)) || (!videoUrl && /<video/i.test(html));
    if (!hasMore) continue;
    const { text, media } = readHtml(html);
    summary ||= cleanSummary(text, title);
    imageUrl ??= firstImage(media, base ?? articleUrl);
    videoUrl ??= firstVideo(media, base ?? articleUrl);
  }
  return { summary, imageUrl, videoUrl };
}
