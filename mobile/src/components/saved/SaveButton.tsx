import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/Button';

const UNSAVED_TONES = { plain: 'muted', round: 'ink' } as const;

interface SaveButtonProps {
  isSaved: boolean;
  onPress: () => void;
  kind?: keyof typeof UNSAVED_TONES;
}

export function SaveButton({ isSaved, onPress, kind = 'plain' }: SaveButtonProps) {
  const { t } = useTranslation('saved');
  // Every card has a bookmark, so only one that was pressed pays for an animation.
  const [presses, setPresses] = useState(0);
  const icon = (
    <Icon
      name={isSaved ? 'bookmark' : 'bookmark-outline'}
      tone={isSaved ? 'accent' : UNSAVED_TONES[kind]}
    />
  );

  return (
    <IconButton
      kind={kind}
      icon={presses === 0 ? icon : <Spring key={presses}>{icon}</Spring>}
      label={t(isSaved ? 'unsave' : 'save')}
      onPress={() => {
        setPresses(presses + 1);
        onPress();
      }}
    />
  );
}

function Spring({ children }: { children: ReactNode }) {
  const scale = useSharedValue(0.6);
  useEffect(() => scale.set(withSpring(1, { duration: 400, dampingRatio: 0.4 })), [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
