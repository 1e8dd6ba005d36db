import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { useDevice, watchDevice } from './device';

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

it('notices a language and a zone that changed while the app was away', () => {
  watchDevice();
  setAppState('background');
  expect(useDevice.getState().isInForeground).toBe(false);

  getLocales.mockReturnValue([{ languageCode: 'hr' }]);
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Vienna' }]);
  setAppState('active');

  expect(useDevice.getState()).toEqual({
    isInForeground: true,
    language: 'bs',
    timezone: 'Europe/Vienna',
  });
});
