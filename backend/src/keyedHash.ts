import { createHmac } from 'node:crypto';
import { setting } from './config';

/** Cannot be made or reversed without SIGNING_KEY, and is worthless for any other `purpose`. */
export function keyedHash(purpose: string, ...parts: string[]): string {
  return createHmac('sha256', setting('SIGNING_KEY'))
    .update(JSON.stringify([purpose, ...parts]))
    .digest('hex');
}
