import { DEVICE_LIST_LIMIT, type DeviceSettings } from '@vrelo/core';
import { useMemo } from 'react';
import { pushChannel } from '@/config/pushChannel';
import { usePushState } from '@/push/pushState';
import { usePreferences } from '@/store/preferences';
import { useDeviceTimeZone, useReaderLanguage } from './device';
import { useFollowedTopicIds } from './saved';

export function usePushPermission() {
  return usePushState(({ permission }) => (pushChannel ? permission : 'noChannel'));
}

/** Sorted, so that a new order alone costs no call. */
const asDeviceList = (ids: string[]) => ids.slice(0, DEVICE_LIST_LIMIT).sort();

/** What the server should hold: null without a token, and undefined until the follows are read. */
export function useDeviceSettings(): DeviceSettings | null | undefined {
  const token = usePushState((state) => state.pushToken);
  const pushBreaking = usePushState((state) => state.pushBreaking);
  const pushTopics = usePushState((state) => state.pushTopics);
  const hidden = usePreferences((preferences) => preferences.hiddenSourceIds);
  const followed = useFollowedTopicIds();
  const language = useReaderLanguage();
  const timezone = useDeviceTimeZone();

  return useMemo(() => {
    if (token === null) return null;
    if (!followed) return undefined;
    const topicIds = pushTopics ? asDeviceList(followed) : [];
    const hiddenSourceIds = asDeviceList(hidden);
    return { token, timezone, language, pushBreaking, pushTopics, topicIds, hiddenSourceIds };
  }, [token, timezone, language, pushBreaking, pushTopics, followed, hidden]);
}
