import { hash } from 'node:crypto';

/** Tells one version of a thing from the next. Too short to serve as an id. */
export function fingerprintOf(content: string | Buffer): string {
  return hash('sha256', content, 'base64url').slice(0, 10);
}
