import { idSchema, PICTURE_WIDTHS, picturePathOf } from '@vrelo/core';
import { readArticles } from '../news/readNews';
import { copyOf } from './pictureCopies';

const FOR_A_YEAR = { 'Cache-Control': 'public, max-age=31536000, immutable' };
const FOR_A_MINUTE = { 'Cache-Control': 'public, max-age=60' };

const CUTS = (['thumbnail', 'wide'] as const).flatMap((size) =>
  Object.values(PICTURE_WIDTHS[size]).map((width) => ({ size, width })),
);

interface Answer {
  status: number;
  headers: Record<string, string>;
  body: Buffer | string;
}

function refusal(status: number, body: string): Answer {
  return { status, body, headers: { ...FOR_A_MINUTE, 'Content-Type': 'text/plain' } };
}

/** The caller names an article, never a url, so only pictures that a feed listed are fetched. */
export async function answerPicture(path: string): Promise<Answer> {
  const [, id = '', width] = /^\/([^/]+)\/(\d+)\/\w+\.webp$/.exec(path) ?? [];
  const cut = CUTS.find((it) => String(it.width) === width);
  if (!cut || !idSchema.safeParse(id).success) {
    const widths = CUTS.map((it) => it.width).join(', ');
    return refusal(400, `Ask for /ARTICLE_ID/WIDTH/VERSION.webp, with a width of ${widths}.`);
  }

  const url = (await readArticles([{ id }]))[0]?.imageUrl;
  if (!url) return refusal(404, 'No such article, or it has no picture.');

  const currentPath = picturePathOf(id, url, cut.width);
  if (path !== currentPath) {
    // The reader's copy of the article is older than its picture.
    return { status: 302, body: '', headers: { ...FOR_A_MINUTE, Location: `../..${currentPath}` } };
  }

  const body = await copyOf({ url, ...cut });
  if (!body) return refusal(502, 'The portal gave no usable picture.');
  return { status: 200, body, headers: { ...FOR_A_YEAR, 'Content-Type': 'image/webp' } };
}
