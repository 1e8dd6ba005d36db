import { HOME_TIME_ZONE, languageForDevice, timeZoneSchema, type Language } from '@vrelo/core';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useNetwork } from './network';
import { usePreferences } from './preferences';
import { watch, type Stop } from './watch';

const readDevice = () => ({
  isInForeground: AppState.currentState !== 'background',
  language: languageForDevice(getLocales()[0].languageCode),
  timezone: timeZoneSchema.catch(HOME_TIME_ZONE).parse(getCalendars()[0].timeZone),
});

export const useDevice = create(readDevice);

/** The language and zone are read again at each return, since they change while the app is away. */
export function watchDevice(): Stop {
  const update = () => useDevice.setState(readDevice());
  const subscription = AppState.addEventListener('change', update);
  update();
  return () => subscription.remove();
}

/** The language that the reader chose, or else the device's. */
export function readerLanguage(): Language {
  return usePreferences.getState().language ?? useDevice.getState().language;
}

/** Runs `effect` whenever the app comes to be both in the foreground and connected. */
export function whileOnline(effect: () => Stop | undefined): Stop {
  return watch(
    [useDevice, useNetwork],
    () => useDevice.getState().isInForeground && useNetwork.getState().isConnected,
    (isOnline) => (isOnline ? effect() : undefined),
  );
}
