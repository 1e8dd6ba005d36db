import type { CatalogueEntry, Source } from '@vrelo/core';
import type { NewsEdit } from '../news/writeNews';
import { siteOf } from '../feeds/url/webUrl';
import { foldText } from '../text/fold';

/**
 * Tells whether a source would repeat one of `others`. An article belongs to the first source that
 * lists it, so a feed's second source would get none.
 */
export async function clashFinder({ sources }: NewsEdit, others: readonly Source[]) {
  const setups = await sources.setupsOf(others.map(({ id }) => id));
  const feedKeys = new Set(setups.flatMap(({ feeds }) => feeds.map(({ url }) => feedKeyOf(url))));
  return ({ name, feeds }: Pick<CatalogueEntry, 'name' | 'feeds'>) => {
    if (others.some((other) => foldText(other.name) === foldText(name))) return 'nameInUse';
    return feeds.some(({ url }) => feedKeys.has(feedKeyOf(url))) ? 'feedInUse' : null;
  };
}

function feedKeyOf(address: string): string {
  const url = new URL(address);
  return siteOf(url) + url.pathname.replace(/\/$/, '') + url.search;
}
