import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Icon } from '@/components/ui/Icon';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useVideoLoading } from '@/hooks/useVideoLoading';
import { useNetwork } from '@/store/network';
import { VideoDisc } from './VideoDisc';
import { VideoSurface } from './VideoSurface';

interface StoryVideoProps {
  url: string;
  isInView: boolean;
}

/** Lies over the article's picture, which is all that remains of a video that cannot be played. */
export function StoryVideo({ url, isInView }: StoryVideoProps) {
  const { t } = useTranslation('article');
  const isFocused = useIsFocused();
  const isOnScreen = useIsInForeground() && isFocused && isInView;
  const { startedBy, start } = useVideoLoading(isOnScreen);
  const positionRef = useRef(0);
  const network = useNetwork();
  // What failed on one network is worth another try on the next.
  const [failedOn, setFailedOn] = useState<typeof network>();

  function onFailure() {
    setFailedOn(network);
    if (startedBy !== 'tap') return;
    showToast({ message: t(network.isConnected ? 'videoFailed' : 'videoOffline') });
  }

  if (shallow(failedOn, network)) return null;
  if (startedBy) return <VideoSurface {...{ url, isOnScreen, positionRef, onFailure }} />;
  return (
    <Touchable aria-label={t('playVideo')} className="absolute inset-0" onPress={start}>
      <VideoDisc>
        <View className="pl-1">
          <Icon name="play" size={30} tone="on-accent" />
        </View>
      </VideoDisc>
    </Touchable>
  );
}
