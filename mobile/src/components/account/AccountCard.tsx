import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/navigation';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/store/account';
import { Identity } from './Identity';
import { SignedInRow } from './SignedInRow';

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
