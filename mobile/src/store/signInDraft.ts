import { CODE_LIFETIME, instantSchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { deviceRecord, keepOnDevice } from './deviceRecord';

const draftSchema = z.object({
  email: z.string(),
  /** Set while a code is awaited. */
  sent: z.object({ resendAt: instantSchema, expiresAt: instantSchema }).nullable(),
});

/** Kept on the device: a phone short of memory closes the app while its reader looks at the mail. */
export const useSignInDraft = create<z.infer<typeof draftSchema>>(() => ({
  email: '',
  sent: null,
}));

export function restoreSignInDraft(): Promise<void> {
  return keepOnDevice(useSignInDraft, deviceRecord('signInDraft', draftSchema));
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

/** The server asks for no pause after a code that has ended. */
export function noteCodeEnded(): void {
  useSignInDraft.setState(({ sent }) => ({ sent: sent && { ...sent, resendAt: 0 } }));
}
