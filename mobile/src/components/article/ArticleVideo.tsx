import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Loading';
import { Touchable } from '@/components/ui/Touchable';
import { useIsInForeground } from '@/hooks/device';
import { useVideoLoading } from '@/hooks/media';
import { useNetwork } from '@/store/network';
import { showToast } from '@/store/toast';
import { PALETTES } from '@/theme/tokens';

interface ArticleVideoProps {
  url: string;
  isInView: boolean;
}

/** Lies over the article's picture. After any failure, the play button allows another try. */
export function ArticleVideo({ url, isInView }: ArticleVideoProps) {
  const { t } = useTranslation('article');
  const isFocused = useIsFocused();
  const isOnScreen = useIsInForeground() && isFocused && isInView;
  const isConnected = useNetwork((network) => network.isConnected);
  const { startedBy, start } = useVideoLoading(isOnScreen);
  const positionRef = useRef(0);
  const [hasFailed, setHasFailed] = useState(false);

  function onFailure() {
    setHasFailed(true);
    if (startedBy === 'tap') showToast({ message: t('videoFailed'), tone: 'failure' });
  }

  function onPress() {
    setHasFailed(false);
    if (isConnected) start();
    else showToast({ message: t('videoOffline') });
  }

  // The network has changed since, and may have been the cause.
  if (hasFailed && !startedBy) setHasFailed(false);

  if (startedBy && !hasFailed)
    return <VideoSurface {...{ url, isOnScreen, positionRef, onFailure }} />;
  return (
    <Touchable aria-label={t('playVideo')} className="absolute inset-0" onPress={onPress}>
      <VideoDisc>
        <View className="pl-1">
          <Icon name="play" size={30} tone="on-accent" />
        </View>
      </VideoDisc>
    </Touchable>
  );
}

interface VideoSurfaceProps {
  url: string;
  isOnScreen: boolean;
  /** In seconds. It outlives the player, so that a tap after losing Wi-Fi carries on from there. */
  positionRef: RefObject<number>;
  onFailure: () => void;
}

/** Loads for as long as it is mounted, and stays out of sight until the file has proved playable. */
function VideoSurface({ url, isOnScreen, positionRef, onFailure }: VideoSurfaceProps) {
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
    if (status === 'error') onFailure();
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

/** The ring keeps the disc visible on any picture. */
function VideoDisc({ children }: PropsWithChildren) {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="size-16 items-center justify-center rounded-full border-2 border-on-accent bg-accent">
        {children}
      </View>
    </View>
  );
}
