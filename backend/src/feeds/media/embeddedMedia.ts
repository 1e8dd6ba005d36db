import { pixelsOf } from '../parse/attachments';
import type { MediaFile } from '../parse/feedModel';

export type Attributes = Partial<Record<string, string>>;

const HIDDEN_STYLE = /display:\s*none|(?<![\w-])(?:width|height):\s*[01](?:px|;|$)/i;
const ORNAMENT_CLASS = /\b(?:wp-smiley|emoji|avatar)\b/;
/** With lazy loading, `src` holds only a placeholder. */
const LAZY_SOURCES = ['data-src', 'data-lazy-src', 'data-lazy', 'data-original', 'data-img-url'];
const SIZE_LISTS = ['data-srcset', 'data-lazy-srcset', 'srcset'];
/** Enough for the sharpest phone. Anything wider only costs the reader data. */
const AMPLE_WIDTH = 1080;
const MAX_SIZES = 30;

/** The pictures and videos that one HTML tag shows. */
export function embeddedMediaOf(
  tag: string,
  attributes: Attributes,
  parentTag: string | undefined,
): MediaFile[] {
  // What a browser plays without being told its type is nearly always MP4.
  const { src, type = 'video/mp4', poster } = attributes;
  if (tag === 'img' || (tag === 'source' && parentTag === 'picture')) return imageOf(attributes);
  if (tag === 'video') return [...fileAt(src, type), ...fileAt(poster, 'image')];
  return tag === 'source' && parentTag === 'video' ? fileAt(src, type) : [];
}

/** The sizes of one picture, the best first. */
function imageOf(attributes: Attributes): MediaFile[] {
  const { style = '', class: className = '' } = attributes;
  if (HIDDEN_STYLE.test(style) || ORNAMENT_CLASS.test(className)) return [];
  const firstOf = (names: string[]) =>
    names.map((name) => attributes[name]).find((value) => value && !value.startsWith('data:'));
  return [
    ...sizesIn(firstOf(SIZE_LISTS) ?? '', pixelsOf(attributes.width)),
    ...fileAt(attributes['data-large-file'], 'image'),
    ...fileAt(firstOf([...LAZY_SOURCES, 'src']), 'image', attributes),
  ];
}

/** Reads "a.jpg 300w, b.jpg 1200w" or "a.jpg, b.jpg 2x". An address may have commas of its own. */
function sizesIn(srcset: string, drawnWidth: number | null): MediaFile[] {
  const sizes = srcset.split(/,\s|(?<=\s[\d.]{1,5}[wx]),/, MAX_SIZES).map((size) => {
    const [address = '', descriptor = '1x'] = size.trim().split(/\s+/);
    const number = parseFloat(descriptor) || 1;
    const width = descriptor.endsWith('w') ? number : drawnWidth && drawnWidth * number;
    return { address, type: 'image', width, height: null, number };
  });
  const ample = (size: { number: number }) => Math.min(size.number, AMPLE_WIDTH);
  return sizes
    .filter(({ address }) => address !== '')
    .sort((a, b) => ample(b) - ample(a) || a.number - b.number);
}

function fileAt(address: string | undefined, type: string, size: Attributes = {}): MediaFile[] {
  if (!address) return [];
  return [{ address, type, width: pixelsOf(size.width), height: pixelsOf(size.height) }];
}
