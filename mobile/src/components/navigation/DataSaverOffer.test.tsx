import { act, fireEvent, screen } from '@testing-library/react-native';
import { useNetwork } from '@/store/network';
import { setPreferences, usePreferences } from '@/store/preferences';
import { renderScreen } from '../../../test/renderScreen';
import { DataSaverOffer } from './DataSaverOffer';

const offer = () => screen.queryByText('Save mobile data?');
const meter = (isMetered) => act(() => useNetwork.setState({ isMetered }));
const answer = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  usePreferences.setState(usePreferences.getInitialState());
  useNetwork.setState({ isMetered: null });
  renderScreen(<DataSaverOffer />);
});

it('waits for a connection that is known to be metered, and turns data saver on', () => {
  expect(offer()).toBeNull();
  meter(false);
  expect(offer()).toBeNull();

  meter(true);
  answer('Turn on');

  expect(usePreferences.getState().dataSaver).toBe(true);
  expect(offer()).toBeNull();
});

it('does not ask twice, in this launch or the next', () => {
  meter(true);
  answer('No, thanks');
  meter(false);
  meter(true);
  expect(offer()).toBeNull();

  screen.unmount();
  renderScreen(<DataSaverOffer />);

  expect(offer()).toBeNull();
  expect(usePreferences.getState().dataSaver).toBe(false);
});

it('does not ask a reader who turns data saver off', () => {
  act(() => setPreferences({ dataSaver: true }));
  meter(true);
  act(() => setPreferences({ dataSaver: false }));
  expect(offer()).toBeNull();
});
