import { pushChannel, type PushHandler } from '@/config/pushChannel';
import { useDevice } from '@/store/device';
import { useNetwork } from '@/store/network';
import { stopAll, watch, type Stop } from '@/store/watch';
import { recheckPermission } from './pushState';
import { keepRegistered } from './registration';

interface PushHandlers {
  onReceive: PushHandler;
  onOpen: PushHandler;
}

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
    pushChannel.onReceive(onReceive),
    pushChannel.onOpen(onOpen),
  );
}
