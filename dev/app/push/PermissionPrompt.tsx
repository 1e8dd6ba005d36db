import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { closeSystemWindow, setAllowed } from './systemPermission';
import { useSystemWords } from './useSystemWords';

function answer(isAllowed: boolean): void {
  setAllowed(isAllowed);
  closeSystemWindow();
}

export function PermissionPrompt() {
  const words = useSystemWords();
  return (
    <Overlay isOpen title={words.question} onClose={() => answer(false)} className="justify-center">
      <View className="my-10 w-11/12 max-w-[360px] shrink rounded-card bg-card">
        <ScrollView className="grow-0" contentContainerClassName="gap-2 px-5 pb-3 pt-6">
          <View className="items-center gap-2 pb-3">
            <Icon name="notifications" size={28} tone="accent" />
            <Text
              role="heading"
              aria-level={2}
              variant="headline"
              className="max-w-full text-center"
            >
              {words.question}
            </Text>
            <Text variant="caption" tone="muted" className="text-center">
              {words.standIn}
            </Text>
          </View>
          <Button kind="tinted" label={words.allow} onPress={() => answer(true)} />
          <Button kind="plain" label={words.deny} onPress={() => answer(false)} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
