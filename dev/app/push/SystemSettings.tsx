import { SwitchRow } from '@/components/settings/SettingsRow';
import { Sheet } from '@/components/ui/Overlay';
import { closeSystemWindow, setAllowed, useSystemPermission } from './systemPermission';
import { useSystemWords } from './useSystemWords';

export function SystemSettings() {
  const words = useSystemWords();
  const { isAllowed } = useSystemPermission();
  return (
    <Sheet isOpen title={words.settings} onClose={closeSystemWindow}>
      <SwitchRow
        icon="notifications"
        label={words.allowNotifications}
        detail={words.standIn}
        isOn={isAllowed === true}
        onChange={setAllowed}
      />
    </Sheet>
  );
}
