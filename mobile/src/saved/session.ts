import {
  closeSession,
  deleteOnServer,
  isProfileGone,
  openSession,
  watchUser,
  type Credentials,
} from '@/api/account';
import { clearCookies } from '@/config/cookies';
import { i18n } from '@/i18n/i18n';
import { accountRecord, clearAccount, setAccount, useAccount } from '@/store/account';
import { whileOnline } from '@/store/device';
import { forgetPersonalData } from '@/store/deviceRecord';
import { clearSignInDraft, restoreSignInDraft } from '@/store/signInDraft';
import { showToast } from '@/store/toast';
import { stopAll, type Stop } from '@/store/watch';
import type { EraseScope } from './CollectionStorage';
import { saved } from './saved';

let stopWatching: (() => void) | undefined;

const currentUid = () => useAccount.getState().account?.uid;

/** Auth drops a user who was deleted, disabled or revoked. The last may return for unsynced changes. */
function watchAuth(uid: string): void {
  stopWatching?.();
  stopWatching = watchUser((authUid) => {
    if (authUid !== uid) void forgetReader('synced', true);
  });
}

/** The account's record goes last, so that a kill halfway leaves the reader signed in. */
async function forgetReader(scope: EraseScope, endedElsewhere: boolean): Promise<void> {
  stopWatching?.();
  await Promise.all([forgetPersonalData(), clearCookies(), saved.eraseAccount(scope)]);
  await clearAccount(endedElsewhere);
}

export async function restoreSession(): Promise<void> {
  const [{ data: account = null }] = await Promise.all([
    accountRecord.read(),
    restoreSignInDraft(),
  ]);
  if (account) watchAuth(account.uid);
  void saved.setAccount(account?.uid ?? null);
  useAccount.setState({ account, isKnown: true });
}

export async function signIn(credentials: Credentials): Promise<void> {
  const uid = await openSession(credentials);
  watchAuth(uid);
  void saved.setAccount(uid);
  await setAccount({ uid, email: credentials.email });
  clearSignInDraft();
}

export async function signOut({ endedElsewhere = false } = {}): Promise<void> {
  // Auth may first wait out a silent network, so the device forgets the account without it.
  await Promise.allSettled([forgetReader('everything', endedElsewhere), closeSession()]);
}

/** Signs this device out if the account was deleted on another. */
export async function checkAccount(): Promise<void> {
  const uid = currentUid();
  if (uid === undefined || !(await isProfileGone(uid))) return;
  if (currentUid() === uid) await signOut({ endedElsewhere: true });
  // Auth noticed first, and kept unsynced changes for an account that cannot return.
  else if (currentUid() === undefined) await saved.eraseAccount('everything');
}

export async function deleteOwnAccount(): Promise<void> {
  await deleteOnServer();
  await signOut();
}

/** Resumes the session, and notices when it has ended elsewhere. */
export function watchSession(): Stop {
  const check = () => void checkAccount();
  void restoreSession().then(check);
  return stopAll(
    whileOnline(check),
    saved.progress.subscribe(({ isRunning, problem }) => {
      // A sync also fails once the account has been deleted on another device.
      if (problem && !isRunning) check();
    }),
    useAccount.subscribe(({ endedElsewhere }, before) => {
      if (endedElsewhere && before.account)
        showToast({ message: i18n.t('account:signOut.elsewhere') });
    }),
  );
}
