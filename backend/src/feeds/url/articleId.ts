import { hash } from 'node:crypto';
import { siteOf } from '@vrelo/core';
import { articleNumberOf } from './articleNumber';
import { ownParametersOf } from './webUrl';

const ID_LENGTH = 20;
/** Avaz serves the same articles on both hosts. Other portals' subdomains number their own. */
const MIRROR_PREFIX = /^sport\.(?=avaz\.ba$)/;
const AMP_PATH = /\/amp(?=\/|$)|\.amp$/gi;
const AMP_PARAMETER = /^(?:amp(?:=(?:1|true)?)?|noamp=\w*|output(?:type)?=amp)$/i;

/** The same for every spelling of an article's address. Stored articles depend on it not changing. */
export function articleIdOf(url: URL): string {
  return hash('sha256', canonicalFormOf(url)).slice(0, ID_LENGTH);
}

function canonicalFormOf(url: URL): string {
  const site = siteOf(url).replace(MIRROR_PREFIX, '');
  const segments = withPlainEscapes(url.pathname).replace(AMP_PATH, '').split('/').filter(Boolean);
  const number = articleNumberOf(site, segments);
  const parameters = ownParametersOf(url)
    .filter((pair) => !AMP_PARAMETER.test(pair))
    .map((pair) => withPlainEscapes(pair.replaceAll('+', '%20')))
    .sort();
  const path = number === null ? segments.join('/') : `#${number}`;
  return `${site}:${url.port}/${path}?${parameters.join('&')}`;
}

/** One spelling for each byte. Not a full decoding, which fails on bytes that are not UTF-8. */
function withPlainEscapes(encoded: string): string {
  return encoded.replace(/%[\da-f]{2}/gi, (escape) => {
    const character = String.fromCharCode(parseInt(escape.slice(1), 16));
    return /[\w.~!$'()*+,;:@[\]|-]/.test(character) ? character : escape.toUpperCase();
  });
}
