import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { AddressStep } from '@/components/account/AddressStep';
import { CodeStep } from '@/components/account/CodeStep';
import { useRootNavigation } from '@/hooks/navigation';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/store/account';
import { useSignInDraft } from '@/store/signInDraft';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { account, isKnown } = useAccount();
  const { email, sent } = useSignInDraft();
  const [openedAt] = useState(Date.now);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    if (account) navigation.goBack();
  }, [account, navigation]);

  const step =
    sent && sent.expiresAt > openedAt ? (
      <CodeStep email={email} resendAt={sent.resendAt} />
    ) : (
      <AddressStep typedEarlier={email} />
    );

  return (
    // An iOS sheet already starts below the status bar, and its scroll view avoids the keyboard.
    <KeyboardAvoidingView behavior="padding" enabled={!isIos} className="flex-1">
      <Screen edges={isIos ? ['bottom'] : ['top', 'bottom']}>
        <View className="flex-row px-3.5 py-2">
          <IconButton icon="close" label={t('close')} onPress={() => navigation.goBack()} />
        </View>
        {isKnown && !account && step}
      </Screen>
    </KeyboardAvoidingView>
  );
}
