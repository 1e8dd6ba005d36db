import * as z from 'zod';
import { URL_MAX_LENGTH } from './limits';

/** What copying from a message or a document leaves around an address. */
const WRAPPING = /^[\s<"'„“]+|[\s>"'“”]+$|\p{Cf}/gu;
const WEB_SCHEME = /^(?:view-source:|feed:)?(https?)(?::\/*|\/\/)/i;
const NO_SCHEME = /^(?:(?:feed:)?\/\/)?/i;
const HOST_NAME = /^(?:[\w-]+(?:\.[\w-]+)+\.?|\[[\da-f:]+\])$/;

function urlOf(typed: string): URL | null {
  const text = typed.replace(WRAPPING, '');
  const address = WEB_SCHEME.test(text)
    ? text.replace(WEB_SCHEME, '$1://')
    : text.replace(NO_SCHEME, 'https://');
  if (/\s/.test(address) || !URL.canParse(address)) return null;
  const url = new URL(address);
  url.hash = '';
  return HOST_NAME.test(url.hostname) && !url.username && !url.password ? url : null;
}

/** A web address as people type it, such as `www.Portal.ba/rss`, made into a whole url. */
export const typedAddressSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .max(URL_MAX_LENGTH, 'tooLong')
  .transform((typed) => urlOf(typed)?.href)
  .pipe(z.string('notAddress').max(URL_MAX_LENGTH, 'tooLong'));
