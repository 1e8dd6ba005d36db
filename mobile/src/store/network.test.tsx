import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { noteServerAnswer, useNetwork, watchNetwork } from './network';

jest.useFakeTimers();
watchNetwork();

const report = (state) => NetInfo.addEventListener.mock.lastCall[0](state);

it.each([
  ['wifi', false, false],
  ['wifi', true, true],
  ['cellular', false, true],
  ['vpn', false, null],
])('takes %s that is expensive: %s for metered: %s', (type, isConnectionExpensive, isMetered) => {
  report({ type, isConnected: true, details: { isConnectionExpensive } });
  expect(useNetwork.getState()).toEqual({ isConnected: true, isMetered });
});

it("trusts a server's answer over the system, unless the request left before it lost the network", () => {
  report({ type: 'none', isConnected: false, details: null });
  noteServerAnswer(Date.now() - 1);
  expect([useNetwork.getState().isConnected, onlineManager.isOnline()]).toEqual([false, false]);
  noteServerAnswer(Date.now() + 1);
  expect([useNetwork.getState().isConnected, onlineManager.isOnline()]).toEqual([true, true]);
});
