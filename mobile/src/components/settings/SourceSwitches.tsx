import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SourceLogo } from '@/components/source/SourceLogo';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { SourceChoice } from '@/hooks/sources';
import { setPreferences, setSourceHidden } from '@/store/preferences';
import { SettingsGroup, SwitchRow } from './SettingsRow';

interface SourceSwitchesProps {
  choices: readonly SourceChoice[];
}

export function SourceSwitches({ choices }: SourceSwitchesProps) {
  const { t } = useTranslation('settings');
  const hiddenCount = choices.filter(({ isHidden }) => isHidden).length;
  return (
    <View className="gap-4 px-4">
      <Text variant="detail" tone="muted">
        {t('sources.hint')}
      </Text>
      <SettingsGroup>
        {choices.map(({ source, isHidden }) => (
          <SwitchRow
            key={source.id}
            icon={<SourceLogo source={source} size={32} />}
            label={source.name}
            isOn={!isHidden}
            onChange={(isOn) => setSourceHidden(source.id, !isOn)}
          />
        ))}
      </SettingsGroup>
      {hiddenCount === choices.length && <InlineError message={t('sources.allHidden')} />}
      {hiddenCount > 0 && (
        <Button
          kind="tinted"
          label={t('sources.showAll')}
          onPress={() => setPreferences({ hiddenSourceIds: [] })}
        />
      )}
    </View>
  );
}
