import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingsGroup } from '@/components/settings/SettingsRow';
import { Button } from '@/components/ui/Button';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { ConfirmDialog } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenSignIn, useSignOut } from '@/hooks/account';
import { useSyncStatus } from '@/hooks/saved';
import { useColumnWidth, useHasLargeText } from '@/hooks/theme';
import { useRelativeTime } from '@/hooks/time';
import { useTextScale } from '@/platform/textScale';
import { useAccount, type Account } from '@/store/account';
import { useNetwork } from '@/store/network';

export function AccountCard() {
  const { t } = useTranslation('account');
  const openSignIn = useOpenSignIn({ wantsDigest: false });
  const { account, isKnown } = useAccount();
  if (!isKnown) return null;
  return (
    <SettingsGroup>
      {account ? (
        <SignedInRow email={account.email} />
      ) : (
        <Touchable className="flex-row items-center gap-2 p-4" onPress={openSignIn}>
          <Identity>
            <Text variant="headline">{t('invitation.title')}</Text>
            <Text variant="caption" tone="muted">
              {t('invitation.detail')}
            </Text>
          </Identity>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Touchable>
      )}
    </SettingsGroup>
  );
}

/** A longer address needs the room that the button would take. */
const SHORT_ADDRESS_LENGTH = 20;

function SignedInRow({ email }: Pick<Account, 'email'>) {
  const isStacked = useHasLargeText() || email.length > SHORT_ADDRESS_LENGTH;
  return (
    <View className={isStacked ? 'px-4 pb-1 pt-4' : 'flex-row items-center py-4 pl-4 pr-1'}>
      <Identity>
        {/* A long address breaks before its @, and each half is cut short rather than broken. */}
        <View accessible className="flex-row flex-wrap">
          {email.split(/(?=@)/).map((half) => (
            <Text key={half} variant="headline" numberOfLines={1} className="max-w-full">
              {half}
            </Text>
          ))}
        </View>
        <SyncState />
      </Identity>
      <SignOutButton />
    </View>
  );
}

function SignOutButton() {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const { waitingCount } = useSyncStatus();
  const { start, isBusy, risk, needsConfirming, confirm, cancel } = useSignOut();
  const question = waitingCount > 0 ? 'unsynced' : (risk ?? 'offline');
  return (
    <>
      <Button kind="plain" label={t('action')} disabled={isBusy} onPress={start} />
      <ConfirmDialog
        isOpen={needsConfirming}
        title={t(`${question}.title`)}
        message={t(`${question}.warning`)}
        confirmLabel={t('confirm')}
        onConfirm={confirm}
        onCancel={cancel}
      />
    </>
  );
}

function SyncState() {
  const { t } = useTranslation('account', { keyPrefix: 'sync' });
  const { isRunning, problem, syncedAt, waitingCount } = useSyncStatus();
  const isConnected = useNetwork((network) => network.isConnected);
  const ago = useRelativeTime(syncedAt ?? 0);

  function text() {
    if (isRunning) return t('syncing');
    if (problem === 'refused') return t('refused');
    if (waitingCount > 0) return t('waiting', { count: waitingCount });
    if (!problem && syncedAt !== null) return t('synced', { ago });
    return t(problem || !isConnected ? 'offline' : 'syncing');
  }
  return (
    <Text variant="caption" tone="muted">
      {text()}
    </Text>
  );
}

/** In a narrower column the picture would break an ordinary address in two. */
const ROOMY_WIDTH = 375;

function Identity({ children }: { children: ReactNode }) {
  const hasRoom = useColumnWidth() / useTextScale() >= ROOMY_WIDTH;
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {hasRoom && <IconDisc icon="person" size="medium" />}
      <View className="flex-1">{children}</View>
    </View>
  );
}
