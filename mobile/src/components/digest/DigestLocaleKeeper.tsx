import { HOUR } from '@vrelo/core';
import { useEffect } from 'react';
import { useReaderLanguage } from '@/hooks/device';
import { useSettingsChange, useStoredSettings } from '@/hooks/account';
import { useAccount } from '@/store/account';
import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';

/** For the app's root: the digest follows the language and the zone of the device in use. */
export function DigestLocaleKeeper() {
  const uid = useAccount(({ account }) => account?.uid);
  return uid !== undefined && <Keeper uid={uid} />;
}

interface KeeperProps {
  uid: string;
}

function Keeper({ uid }: KeeperProps) {
  const language = useReaderLanguage();
  const timezone = useDevice((device) => device.timezone);
  const isConnected = useNetwork((network) => network.isConnected);
  const { data, dataUpdatedAt } = useStoredSettings(uid, { isWanted: true, staleTime: HOUR });
  const { mutate } = useSettingsChange(uid);
  const isBehind = data !== undefined && (data.language !== language || data.timezone !== timezone);

  // A write that fails is tried again on reconnecting, and after each later read.
  useEffect(() => {
    if (isBehind && isConnected) mutate({ language, timezone });
  }, [isBehind, isConnected, dataUpdatedAt, language, timezone, mutate]);

  return null;
}
