import { idSchema, languageSchema, type Profile } from '@vrelo/core';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import { profileRef } from '../accounts/refs';
import { setting } from '../config';
import { keyedHash } from '../keyedHash';
import { updateIfExists } from './records';
import { unsubscribePage, type Stage } from './unsubscribePage';

const keyOf = (uid: string) => keyedHash('unsubscribe', uid);
const linkSchema = z.object({ reader: idSchema, key: z.hash('sha256') });

/** It holds no date and no address, so it works for as long as SIGNING_KEY stays the same. */
export function unsubscribeLink({ userId, language }: Profile): string {
  const query = new URLSearchParams({ lang: language, reader: userId, key: keyOf(userId) });
  return `${setting('FUNCTIONS_URL')}/unsubscribe?${query.toString()}`;
}

/** The uid in a link's query, if we made that link. */
export function readerOfLink(query: unknown): string | null {
  const { data: link } = linkSchema.safeParse(query);
  if (!link) return null;
  const isOurs = timingSafeEqual(Buffer.from(link.key), Buffer.from(keyOf(link.reader)));
  return isOurs ? link.reader : null;
}

const STATUS: Record<Stage, number> = { asking: 200, done: 200, invalid: 404, failed: 503 };

const POLICY = [
  "default-src 'none'",
  // The frame is the e-mails' own, whose styles must be inline.
  "style-src 'unsafe-inline'",
  'img-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export async function answerUnsubscribe(
  ...[request, response]: Parameters<HttpsFunction>
): Promise<void> {
  const stage = await actOn(request);
  const language = languageSchema.catch('bs').parse(request.query.lang);
  response
    .status(STATUS[stage])
    .set({
      'Content-Security-Policy': POLICY,
      'Cache-Control': 'no-store',
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
    })
    .send(unsubscribePage(stage, language));
}

/** Mail scanners open every link and run its scripts, so only the button or RFC 8058's POST acts. */
async function actOn({ method, query }: Request): Promise<Stage> {
  const uid = readerOfLink(query);
  if (uid === null) return 'invalid';
  if (method !== 'POST') return 'asking';
  try {
    await updateIfExists(profileRef(uid), { digestEnabled: false });
    return 'done';
  } catch (error) {
    logger.error('An unsubscribe failed', error);
    return 'failed';
  }
}
