/** In pixels. A thumbnail is cut square, as cards show it; a wide picture keeps its proportions. */
export const PICTURE_WIDTHS = {
  thumbnail: { small: 176, full: 264 },
  wide: { small: 480, full: 1080 },
} as const;
export type PictureSize = keyof typeof PICTURE_WIDTHS;

/** Any hash will do that a phone can compute at once: it only tells one article's links apart. */
function versionOf(imageUrl: string): string {
  let hash = 0;
  for (let index = 0; index < imageUrl.length; index++) {
    hash = (Math.imul(hash, 65_599) + imageUrl.charCodeAt(index)) >>> 0;
  }
  return hash.toString(36);
}

/** Below the `picture` function's address. A new picture gets a new path, so caches may keep each. */
export function picturePathOf(articleId: string, imageUrl: string, width: number): string {
  return `/${articleId}/${width}/${versionOf(imageUrl)}.webp`;
}
