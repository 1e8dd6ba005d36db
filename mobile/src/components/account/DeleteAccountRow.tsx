import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { ConfirmDialog } from '@/components/ui/Overlay';
import { showToast } from '@/store/toast';
import { useAccount, type Account } from '@/store/account';
import { deleteOwnAccount } from '@/saved/session';

export function DeleteAccountRow() {
  const account = useAccount((state) => state.account);
  return account && <DeletionRow email={account.email} />;
}

function DeletionRow({ email }: Pick<Account, 'email'>) {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useMutation({
    networkMode: 'always',
    mutationFn: deleteOwnAccount,
    onSuccess: () => showToast({ message: t('done') }),
  });
  const ask = () => {
    deletion.reset();
    setIsAsking(true);
  };
  return (
    <>
      <SettingsRow icon="person-remove" tone="danger-ink" label={t('action')} onPress={ask} />
      <ConfirmDialog
        isOpen={isAsking}
        title={t('title')}
        message={t('warning', { email })}
        confirmLabel={t(deletion.isPending ? 'busy' : 'confirm')}
        isBusy={deletion.isPending}
        error={deletion.isError ? t('failed') : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
