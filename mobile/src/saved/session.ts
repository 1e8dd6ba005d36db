import {
  closeSession,
  deleteOnServer,
  isProfileGone,
  openSession,
  watchUser,
  type Credentials,
} from '@/api/account';
import { accountRecord, setAccount, useAccount } from '@/store/account';
import { noteAddress, restoreSignInDraft } from '@/store/signInDraft';
import { saved } from './saved';

let stopWatching: (() => void) | undefined;

const currentUid = () => useAccount.getState().account?.uid;

/** Auth keeps its user offline, but drops them on any server error, so unsynced changes are kept. */
function watchSession(uid: string): void {
  stopWatching?.();
  stopWatching = watchUser((authUid) => {
    if (authUid === uid) return;
    stopWatching?.();
    void saved.eraseAccount('synced').then(() => setAccount(null, { endedElsewhere: true }));
  });
}

export async function restoreSession(): Promise<void> {
  const [{ data: account = null }] = await Promise.all([
    accountRecord.read(),
    restoreSignInDraft(),
  ]);
  if (account) watchSession(account.uid);
  useAccount.setState({ account, isKnown: true });
}

export async function signIn(credentials: Credentials): Promise<void> {
  const uid = await openSession(credentials);
  watchSession(uid);
  await setAccount({ uid, email: credentials.email });
  noteAddress('');
}

export async function signOut({ endedElsewhere = false } = {}): Promise<void> {
  stopWatching?.();
  // Saved goes first, so that a kill halfway leaves nothing behind a reader who is signed out.
  const forget = saved.eraseAccount('everything').then(() => setAccount(null, { endedElsewhere }));
  // Auth may first wait out a silent network, so the device forgets the account without it.
  await Promise.allSettled([forget, closeSession()]);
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

function passAccountOn(): void {
  const { account, isKnown } = useAccount.getState();
  if (isKnown) void saved.setAccount(account?.uid ?? null);
}

/** Tells Saved who is signed in, until the result is called. */
export function watchSavedOwner(): () => void {
  passAccountOn();
  const stops = [
    useAccount.subscribe(passAccountOn),
    saved.progress.subscribe(({ isRunning, hasFailed }) => {
      // A sync also fails once the account has been deleted on another device.
      if (hasFailed && !isRunning) void checkAccount();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
