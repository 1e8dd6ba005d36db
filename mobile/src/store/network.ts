import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Stop } from './watch';

const UNMETERED_TYPES: readonly string[] = ['wifi', 'ethernet'];

/** An unknown network counts as cellular: a wrong guess must not spend prepaid data. */
export const useNetwork = create(() => ({ isConnected: true, isCellular: true }));

useNetwork.subscribe(({ isConnected }) => onlineManager.setOnline(isConnected));

export function watchNetwork(): Stop {
  // The check would call a Google address. Our own reads show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected, type }) => {
    useNetwork.setState({
      isConnected: isConnected !== false,
      isCellular: !UNMETERED_TYPES.includes(type),
    });
  });
}
