import { isWithinSite } from '@vrelo/core';
import type { MediaFile } from '../parse/feedModel';
import { resolveWebUrl } from '../url/webUrl';

const IMAGE_FILE = /\.(?:jpe?g|png|webp|gif|avif)$/i;
const VIDEO_FILE = /\.(?:mp4|m4v|mov|webm|m3u8)$/i;
const OTHER_FILE = /\.(?:mp3|m4a|aac|wav|og[gav]|flv|swf|wmv|avi|mkv|pdf|docx?|zip|html?|svg)$/i;
const IMAGE_TYPE = /^(?:image|$)/i;
const VIDEO_TYPE = /^video\/(?:mp4|x-m4v|quicktime|webm)|^application\/.*mpegurl/i;
const AUDIO_TYPE = /^audio(?:\/(?:mp4|webm))?$/i;
export const PLAYER_SITES = [
  'youtube.com',
  'youtube-nocookie.com',
  'youtu.be',
  'vimeo.com',
  'dailymotion.com',
  'facebook.com',
];

/** Counters, spacers, emoji, avatars and share buttons, which rarely state their size. */
const NO_PICTURE_HOST =
  /(?:^|\.)(?:feedburner\.com|feedproxy\.google\.com|doubleclick\.net|google-analytics\.com|gemius\.pl|gravatar\.com|addtoany\.com|(?:add|share)this\.com|assets\.pinterest\.com|s\.w\.org|(?:pixel|stats)\.(?:wp|wordpress)\.com)$/;
const NO_PICTURE_PATH =
  /\/(?:[-_]?(?:1x1|pixel|spacer|blank|transparent|lazy(?:load)?|loading|spinner|placeholder|beacon|track(?:er|ing)?|stats?|counter|matomo|piwik))+(?:\.(?:gif|png|php))?$/i;
const ONE_PIXEL_QUERY = /[?&]w(?:idth)?=1&h(?:eight)?=1(?:&|$)/;
/** A player on any host, or the folder that a template prints when an article has no picture. */
const NO_FILE_PATH = /\/(?:embed|player)\/|^\/(?:[a-z_]+\/)*$/;
/** Where sites keep their buttons, and what they call them. */
const ICON_FOLDER = /\/(?:plugins|themes|icons?|ikon(?:ic)?e|buttons?)\/.*\.(?:png|gif|webp)$/i;
const NETWORK =
  '(?:facebook|fb|twitter|x|viber|whatsapp|telegram|linkedin|pinterest|instagram|youtube|rss|e?mail|print|share|pod(?:ij)?eli)';
const ICON_WORD = String.raw`(?:${NETWORK}|social|icon|button|btn|logo|\d\d(?:x\d\d)?)`;
/** An uploaded picture, even of Facebook's logo, has a date in its folder and no "icon" in its name. */
const ICON_NAME = new RegExp(
  String.raw`(?:^(?:\D|\d(?!\d))*/|/(?=[^/]{0,30}(?:icon|button|btn)))(?:${ICON_WORD}[-_]?){0,2}${NETWORK}(?:[-_]?${ICON_WORD}){0,3}\.\w+$`,
  'i',
);
const ICON_SIZE = 64;
/** Anything this many times as wide as it is high is an advertisement. */
const BANNER_SHAPE = 3.8;

/** As in "a-150x84.jpg", "/555x333/a.jpg", "a.width-300.jpg" and "a.jpg?w=300". */
const SIZE_IN_ADDRESS =
  /[-_/](\d{2,4})x(\d{2,4})[./]|(?:\.width-|[?&](?:w|width|resize|fit)=)(\d{3,4})(?!\d)/;
const THUMBNAIL_PATH = /[-_/](?:thumb(?:nail)?s?|small)[./_]/i;
/** A phone's width in pixels. */
const SHARP_WIDTH = 720;
/** What a picture that states no width is taken for, and one that is called a thumbnail. */
const USUAL_WIDTH = 400;
const THUMBNAIL_WIDTH = 320;

export interface Picture {
  url: string;
  width: number | null;
}

/** Whether there is no reason to look for a larger picture. */
export const isSharp = (picture: Picture | null): boolean =>
  picture !== null && (picture.width ?? SHARP_WIDTH) >= SHARP_WIDTH;

/** The first picture that fills a phone's width, else the widest, `found` included. */
export function bestPicture(
  files: readonly MediaFile[],
  base: string,
  found: Picture | null = null,
): Picture | null {
  let best = found;
  for (const file of files) {
    if (isSharp(best)) break;
    const url = resolveWebUrl(file.address, base);
    if (!url) continue;
    const sized = withSizeIn(url, file);
    const isWider = (sized.width ?? USUAL_WIDTH) > (best?.width ?? 0);
    if (isWider && isPicture(sized, url)) best = { url: url.href, width: sized.width };
  }
  return best;
}

/** A tag may give the size at which a page draws the file, so the address counts for more. */
function withSizeIn({ pathname, search }: URL, file: MediaFile): MediaFile {
  const [, width, height, loneWidth = width] = SIZE_IN_ADDRESS.exec(pathname + search) ?? [];
  if (loneWidth) return { ...file, width: Number(loneWidth), height: Number(height) || null };
  const isThumbnail = THUMBNAIL_PATH.test(pathname) || file.isThumbnail;
  return !file.width && isThumbnail ? { ...file, width: THUMBNAIL_WIDTH } : file;
}

export const isVideoFile = ({ pathname }: URL): boolean => VIDEO_FILE.test(pathname);

/** The first file that a phone can play. A page with a player is not one. */
export function firstVideo(files: readonly MediaFile[], base: string): string | null {
  for (const file of files) {
    const url = resolveWebUrl(file.address, base);
    if (url && isPlayable(file, url)) return url.href;
  }
  return null;
}

// Templates print one type for every file, so an extension counts for more than the type.
function isPicture({ type, width, height }: MediaFile, url: URL): boolean {
  const { hostname, pathname, search } = url;
  if (ONE_PIXEL_QUERY.test(search)) return false;
  if (Math.min(width ?? Infinity, height ?? Infinity) <= ICON_SIZE) return false;
  if (width && height && width / height >= BANNER_SHAPE) return false;
  if (NO_PICTURE_HOST.test(hostname) || NO_PICTURE_PATH.test(pathname)) return false;
  if (ICON_FOLDER.test(pathname) || ICON_NAME.test(pathname)) return false;
  if (IMAGE_FILE.test(pathname)) return true;
  return IMAGE_TYPE.test(type) && !isVideoFile(url) && mayBeMedia(url);
}

function isPlayable({ type }: MediaFile, url: URL): boolean {
  if (isVideoFile(url)) return !AUDIO_TYPE.test(type);
  return VIDEO_TYPE.test(type) && !IMAGE_FILE.test(url.pathname) && mayBeMedia(url);
}

function mayBeMedia({ hostname, pathname, search }: URL): boolean {
  if (OTHER_FILE.test(pathname) || PLAYER_SITES.some((site) => isWithinSite(hostname, site)))
    return false;
  return !NO_FILE_PATH.test(pathname + search);
}
