import { accountRecord, useAccount } from './account';
import { library } from './library';
import { checkAccount } from './session';

async function handOver(isLaunch: boolean): Promise<void> {
  const uid = () => useAccount.getState().account?.uid ?? null;
  // An unreadable record looks like a sign-out, but must not cost the changes that wait to sync.
  if (isLaunch && uid() === null && (await accountRecord.isUnreadable()))
    await library.setOutboxAside();
  await library.setAccount(uid());
}

/** Hands the library to whoever is signed in, until the result is called. */
export function watchLibraryOwner(): () => void {
  if (useAccount.getState().isKnown) void handOver(true);
  const stops = [
    useAccount.subscribe(({ isKnown }, before) => {
      if (isKnown) void handOver(!before.isKnown);
    }),
    library.progress.subscribe(({ isRunning, hasFailed }) => {
      // A sync also fails once the account has been deleted on another device.
      if (hasFailed && !isRunning) void checkAccount();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
