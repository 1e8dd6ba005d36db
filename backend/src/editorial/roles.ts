import { emailSchema, instantSchema } from '@vrelo/core';
import { sortBy } from 'es-toolkit';
import * as z from 'zod';
import { ensureAccount, findAccount } from '../accounts/ensureAccount';
import { roleRef } from '../accounts/refs';
import { refs } from '../db/refs';

const roleSchema = z.object({ email: z.string(), grantedAt: instantSchema });

/** Gives the editor's uid. The address need not have signed in before. */
export async function grantEditor(address: string, now: number): Promise<string> {
  const email = emailSchema.parse(address);
  const uid = await ensureAccount(email, now);
  const role = await roleRef(uid).get();
  if (!role.exists) await role.ref.set({ email, grantedAt: now });
  return uid;
}

/** Leaves the reader's account alone. False means that the address was no editor's. */
export async function revokeEditor(address: string): Promise<boolean> {
  const uid = await findAccount(address);
  if (uid === null) return false;
  const role = await roleRef(uid).get();
  await role.ref.delete();
  return role.exists;
}

export async function listEditors() {
  const { docs } = await refs.editors.get();
  const roles = docs.map((role) => roleSchema.parse(role.data()));
  return sortBy(roles, ['email']);
}
