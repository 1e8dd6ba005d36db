import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AccountCard } from '@/components/account/AccountCard';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { DigestRow } from '@/components/digest/DigestRow';
import { PushRows } from '@/components/push/PushRows';
import { AboutRow } from '@/components/settings/AboutRow';
import { ClearCacheRow } from '@/components/settings/ClearCacheRow';
import {
  AlphabetRow,
  LanguageRow,
  MediaRows,
  SourcesRow,
} from '@/components/settings/PreferenceRows';
import { SettingsGroup } from '@/components/settings/SettingsRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/Titles';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <Screen>
      <ScreenTitle title={t('common:tabs.Settings')} />
      <ScrollView ref={scroller} contentContainerClassName="gap-5 px-4 pb-6">
        <AccountCard />
        <SettingsGroup title={t('groups.notifications')}>
          <PushRows />
          <DigestRow />
        </SettingsGroup>
        <SettingsGroup title={t('groups.media')}>
          <MediaRows />
        </SettingsGroup>
        <SettingsGroup title={t('groups.reading')}>
          <SourcesRow />
          <LanguageRow />
          <AlphabetRow />
        </SettingsGroup>
        <SettingsGroup title={t('groups.app')}>
          <ClearCacheRow />
          <AboutRow />
          <DeleteAccountRow />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}
