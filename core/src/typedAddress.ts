import * as z from 'zod';
import { URL_MAX_LENGTH } from './limits';

const INVISIBLE = /\p{Cf}/gu;
const QUOTED = /^[<"'„“](.*)[>"'“”]$/;
const WEB_SCHEME = /^(?:view-source:|feed:)?(https?)(?::\/*|\/\/)/i;
const NO_SCHEME = /^(?:(?:feed:)?\/\/)?(?=[^/\\:]+\.)/i;
/** A host of several labels, with no user name or password before it. */
const WEB_ORIGIN = /^https?:\/\/[\w-]+(?:\.[\w-]+)+\.?(?::\d+)?\//;

function wholeUrlOf(typed: string): string | null {
  const address = typed
    .replace(INVISIBLE, '')
    .replace(QUOTED, '$1')
    .trim()
    .replace(WEB_SCHEME, '$1://')
    .replace(NO_SCHEME, 'https://');
  if (/\s/.test(address) || !URL.canParse(address)) return null;
  const url = new URL(address);
  url.hash = '';
  return WEB_ORIGIN.test(url.href) ? url.href : null;
}

/** A web address as people type it, such as `www.Portal.ba/rss`, made into a whole url. */
export const typedAddressSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .max(URL_MAX_LENGTH, 'tooLong')
  .transform(wholeUrlOf)
  .pipe(z.string('notAddress').max(URL_MAX_LENGTH, 'tooLong'));
