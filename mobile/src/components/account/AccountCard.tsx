import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingsGroup } from '@/components/settings/SettingsRow';
import { Button } from '@/components/ui/Button';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { ConfirmDialog } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSignOut } from '@/hooks/account';
import { useRootNavigation } from '@/hooks/navigation';
import { useSyncStatus } from '@/hooks/saved';
import { useColumnWidth, useHasLargeText } from '@/hooks/theme';
import { useTextScale } from '@/platform/textScale';
import { useAccount } from '@/store/account';

export function AccountCard() {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const { account, isKnown } = useAccount();
  if (!isKnown) return null;
  return (
    <SettingsGroup>
      {account ? (
        <SignedInRow email={account.email} />
      ) : (
        <Touchable
          className="flex-row items-center gap-2 p-4"
          onPress={() => navigation.navigate('SignIn')}
        >
          <Identity title={t('invitation.title')} detail={t('invitation.detail')} />
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Touchable>
      )}
    </SettingsGroup>
  );
}

interface SignedInRowProps {
  email: string;
}

function SignedInRow({ email }: SignedInRowProps) {
  const { t } = useTranslation('account');
  const { isRunning, problem, waitingCount } = useSyncStatus();
  const signOut = useSignOut();
  const hasLargeText = useHasLargeText();
  // A long address then breaks before its @, and not in the middle of a word.
  const address = email.replace('@', '\u200B@');
  const atRest = waitingCount > 0 ? 'waiting' : problem ? 'offline' : 'synced';
  const state = isRunning ? 'syncing' : atRest;
  return (
    <View className={hasLargeText ? 'gap-2 p-4' : 'flex-row items-center py-4 pl-4 pr-1'}>
      <Identity title={address} detail={t(`sync.${state}`, { count: waitingCount })} />
      <Button
        kind="plain"
        label={t('signOut.action')}
        disabled={signOut.isBusy}
        onPress={signOut.start}
      />
      <ConfirmDialog
        isOpen={signOut.needsConfirming}
        title={t('signOut.title')}
        message={t('signOut.warning')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut.confirm}
        onCancel={signOut.cancel}
      />
    </View>
  );
}

/** In a narrower column the picture would break an ordinary address in two. */
const ROOMY_WIDTH = 375;

interface IdentityProps {
  title: string;
  detail: string;
}

function Identity({ title, detail }: IdentityProps) {
  const hasRoom = useColumnWidth() / useTextScale() >= ROOMY_WIDTH;
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {hasRoom && <IconDisc icon="person" size="medium" />}
      <View className="shrink">
        <Text variant="headline">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
