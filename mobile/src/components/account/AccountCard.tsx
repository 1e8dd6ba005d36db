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

function SignedInRow({ email }: Pick<Account, 'email'>) {
  const { t } = useTranslation('account');
  const { waitingCount } = useSyncStatus();
  const signOut = useSignOut();
  const hasLargeText = useHasLargeText();
  const risk = waitingCount > 0 ? 'unsynced' : 'offline';
  return (
    <View className="px-4 pb-1 pt-3">
      <Identity>
        {/* A long address breaks before its @, and each half is cut short rather than broken. */}
        <View accessible className="flex-row flex-wrap">
          {email.split(/(?=@)/).map((half) => (
            <Text key={half} variant="headline" numberOfLines={1} className="max-w-full">
              {half}
            </Text>
          ))}
        </View>
        <View className={hasLargeText ? 'gap-1' : '-mr-3 flex-row items-center'}>
          <SyncState />
          <Button
            kind="plain"
            label={t('signOut.action')}
            disabled={signOut.isBusy}
            onPress={signOut.start}
          />
        </View>
      </Identity>
      <ConfirmDialog
        isOpen={signOut.needsConfirming}
        title={t(`signOut.${risk}.title`)}
        message={t(`signOut.${risk}.warning`)}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut.confirm}
        onCancel={signOut.cancel}
      />
    </View>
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
    <Text variant="caption" tone="muted" className="shrink grow">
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
