import { act, fireEvent, screen } from '@testing-library/react-native';
import { fetchFrontPage } from '@/api/publicDocuments';
import { setSources } from '@/lists/sources';
import { useNetwork } from '@/store/network';
import { setPreferences, usePreferences } from '@/store/preferences';
import { aSource } from '../../../core/test/builders';
import { renderScreen } from '../../test/renderScreen';
import { SourceListScreen } from './SourceListScreen';

jest.mock('@/api/publicDocuments', () => ({
  fetchFrontPage: jest.fn(() => new Promise(() => {})),
  fetchChangeList: () => new Promise(() => {}),
}));
jest.useFakeTimers();

function offer(...ids) {
  act(() => setSources(ids.map((id) => aSource({ id }))));
}

beforeEach(() => {
  setPreferences({ hiddenSourceIds: [] });
  setSources(null);
  useNetwork.setState({ isConnected: true });
  renderScreen(<SourceListScreen />);
});

it('lists the sources by name, and hides the one that is turned off', () => {
  offer('una', 'drina');
  expect(screen.getAllByRole('switch', { checked: true })[0]).toHaveTextContent(/Drina/);
  fireEvent.press(screen.getByRole('switch', { name: /Una/ }));
  expect(screen.getByRole('switch', { name: /Una/ })).not.toBeChecked();
  expect(usePreferences.getState().hiddenSourceIds).toEqual(['una']);
});

it('warns when every source is hidden, and shows them all again', () => {
  offer('una', 'drina');
  for (const row of screen.getAllByRole('switch')) fireEvent.press(row);
  expect(screen.getByRole('alert')).toHaveTextContent(/Every source is hidden/);
  fireEvent.press(screen.getByRole('button', { name: 'Show all sources' }));
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
});

it('shows that it is loading, then offline with a retry, then empty', () => {
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  act(() => useNetwork.setState({ isConnected: false }));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(fetchFrontPage).toHaveBeenCalledTimes(1);
  offer();
  expect(screen.getByText('No sources yet.')).toBeOnTheScreen();
});
