import { useIsFocused } from '@react-navigation/native';
import { DIGEST_HOURS, type ProfileSettings } from '@vrelo/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/navigation';
import { Segments } from '@/components/settings/Segments';
import { SettingsRow, SwitchRow } from '@/components/settings/SettingsRow';
import { IconButton } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { usePendingChanges, useSettingsChange, useStoredSettings } from '@/hooks/account';
import { useAccount } from '@/store/account';
import { useDevice } from '@/store/device';
import { checkAccount } from '@/saved/session';

const LOOK = { icon: 'mail', tone: 'politics' } as const;
const HOURS = DIGEST_HOURS.map((value) => ({ value, label: `${value}:00`.padStart(5, '0') }));

export function DigestRow() {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const uid = useAccount(({ account }) => account?.uid);
  if (uid !== undefined) return <Subscription key={uid} uid={uid} />;
  return (
    <SwitchRow
      {...LOOK}
      label={t('digest.label')}
      detail={t('digest.signInFirst')}
      isOn={false}
      onChange={() => navigation.navigate('SignIn')}
    />
  );
}

interface SubscriptionProps {
  uid: string;
}

function Subscription({ uid }: SubscriptionProps) {
  const { t } = useTranslation(['settings', 'common']);
  const zone = useDevice((device) => device.timezone).replaceAll('_', ' ');
  // Never fresh: an e-mail's link or another device may have turned the digest off.
  const stored = useStoredSettings(uid, { isWanted: useIsFocused(), staleTime: 0 });
  const pending = usePendingChanges(uid);
  const { mutate, isError } = useSettingsChange(uid);
  const row = { ...LOOK, label: t('digest.label') };

  // An account that another device has deleted fails in the same way.
  const hasFailed = isError || stored.isError;
  useEffect(() => {
    if (hasFailed) void checkAccount();
  }, [hasFailed]);

  if (!stored.data) {
    if (!stored.isError) return <SettingsRow {...row} trailing={<Spinner />} />;
    const retry = () => void stored.refetch();
    const button = <IconButton icon="refresh" label={t('common:retry')} onPress={retry} />;
    return <SettingsRow {...row} detail={t('digest.unavailable')} trailing={button} />;
  }

  const shown = pending.reduce<ProfileSettings>((all, it) => ({ ...all, ...it }), stored.data);
  return (
    <SwitchRow
      {...row}
      isOn={shown.digestEnabled}
      onChange={(digestEnabled) => mutate({ digestEnabled })}
    >
      {shown.digestEnabled && (
        <>
          <Segments
            label={t('digest.hour')}
            options={HOURS}
            chosen={shown.digestHour}
            onChoose={(digestHour) => mutate({ digestHour })}
          />
          <Text variant="caption" tone="muted">
            {t('digest.timeZone', { zone })}
          </Text>
        </>
      )}
      {isError && <InlineError message={t('digest.notSaved')} />}
    </SwitchRow>
  );
}
