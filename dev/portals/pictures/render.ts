import { escapeUTF8 as escape } from 'entities';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { sceneSvg, type SceneName } from './scenes';

const pictures = new LRUCache<string, Promise<Buffer>>({ max: 500 });

/** A 1,200 × 675 picture, drawn when first asked for. */
export function pictureJpeg(scene: SceneName, seed: number): Promise<Buffer> {
  const key = `${scene}/${seed}`;
  const picture =
    pictures.get(key) ??
    sharp(Buffer.from(sceneSvg(scene, seed)))
      .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
      .toBuffer();
  pictures.set(key, picture);
  return picture;
}

export function logoPng({ name, colour }: { name: string; colour: string }): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="128" height="128">
    <rect width="128" height="128" fill="${colour}"/>
    <path d="M0 104q16-12 32 0t32 0t32 0t32 0v24H0z" fill="#fff" opacity=".25"/>
    <text x="64" y="90" text-anchor="middle" fill="#fff" font-size="80" font-weight="bold"
      font-family="Helvetica, Arial, sans-serif">${escape(name.charAt(0).toUpperCase())}</text></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
