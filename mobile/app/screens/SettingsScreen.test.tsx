import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearDownloads } from '@/platform/caches';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { showToast } from '@/store/toast';
import { useIsPrepared } from '../startup';
import { useAccount } from '@/store/account';
import { setSources } from '@/lists/sources';
import { setPreferences, usePreferences } from '@/store/preferences';
import { aSource } from '../../../core/test/builders';
import { renderScreen } from '../../test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

jest.mock('@/store/toast');

beforeAll(() => waitFor(() => expect(useIsPrepared.getState()).toBe(true)));

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

let navigation;
beforeEach(async () => {
  usePreferences.setState(usePreferences.getInitialState());
  useAccount.setState({ account: null, isKnown: true });
  const sources = ['miljacka', 'una'].map((id) => aSource({ id }));
  setSources(sources);
  ({ navigation } = renderScreen(<SettingsScreen />));
  await act(async () => {});
});

it('sets autoplay and data saver', async () => {
  expect(screen.getByRole('radio', { name: 'Wi-Fi only' })).toBeChecked();
  await press('radio', 'Never');
  await press('switch', /Data saver/);

  expect(usePreferences.getState()).toMatchObject({ autoplay: 'never', dataSaver: true });
  expect(screen.getByRole('radio', { name: 'Never' })).toBeChecked();
  expect(screen.getByRole('switch', { name: /Data saver/ })).toBeChecked();
});

it('changes the language at once', async () => {
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  await press('radio', 'Bosanski');
  expect(screen.getByRole('heading', { name: 'Postavke' })).toBeOnTheScreen();
});

it('counts the hidden sources that are still offered, and leads to their list', async () => {
  expect(screen.getByText('All shown')).toBeOnTheScreen();
  act(() => setPreferences({ hiddenSourceIds: ['una', 'disabled'] }));
  await press('button', /1 hidden/);
  expect(navigation.getCurrentRoute().name).toBe('SourceList');
});

it.each([
  [true, { message: 'Cache cleared.' }],
  [false, { message: "Couldn't clear the cache. Try again.", tone: 'failure' }],
])('says whether the cache was cleared (%s)', async (outcome, toast) => {
  if (!outcome) AsyncStorage.removeItem.mockRejectedValueOnce(new Error('disk fault'));
  await press('button', /Clear cache/);
  expect(showToast).toHaveBeenLastCalledWith(toast);
  expect(clearDownloads).toHaveBeenCalled();
});

it('names the publisher in About, and opens its privacy policy, contact and account deletion', async () => {
  Linking.openURL.mockClear().mockResolvedValue();
  await press('button', /About/);
  expect(screen.getByText(/Published by Udruženje Vrelo/)).toBeOnTheScreen();
  for (const name of [/Privacy policy/, /ured@vrelo\.test/, /Account deletion/])
    await press('button', name);
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'https://vrelo.test/privacy',
    'mailto:ured@vrelo.test',
    'https://vrelo.test/settings',
  ]);
});

it('shows the version, and closes About when another screen opens', async () => {
  await press('button', /Version 4\.5\.6/);
  expect(screen.getByText(/Vrelo gathers the news/)).toBeOnTheScreen();
  act(() => navigation.navigate('Article'));
  act(() => navigation.goBack());
  expect(screen.queryByText(/Vrelo gathers the news/)).toBeNull();
});
