import { HOME_TIME_ZONE, timeZoneSchema } from '@vrelo/core';
import { getCalendars } from 'expo-localization';
import { useIsInForeground } from './useIsInForeground';

const zoneOrHome = timeZoneSchema.catch(HOME_TIME_ZONE);

export function useDeviceTimeZone(): string {
  // Renders again at each return to the app, since the reader may have travelled.
  useIsInForeground();
  return zoneOrHome.parse(getCalendars()[0].timeZone);
}
