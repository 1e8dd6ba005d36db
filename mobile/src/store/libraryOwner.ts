import { useAccount } from './account';
import { library } from './library';
import { checkAccount } from './session';

function passAccountOn(): void {
  const { account, isKnown } = useAccount.getState();
  if (isKnown) void library.setAccount(account?.uid ?? null);
}

/** Tells the library who is signed in, until the result is called. */
export function watchLibraryOwner(): () => void {
  passAccountOn();
  const stops = [
    useAccount.subscribe(passAccountOn),
    library.progress.subscribe(({ isRunning, hasFailed }) => {
      // A sync also fails once the account has been deleted on another device.
      if (hasFailed && !isRunning) void checkAccount();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
