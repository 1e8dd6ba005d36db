import { useIsFocused } from '@react-navigation/native';
import { DIGEST_HOURS } from '@vrelo/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenSignIn } from '@/hooks/account';
import { useReaderLanguage } from '@/hooks/device';
import { useDigestSettings } from '@/hooks/digest';
import { Segments } from '@/components/settings/Segments';
import { SettingsRow, SwitchRow } from '@/components/settings/SettingsRow';
import { IconButton, TextButton } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/store/account';
import { useDevice } from '@/store/device';
import { checkAccount } from '@/saved/session';

const LOOK = { icon: 'mail', tone: 'politics' } as const;
const HOURS = DIGEST_HOURS.map((value) => ({ value, label: `${value}:00`.padStart(5, '0') }));

const readable = (zone: string) => zone.replaceAll('_', ' ');

export function DigestRow() {
  const { t } = useTranslation('settings');
  const openSignIn = useOpenSignIn({ wantsDigest: true });
  const uid = useAccount(({ account }) => account?.uid);
  if (uid !== undefined) return <Subscription key={uid} uid={uid} />;
  return (
    <SwitchRow
      {...LOOK}
      label={t('digest.label')}
      detail={t('digest.signInFirst')}
      isOn={false}
      onChange={openSignIn}
    />
  );
}

interface SubscriptionProps {
  uid: string;
}

function Subscription({ uid }: SubscriptionProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { settings, isUnavailable, retry, change, isUnsaved } = useDigestSettings(
    uid,
    useIsFocused(),
  );
  const timezone = useDevice((device) => device.timezone);
  const language = useReaderLanguage();
  const row = { ...LOOK, label: t('digest.label') };

  // An account that another device has deleted fails in the same way.
  const hasFailed = isUnsaved || isUnavailable;
  useEffect(() => {
    if (hasFailed) void checkAccount();
  }, [hasFailed]);

  if (!settings) {
    if (!isUnavailable) return <SettingsRow {...row} trailing={<Spinner />} />;
    const button = <IconButton icon="refresh" label={t('common:retry')} onPress={retry} />;
    return <SettingsRow {...row} detail={t('digest.unavailable')} trailing={button} />;
  }

  return (
    <SwitchRow
      {...row}
      isOn={settings.digestEnabled}
      onChange={(digestEnabled) => change({ digestEnabled })}
    >
      {settings.digestEnabled && (
        <>
          <Segments
            label={t('digest.hour')}
            options={HOURS}
            chosen={settings.digestHour}
            onChoose={(digestHour) => change({ digestHour })}
          />
          <Fact text={t('digest.timeZone', { zone: readable(settings.timezone) })}>
            {settings.timezone !== timezone && (
              <TextButton
                label={t('digest.useZone', { zone: readable(timezone) })}
                onPress={() => change({ timezone })}
              />
            )}
          </Fact>
          {settings.language !== language && (
            <Fact text={t('digest.inOtherLanguage')}>
              <TextButton label={t('digest.useLanguage')} onPress={() => change({ language })} />
            </Fact>
          )}
        </>
      )}
      {isUnsaved && <InlineError message={t('digest.notSaved')} />}
    </SwitchRow>
  );
}

function Fact({ text, children }: { text: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="caption" tone="muted" className="max-w-full">
        {text}
      </Text>
      {children}
    </View>
  );
}
