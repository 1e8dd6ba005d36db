import type { MediaFile } from '../parse/feedModel';
import { isWithinSite, resolveWebUrl } from '../url/webUrl';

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

/** Counters, spacers, emoji and avatars, which rarely state their size. */
const NO_PICTURE_HOST =
  /(?:^|\.)(?:feedburner\.com|feedproxy\.google\.com|doubleclick\.net|google-analytics\.com|gemius\.pl|gravatar\.com|s\.w\.org|(?:pixel|stats)\.(?:wp|wordpress)\.com)$/;
const NO_PICTURE_PATH =
  /\/(?:[-_]?(?:1x1|pixel|spacer|blank|transparent|beacon|track(?:er|ing)?|stats?|counter|matomo|piwik))+(?:\.(?:gif|png|php))?$/i;
const ONE_PIXEL_QUERY = /[?&]w(?:idth)?=1&h(?:eight)?=1(?:&|$)/;
/** A player on any host, or the folder that a template prints when an article has no picture. */
const NO_FILE_PATH = /\/(?:embed|player)\/|^\/(?:[a-z_]+\/)*$/;
const ICON_SIZE = 16;
const PHONE_WIDTH = 600;

/** Of an item's attachments, the first picture that fills a phone's width, else the widest. */
export function bestImage(files: readonly MediaFile[], base: string): string | null {
  const usefulWidth = ({ width }: MediaFile) => Math.min(width ?? PHONE_WIDTH, PHONE_WIDTH);
  const widestFirst = files.toSorted((a, b) => usefulWidth(b) - usefulWidth(a));
  return firstImage(widestFirst, base);
}

export function firstImage(files: readonly MediaFile[], base: string): string | null {
  return firstUrl(files, base, isPicture);
}

/** The first file that a phone can play. A page with a player is not one. */
export function firstVideo(files: readonly MediaFile[], base: string): string | null {
  return firstUrl(files, base, isPlayable);
}

function firstUrl(
  files: readonly MediaFile[],
  base: string,
  fits: (file: MediaFile, url: URL) => boolean,
): string | null {
  for (const file of files) {
    const url = resolveWebUrl(file.address, base);
    if (url && fits(file, url)) return url.href;
  }
  return null;
}

// Templates print one type for every file, so an extension counts for more than the type.
function isPicture({ type, width, height }: MediaFile, url: URL): boolean {
  const { hostname, pathname, search } = url;
  if (ONE_PIXEL_QUERY.test(search)) return false;
  if (Math.min(width ?? Infinity, height ?? Infinity) <= ICON_SIZE) return false;
  if (NO_PICTURE_HOST.test(hostname) || NO_PICTURE_PATH.test(pathname)) return false;
  if (IMAGE_FILE.test(pathname)) return true;
  return IMAGE_TYPE.test(type) && !VIDEO_FILE.test(pathname) && mayBeMedia(url);
}

function isPlayable({ type }: MediaFile, url: URL): boolean {
  if (VIDEO_FILE.test(url.pathname)) return !AUDIO_TYPE.test(type);
  return VIDEO_TYPE.test(type) && !IMAGE_FILE.test(url.pathname) && mayBeMedia(url);
}

function mayBeMedia({ hostname, pathname, search }: URL): boolean {
  if (OTHER_FILE.test(pathname) || PLAYER_SITES.some((site) => isWithinSite(hostname, site)))
    return false;
  return !NO_FILE_PATH.test(pathname + search);
}
