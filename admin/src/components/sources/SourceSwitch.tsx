import type { Source } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useSourceChange } from '../../hooks/sources/useSourceChange';
import { Switch } from '../ui/Switch';

interface SourceSwitchProps {
  source: Source;
}

export function SourceSwitch({ source: { id, name, enabled } }: SourceSwitchProps) {
  const { t } = useTranslation('sources');
  const change = useSourceChange({ name, inDialog: false });
  return (
    <Switch
      label={t('toggle', { name })}
      isOn={change.isPending ? change.variables.action === 'enable' : enabled}
      isBusy={change.isPending}
      onChange={(isOn) => change.mutate({ action: isOn ? 'enable' : 'disable', id })}
    />
  );
}
