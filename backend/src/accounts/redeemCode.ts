import type { verifyCode } from '@vrelo/core';
import { getAuth } from 'firebase-admin/auth';
import type * as z from 'zod';
import { tryCode } from './codes';
import { ensureAccount } from './ensureAccount';
import { profileRef } from './refs';
import { refusalFor } from './refusals';

/** Trades a good code for a custom token. Auth never learns the address, so none can be claimed. */
export async function redeemCode(
  { email, code, ...locale }: z.output<typeof verifyCode.request>,
  now: number,
) {
  const verdict = await tryCode(email, code, now);
  if (verdict !== 'accepted') throw refusalFor(verdict);

  const uid = await ensureAccount(email, now, locale);
  await profileRef(uid).update({ emailVerified: true });
  return { token: await getAuth().createCustomToken(uid) };
}
