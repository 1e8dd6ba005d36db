import { pixelsOf } from '../parse/attachments';
import type { MediaFile } from '../parse/feedModel';

export type Attributes = Partial<Record<string, string>>;

export interface HtmlElement {
  name: string;
  attributes: Attributes;
}

const HIDDEN_STYLE = /display:\s*none|(?<![\w-])(?:width|height):\s*[01](?:px|;|$)/i;
const ORNAMENT_CLASS = /\b(?:wp-smiley|emoji|avatar)\b/;
const BUTTON_LABEL = /^(?:share|pod(?:ij)?eli(?:te)?|tweet|pin it)(?: (?:on|na|this)\b|$)/i;
/** With lazy loading, `src` holds only a placeholder. */
const LAZY_SOURCE = /^(?:[\w-]+-(?:cf|lazy)?src|data-(?:lazy(?:load)?|original|echo|img-url))$/;
const SIZE_LIST = /-(?:srcset|original-set)$/;
const FULL_SIZES = ['data-large-file', 'data-src-retina', 'data-full-url', 'data-orig-file'];
/** Enough for the sharpest phone. Anything wider only costs the reader data. */
const AMPLE_WIDTH = 1080;
const MAX_SIZES = 30;

/** The pictures and videos that one HTML element shows. */
export function embeddedMediaOf(
  { name, attributes }: HtmlElement,
  parent?: HtmlElement,
): MediaFile[] {
  const holder = name === 'source' ? parent?.name : name;
  if (holder === 'img' || holder === 'picture') return imageOf(attributes, parent?.attributes.href);
  if (holder !== 'video') return [];
  // What a browser plays without being told its type is nearly always MP4.
  const { type = 'video/mp4', poster } = attributes;
  return [...fileAt(sourceOf(attributes), type), ...fileAt(poster, 'image')];
}

/** The sizes of one picture, the best first. A thumbnail often links to its full size. */
function imageOf(attributes: Attributes, link: string | undefined): MediaFile[] {
  const { style = '', class: names = '', alt = '', srcset = '', width } = attributes;
  if (HIDDEN_STYLE.test(style) || ORNAMENT_CLASS.test(names) || BUTTON_LABEL.test(alt)) return [];
  return [
    ...sizesIn(valueOf(SIZE_LIST, attributes) ?? srcset, pixelsOf(width)),
    ...FULL_SIZES.flatMap((name) => fileAt(attributes[name], 'image')),
    ...fileAt(sourceOf(attributes), 'image', attributes),
    ...fileAt(link, 'text/html'),
  ];
}

const sourceOf = (attributes: Attributes) => valueOf(LAZY_SOURCE, attributes) ?? attributes.src;

function valueOf(names: RegExp, attributes: Attributes): string | undefined {
  return Object.entries(attributes).find(
    ([name, value]) => names.test(name) && value && !value.startsWith('data:'),
  )?.[1];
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
