import type { PictureSize } from '@vrelo/core';
import { once } from 'es-toolkit';

const MAX_PIXELS = 25_000_000;
const QUALITY = 68;
const TIME_LIMIT = { seconds: 10 };
/** No other decoder sees a portal's bytes: SVG can name further files, and the rest are not news. */
const DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(
  (format) => `VipsForeignLoad${format}Buffer`,
);

const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  sharp.cache(false);
  return sharp;
});

/** A still WebP without metadata, never enlarged. Null for anything but a sound raster picture. */
export async function shrinkPicture(
  bytes: Buffer,
  size: PictureSize,
  width: number,
): Promise<Buffer | null> {
  const sharp = await loadSharp();
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' })
      .resize(width, width, {
        fit: size === 'thumbnail' ? 'cover' : 'inside',
        withoutEnlargement: true,
      })
      .webp({ quality: QUALITY })
      .timeout(TIME_LIMIT)
      .toBuffer();
  } catch {
    return null;
  }
}
