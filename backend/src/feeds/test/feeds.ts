import { siteOf } from '@vrelo/core';
import { escapeUTF8 } from 'entities';
import { CATALOGUE } from '../../sources/catalogue';
import { readFeed } from '../readFeed';

export const NOW = Date.parse('2027-08-01T12:00:00Z');

export const cdata = (html) => `<![CDATA[${html}]]>`;
export const escaped = escapeUTF8;

export const item = ({ title = 'Naslov', link = 'https://portal.example/a', rest = '' } = {}) =>
  `<item><title>${title}</title><link>${link}</link>${rest}</item>`;

export const rss = (...parts) => `<rss version="2.0"><channel>${parts.join('\n')}</channel></rss>`;

export function read(
  content,
  { url = 'https://portal.example/rss', contentType = null, encoding } = {},
) {
  const context = { source: { id: 'portal', sectionMap: {} }, feedSection: null, now: NOW };
  return readFeed({ bytes: Buffer.from(content), url, contentType, encoding }, context);
}

export const draftOf = (fields) => read(rss(item(fields))).drafts[0];

/** For links that are only parsed. No test fetches from a real portal. */
export const siteOfSource = (id) =>
  siteOf(new URL(CATALOGUE.find((source) => source.id === id).homeUrl));
