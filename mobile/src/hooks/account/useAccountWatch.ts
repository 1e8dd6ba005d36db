import { useEffect } from 'react';
import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n/i18n';
import { useAccount } from '@/store/account';
import { useNetwork } from '@/store/network';
import { checkAccount, restoreSession } from '@/store/session';
import { useIsInForeground } from '@/hooks/device/useIsInForeground';

/** For the app's root: resumes the session, and notices when it has ended elsewhere. */
export function useAccountWatch(): void {
  const isInForeground = useIsInForeground();
  const isConnected = useNetwork((network) => network.isConnected);

  useEffect(() => {
    void restoreSession().then(checkAccount);
    // Not a selector: the root must not render again while the first cards are drawn.
    return useAccount.subscribe(({ endedElsewhere }, before) => {
      if (endedElsewhere && before.account)
        showToast({ message: i18n.t('account:signOut.elsewhere') });
    });
  }, []);
  useEffect(() => {
    if (isInForeground && isConnected) void checkAccount();
  }, [isInForeground, isConnected]);
}
