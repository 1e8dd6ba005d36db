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
}

export const useAccount = create<AccountState>(() => ({
  account: null,
  isKnown: false,
  endedElsewhere: false,
}));

/** Auth holds no address, and asks the network before it names its user. This does neither. */
export const accountRecord = deviceRecord('account', accountSchema);

export async function setAccount(
  account: Account | null,
  { endedElsewhere = false } = {},
): Promise<void> {
  if (!account) await accountRecord.remove();
  else if (!(await accountRecord.write(account))) reportUnstoredChoice();
  useAccount.setState({ account, isKnown: true, endedElsewhere });
}
