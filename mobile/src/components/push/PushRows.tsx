import { useTranslation } from 'react-i18next';
import { SettingsRow, SwitchRow } from '@/components/settings/SettingsRow';
import { Icon } from '@/components/ui/Icon';
import { goToSystemSettings, usePushPermission } from '@/hooks/push';
import { setPushToggle, usePushState } from '@/push/pushState';

const TOGGLES = [
  { name: 'pushBreaking', icon: 'flash', tone: 'crime' },
  { name: 'pushTopics', icon: 'notifications', tone: 'bih' },
] as const;

export function PushRows() {
  const { t } = useTranslation('push');
  const permission = usePushPermission();
  const state = usePushState();

  if (permission === 'noChannel') {
    return (
      <SettingsRow
        icon="notifications-off"
        tone="muted"
        label={t('noChannel.label')}
        detail={t('noChannel.detail')}
      />
    );
  }

  return (
    <>
      {TOGGLES.map(({ name, ...look }) => (
        <SwitchRow
          key={name}
          {...look}
          label={t(name)}
          isOn={permission === 'allowed' && state[name]}
          disabled={permission === 'denied'}
          onChange={(isOn) => void setPushToggle(name, isOn)}
        />
      ))}
      {permission === 'denied' && (
        <SettingsRow
          icon="notifications-off"
          label={t('denied.label')}
          detail={t('denied.detail')}
          trailing={<Icon name="open-outline" size={18} tone="accent" />}
          onPress={goToSystemSettings}
        />
      )}
    </>
  );
}
