import { randomUUID } from 'node:crypto';
import { languageSchema } from '@vrelo/core';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { profileRef } from '../accounts/refs';
import { readerOfLink } from './unsubscribeLink';
import { unsubscribePage, type Stage } from './unsubscribePage';
import { updateIfExists } from './updateIfExists';

const STATUS: Record<Stage, number> = { asking: 200, done: 200, invalid: 404, failed: 503 };

const policyFor = (nonce: string) =>
  [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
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
  const nonce = randomUUID();
  response
    .status(STATUS[stage])
    .set({
      'Content-Security-Policy': policyFor(nonce),
      'Cache-Control': 'no-store',
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
    })
    .send(unsubscribePage(stage, language, nonce));
}

/** Mail scanners fetch every link, so only a POST acts: the page's own, or RFC 8058's one click. */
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
