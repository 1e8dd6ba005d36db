import type { PushContent } from '@vrelo/core';
import { create } from 'zustand';
import { pushChannel, type PushHandler } from '@/config/pushChannel';
import { useDevice } from '@/store/device';
import { forgetAtSignOut } from '@/store/deviceRecord';
import { useNetwork } from '@/store/network';
import { stopAll, watch, type Stop } from '@/store/watch';
import { askForPushes, recheckPermission, usePushState } from './pushState';
import { keepRegistered } from './registration';

interface PushHandlers {
  onReceive: PushHandler;
  onOpen: PushHandler;
}

interface ReceivedPush {
  push: PushContent;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Those that arrived while the app was open, newest first, until they are opened or dismissed. */
export const useReceivedPushes = create<ReceivedPush[]>(() => []);
forgetAtSignOut(useReceivedPushes);

/** Follows the system's permission, keeps the server's record in step, and hands pushes over. */
export function watchPushes({ onReceive, onOpen }: PushHandlers): Stop {
  if (!pushChannel) return keepRegistered();
  const recheck = () => void recheckPermission();
  return stopAll(
    watch([useNetwork], () => useNetwork.getState().isConnected, recheck),
    useDevice.subscribe(({ isInForeground }) => {
      if (isInForeground) recheck();
    }),
    keepRegistered(),
    pushChannel.onReceive((push) => {
      reclaimOldRecord();
      showBanner(push, onOpen);
      onReceive(push);
    }),
    pushChannel.onOpen((push) => {
      reclaimOldRecord();
      onOpen(push);
    }),
  );
}

function showBanner(push: PushContent, open: PushHandler): void {
  const onDismiss = () =>
    useReceivedPushes.setState((all) => all.filter((it) => it.push !== push), true);
  const onOpen = () => {
    onDismiss();
    open(push);
  };
  useReceivedPushes.setState((all) => [{ push, onOpen, onDismiss }, ...all], true);
}

/**
 * A push after "Not now" comes from a record whose secret is lost, as after a reinstall. It proves
 * that the system will not prompt, and registering the token replaces that record.
 */
function reclaimOldRecord(): void {
  if (usePushState.getState().permission === 'postponed') void askForPushes();
}
