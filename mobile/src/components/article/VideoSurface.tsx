import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { PALETTES } from '@/theme/tokens';
import { VideoDisc } from './VideoDisc';

export type VideoFailure = 'unplayable' | 'brokeOff';

interface VideoSurfaceProps {
  url: string;
  isOnScreen: boolean;
  /** In seconds. It outlives the player, so that a tap after losing Wi-Fi carries on from there. */
  positionRef: RefObject<number>;
  onFailure: (failure: VideoFailure) => void;
}

/** Loads for as long as it is mounted, and stays out of sight until the file has proved playable. */
export function VideoSurface({ url, isOnScreen, positionRef, onFailure }: VideoSurfaceProps) {
  const player = useVideoPlayer(url, (created) => {
    created.muted = true;
    // On iOS the default stops the reader's music, even for a muted video.
    created.audioMixingMode = 'auto';
  });
  const [isPlayable, setIsPlayable] = useState(false);
  // Android's full screen is an activity of its own, behind which the app is in the background.
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isWatched = isOnScreen || isFullScreen;

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFailure(isPlayable ? 'brokeOff' : 'unplayable');
    if (status !== 'readyToPlay' || isPlayable) return;
    setIsPlayable(true);
    if (positionRef.current > 0) player.seekBy(positionRef.current);
    if (isWatched) player.play();
  });

  useEffect(() => {
    if (!isWatched) player.pause();
  }, [player, isWatched]);

  // A layout effect ends before the player is released.
  useLayoutEffect(
    () => () => {
      positionRef.current = player.currentTime < player.duration ? player.currentTime : 0;
    },
    [player, positionRef],
  );

  return (
    <>
      {!isPlayable && (
        <VideoDisc>
          <Spinner tone="on-accent" />
        </VideoDisc>
      )}
      <View
        aria-hidden={!isPlayable}
        style={[StyleSheet.absoluteFill, !isPlayable && styles.unseen]}
      >
        <VideoView
          testID="video"
          player={player}
          nativeControls={isPlayable}
          playsInline
          contentFit="contain"
          // Android's default surface ignores opacity and rounded corners.
          surfaceType="textureView"
          fullscreenOptions={{ enable: true }}
          style={styles.video}
          onFullscreenEnter={() => setIsFullScreen(true)}
          onFullscreenExit={() => setIsFullScreen(false)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  video: { width: '100%', height: '100%', backgroundColor: PALETTES.dark.page },
});
