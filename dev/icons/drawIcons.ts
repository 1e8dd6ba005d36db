// Draws every icon from core/assets/mark.svg: `npx tsx dev/icons/drawIcons.ts`.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import colours from '../../mobile/src/theme/colours.json' with { type: 'json' };

const ICONS = [
  { file: 'icon.png', size: 1024, markSize: 1024, ground: colours.brand, radius: 0 },
  // Android crops to the middle two thirds, and draws the ground itself.
  { file: 'adaptive-icon.png', size: 1024, markSize: 640, ground: 'none', radius: 0 },
  { file: 'logo.png', size: 416, markSize: 416, ground: colours.brand, radius: 104 },
];

const asset = (file: string) =>
  fileURLToPath(new URL(`../../mobile/assets/${file}`, import.meta.url));

for (const { file, size, markSize, ground, radius } of ICONS) {
  const mark = await sharp(fileURLToPath(import.meta.resolve('@vrelo/core/mark.svg')))
    .resize(markSize)
    .toBuffer();
  const tile = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${radius}" fill="${ground}"/></svg>`;
  await sharp(Buffer.from(tile))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(asset(file));
}

const smallLogo = await sharp(asset('logo.png')).resize(108).png({ colours: 32 }).toBuffer();
await writeFile(new URL('../../admin/public/favicon.png', import.meta.url), smallLogo);
// The functions are one bundle, so the e-mails' logo is a module.
await writeFile(
  new URL('../../backend/src/mail/logo.json', import.meta.url),
  `"data:image/png;base64,${smallLogo.toString('base64')}"\n`,
);
