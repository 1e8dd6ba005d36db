import { useState } from 'react';
import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';

/** Whether a video may use the network: after a tap, or once it is on screen with autoplay allowed. */
export function useVideoLoading(isOnScreen: boolean) {
  const autoplay = usePreferences((preferences) => preferences.autoplay);
  const { isConnected, isCellular } = useNetwork();
  const mayAutoplay =
    isConnected && (autoplay === 'always' || (autoplay === 'wifi' && !isCellular));
  const [startedBy, setStartedBy] = useState<'autoplay' | 'tap' | null>(null);

  const [couldAutoplay, setCouldAutoplay] = useState(mayAutoplay);
  if (mayAutoplay !== couldAutoplay) {
    setCouldAutoplay(mayAutoplay);
    if (!mayAutoplay) setStartedBy(null);
  }
  // The next network may be one that the reader would not have tapped on.
  if (startedBy !== null && !isConnected) setStartedBy(null);
  if (startedBy === null && mayAutoplay && isOnScreen) setStartedBy('autoplay');

  return { startedBy, start: () => setStartedBy('tap') };
}
