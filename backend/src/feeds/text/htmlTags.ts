const tags = (names: string) => new Set(names.split(' '));

/** Words on the two sides of these are apart, even with no space between them. */
export const BLOCK_TAGS = tags(
  'p br hr div li ul ol dl dt dd h1 h2 h3 h4 h5 h6 blockquote pre table tbody tr td th section article header footer figure img center',
);

export const INLINE_TAGS = tags('a b i u s em strong span font small sub sup mark wbr');

/** Their text is code, a caption or a fallback: no part of the story. */
export const SILENT_TAGS = tags(
  'script style noscript iframe object svg template head figcaption video audio button form',
);
