import * as z from 'zod';
import { create } from 'zustand';
import { deviceRecord, reportUnstoredChoice } from './deviceRecord';

const accountSchema = z.object({ uid: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

interface AccountState {
  account: Account | null;
  /** False for a moment at launch. Until then, a null account does not mean "signed out". */
  isKnown: boolean;
  /** The last session ended without the reader asking for it on this device. */
  endedElsewhere: boolean;
  /** A key for screens that must forget a reader who has left. */
  signOutCount: number;
}

export const useAccount = create<AccountState>(() => ({
  account: null,
  isKnown: false,
  endedElsewhere: false,
  signOutCount: 0,
}));

/** Kept beside Auth's user, which has no address and is known only after a network call. */
export const accountRecord = deviceRecord('account', accountSchema);

export async function setAccount(account: Account): Promise<void> {
  if (!(await accountRecord.write(account))) reportUnstoredChoice();
  useAccount.setState({ account, isKnown: true, endedElsewhere: false });
}

export async function clearAccount(endedElsewhere: boolean): Promise<void> {
  await accountRecord.remove();
  useAccount.setState(({ signOutCount }) => ({
    account: null,
    endedElsewhere,
    signOutCount: signOutCount + 1,
  }));
}
