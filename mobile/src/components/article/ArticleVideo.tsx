import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { showToast } from '@/store/toast';
import { Touchable } from '@/components/ui/Touchable';
import { useIsInForeground } from '@/hooks/device';
import { useVideoLoading } from '@/hooks/media';
import { useNetwork } from '@/store/network';
import { VideoDisc } from './VideoDisc';
import { VideoSurface, type VideoFailure } from './VideoSurface';

interface ArticleVideoProps {
  url: string;
  isInView: boolean;
}

/** Lies over the article's picture, which is all that remains of a video that cannot be played. */
export function ArticleVideo({ url, isInView }: ArticleVideoProps) {
  const { t } = useTranslation('article');
  const isFocused = useIsFocused();
  const isOnScreen = useIsInForeground() && isFocused && isInView;
  const isConnected = useNetwork((network) => network.isConnected);
  const { startedBy, start } = useVideoLoading(isOnScreen);
  const positionRef = useRef(0);
  const [failure, setFailure] = useState<VideoFailure | null>(null);

  function onFailure(kind: VideoFailure) {
    setFailure(kind);
    if (kind === 'unplayable' && startedBy === 'tap') {
      showToast({ message: t('videoFailed'), tone: 'failure' });
    }
  }

  function onPress() {
    setFailure(null);
    if (isConnected) start();
    else showToast({ message: t('videoOffline') });
  }

  // The network has changed since, and may have been the cause.
  if (failure && !startedBy) setFailure(null);

  if (failure === 'unplayable') return null;
  if (startedBy && !failure)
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
