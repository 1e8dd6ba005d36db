import type { Article } from '@vrelo/core';
import { escapeRegExp, orderBy } from 'es-toolkit';
import { linkKeyOf } from '../topics/linkKey';
import { RELATED_SIMILARITY, similarityTo } from '../topics/similarity';
import { articleTermsOf } from '../topics/articleTerms';
import { titleLineOf, type Entry } from './entry';
import { anyStemOf } from './Query';

/** Those of `entries` that resemble the article, the closest first. */
export function similarEntries(
  { title, summary }: Pick<Article, 'title' | 'summary'>,
  entries: readonly Entry[],
): Entry[] {
  const terms = articleTermsOf(title, summary);
  const tellingStems = terms.title.split(' ').filter((stem) => linkKeyOf(stem) !== null);
  const tellingStem = new RegExp(anyStemOf(tellingStems.map(escapeRegExp)));
  const similarityOf = similarityTo(terms);
  const measured = entries.flatMap((entry) => {
    const titleLine = titleLineOf(entry);
    if (!tellingStem.test(titleLine)) return [];
    const other = { title: titleLine, summary: entry.line.slice(entry.summaryStart), names: '' };
    const similarity = similarityOf(other);
    return similarity >= RELATED_SIMILARITY ? [{ entry, similarity }] : [];
  });
  return orderBy(measured, ['similarity'], ['desc']).map(({ entry }) => entry);
}
