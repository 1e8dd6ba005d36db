import { pixelsOf } from '../parse/attachments';
import type { MediaFile } from '../parse/feedModel';

type Attributes = Partial<Record<string, string>>;

const HIDDEN_STYLE = /display:\s*none|(?<![\w-])(?:width|height):\s*[01](?:px|;|$)/i;
const ORNAMENT_CLASS = /\b(?:wp-smiley|emoji|avatar)\b/;

/** The pictures and videos that one HTML tag shows. */
export function embeddedMediaOf(
  tag: string,
  attributes: Attributes,
  parentTag: string | undefined,
): MediaFile[] {
  // What a browser plays without being told its type is nearly always MP4.
  const { src, type = 'video/mp4', poster } = attributes;
  if (tag === 'img') return imageOf(attributes);
  if (tag === 'video') return [...fileAt(src, type), ...fileAt(poster, 'image')];
  return tag === 'source' && parentTag === 'video' ? fileAt(src, type) : [];
}

function imageOf(attributes: Attributes): MediaFile[] {
  const { src, srcset, style = '', class: className = '' } = attributes;
  if (HIDDEN_STYLE.test(style) || ORNAMENT_CLASS.test(className)) return [];
  // With lazy loading, `src` holds only a placeholder.
  const address = [
    attributes['data-src'],
    attributes['data-lazy-src'],
    attributes['data-original'],
    src,
    srcset?.trim().split(/,?\s/)[0],
  ].find((candidate) => candidate && !candidate.startsWith('data:'));
  return fileAt(address, 'image', attributes);
}

function fileAt(address: string | undefined, type: string, size: Attributes = {}): MediaFile[] {
  if (!address) return [];
  return [{ address, type, width: pixelsOf(size.width), height: pixelsOf(size.height) }];
}
