import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { TextScroller } from './TextScroller';

type SheetProps = Omit<OverlayProps, 'className'>;

/** A panel at the bottom of the screen, as tall as its content, which scrolls when it must. */
export function Sheet({ children, ...props }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay className="justify-end" {...props}>
      <View className="mt-12 w-full max-w-column shrink rounded-t-card bg-card">
        <View className="flex-row items-center gap-3 py-3 pl-4 pr-3.5">
          <Text role="heading" aria-level={2} variant="section" className="flex-1">
            {props.title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={props.onClose} />
        </View>
        <TextScroller className="grow-0" contentContainerStyle={{ paddingBottom: bottom + GUTTER }}>
          {children}
        </TextScroller>
      </View>
    </Overlay>
  );
}
