import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Overlay';
import { useSignOut } from '@/hooks/account';
import { useSyncStatus } from '@/hooks/saved';
import { useHasLargeText } from '@/hooks/theme';
import { Identity } from './Identity';

interface SignedInRowProps {
  email: string;
}

export function SignedInRow({ email }: SignedInRowProps) {
  const { t } = useTranslation('account');
  const { status, waitingCount } = useSyncStatus();
  const signOut = useSignOut();
  const hasLargeText = useHasLargeText();
  // A long address then breaks before its @, and not in the middle of a word.
  const address = email.replace('@', '\u200B@');
  const state = status === 'waiting' && waitingCount === 0 ? 'offline' : status;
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
