import { CODE_LIFETIME, instantSchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { deviceRecord, keepOnDevice } from './deviceRecord';

const draftSchema = z.object({
  email: z.string(),
  /** Set while a code is awaited. */
  sent: z.object({ resendAt: instantSchema, expiresAt: instantSchema }).nullable(),
  /** Lets the server take a right code again, if its answer was lost. */
  attemptId: z.string().nullable().default(null),
  /** The reader came by turning the digest on. */
  wantsDigest: z.boolean().default(false),
});

/** Kept on the device: a phone short of memory closes the app while its reader looks at the mail. */
export const useSignInDraft = create(() => draftSchema.parse({ email: '', sent: null }));

export function restoreSignInDraft(): Promise<void> {
  return keepOnDevice(useSignInDraft, deviceRecord('signInDraft', draftSchema));
}

/** A reader who comes back to an awaited code still gets what they first came for. */
export function beginSignIn({ wantsDigest }: { wantsDigest: boolean }): void {
  const { sent } = useSignInDraft.getState();
  const isAwaited = sent !== null && sent.expiresAt > Date.now();
  if (wantsDigest || !isAwaited) useSignInDraft.setState({ wantsDigest });
}

export function clearSignInDraft(): void {
  useSignInDraft.setState(useSignInDraft.getInitialState());
}

export function noteAddress(email: string): void {
  useSignInDraft.setState({ email, sent: null });
}

export function noteCodeSent(email: string, resendIn: number): void {
  const now = Date.now();
  useSignInDraft.setState({
    email,
    sent: { resendAt: now + resendIn, expiresAt: now + CODE_LIFETIME },
  });
}

/** A new code can be sent at once after one has expired or been used up. */
export function noteCodeEnded(): void {
  useSignInDraft.setState(({ sent }) => ({ sent: sent && { ...sent, resendAt: 0 } }));
}
