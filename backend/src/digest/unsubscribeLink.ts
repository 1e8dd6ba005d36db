import { timingSafeEqual } from 'node:crypto';
import { idSchema, type Profile } from '@vrelo/core';
import * as z from 'zod';
import { setting } from '../config';
import { keyedHash } from '../keyedHash';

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
