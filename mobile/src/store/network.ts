import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Stop } from './watch';

interface Network {
  isConnected: boolean;
  /** Null when the system does not say. Spend data freely only when it is false. */
  isMetered: boolean | null;
}

export const useNetwork = create<Network>(() => ({ isConnected: true, isMetered: null }));

useNetwork.subscribe(({ isConnected }) => onlineManager.setOnline(isConnected));

const IS_METERED: Partial<Record<string, boolean>> = {
  cellular: true,
  wifi: false,
  ethernet: false,
};

/** A phone's hotspot is Wi-Fi, but expensive. */
const isMetered = ({ type, details }: NetInfoState) =>
  details?.isConnectionExpensive ? true : (IS_METERED[type] ?? null);

let reportedAt = 0;

export function watchNetwork(): Stop {
  // The check would call a Google address. Our own reads show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => {
    reportedAt = Date.now();
    useNetwork.setState({ isConnected: state.isConnected !== false, isMetered: isMetered(state) });
  });
}

/** The system can miss a reconnection. An answer to a request sent since its last report proves one. */
export function noteServerAnswer(sentAt: number): void {
  if (!useNetwork.getState().isConnected && sentAt > reportedAt)
    useNetwork.setState({ isConnected: true });
}
