import type { ArticleDraft } from './draft';
import { bestPicture, firstVideo, isSharp, isVideoFile } from './media/chooseMedia';
import type { FeedItem } from './parse/feedModel';
import { cleanSummary } from './text/cleanText';
import { goesOnIn } from './text/cuts';
import { readHtml } from './text/readHtml';

type ItemContent = Pick<ArticleDraft, 'summary' | 'imageUrl' | 'videoUrl'>;

interface ItemFacts extends Pick<ArticleDraft, 'title' | 'url'> {
  /** The descriptions that the feed cut at a fixed length. */
  cutDescriptions: ReadonlySet<string>;
}

/** Looks for each part in the attachments, then the description, then the full content. */
export function itemContentOf(item: FeedItem, facts: ItemFacts): ItemContent {
  const { title, url, cutDescriptions } = facts;
  const fullHtml = item.bodies.at(-1)?.html ?? '';
  let summary = '';
  let cutText = '';
  let picture = bestPicture(item.attachments, item.base ?? url);
  let videoUrl = firstVideo(item.attachments, item.base ?? url);
  if (item.url && isVideoFile(item.url)) videoUrl ??= url;

  for (const { html, base } of item.bodies) {
    // Full content is long, and mostly has nothing to add.
    const mayHaveMedia =
      (!isSharp(picture) && /img\s/i.test(html)) || (!videoUrl && /<video/i.test(html));
    if (summary && !cutText && !mayHaveMedia) continue;
    const { text, media } = readHtml(html);
    if (!summary || (cutText && text !== cutText && text.includes(cutText))) {
      const isCut = cutDescriptions.has(html) || (html !== fullHtml && goesOnIn(text, fullHtml));
      summary = cleanSummary(text, title, isCut || (cutText !== '' && text.endsWith(cutText)));
      cutText = isCut ? text : '';
    }
    picture = bestPicture(media, base ?? url, picture);
    videoUrl ??= firstVideo(media, base ?? url);
  }
  return { summary, imageUrl: picture?.url ?? null, videoUrl };
}
